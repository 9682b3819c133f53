//! Parses the text of one OCR pass into a nutrition table.

mod columns;
mod header;
mod line;
mod vocabulary;

use std::collections::HashMap;

use itertools::Itertools;

use self::columns::{Cells, has_gram_suffix, read_energy_cells, read_gram_cells};
use self::header::{Header, parse_header};
use self::line::{Line, Row, Unit};
pub use self::vocabulary::Nutrient;
use self::vocabulary::{get_edit_distance, identify_nutrient};
use super::tesseract::Word;
use super::{Basis, ServingSize};

/// How many lines above the first nutrient row may hold the basis and the serving.
const HEADER_LINE_COUNT: usize = 10;

/// A value read by one pass, with a weight from 0 to 1.
#[derive(Clone)]
pub struct Vote<T> {
    pub value: T,
    pub weight: f64,
}

#[derive(Default)]
pub struct Table {
    pub basis: Option<Basis>,
    pub serving_size: Option<Vote<ServingSize>>,
    pub serving_label: Option<Vote<String>>,
    /// A nutrient maps to `None` when its name was readable and its value was not.
    pub amounts: HashMap<Nutrient, Option<Vote<f64>>>,
}

struct IdentifiedRow {
    line_index: usize,
    nutrient: Option<Nutrient>,
    row: Row,
}

pub fn parse_table(recognized_lines: &[Vec<Word>]) -> Table {
    let lines = recognized_lines
        .iter()
        .map(|words| Line::new(words))
        .collect_vec();
    let rows = identify_rows(&lines);
    let Some((energy_index, energy_cells)) = find_energy(&rows) else {
        return create_table(&[], None, read_gram_rows(&rows));
    };
    let energy = &rows[energy_index];
    let header_lines =
        &lines[energy.line_index.saturating_sub(HEADER_LINE_COUNT)..=energy.line_index];
    let mut cells = read_gram_rows(&rows[energy_index..]);
    cells.insert(Nutrient::Energy, energy_cells);
    create_table(header_lines, Some(&energy.row), cells)
}

fn identify_rows(lines: &[Line]) -> Vec<IdentifiedRow> {
    let mut rows: Vec<IdentifiedRow> = Vec::new();
    for (line_index, line) in lines.iter().enumerate() {
        for row in line.split_rows() {
            match rows.last_mut() {
                // Values can be printed lower than their name, as with a name that wraps.
                Some(previous) if row.name.is_empty() && previous.row.quantities.is_empty() => {
                    previous.row.quantities = row.quantities;
                }
                _ => rows.push(IdentifiedRow {
                    line_index,
                    nutrient: identify_nutrient(&row.name),
                    row,
                }),
            }
        }
    }
    rows
}

/// Returns the index and the cells of the first energy row that has a value. Later matches are
/// footnotes, such as `Calories per gram`.
fn find_energy(rows: &[IdentifiedRow]) -> Option<(usize, Cells)> {
    let has_kcal_unit = |row: &Row| {
        row.name.iter().any(|word| Unit::parse(word) == Unit::Kcal)
            || row
                .quantities
                .iter()
                .any(|quantity| quantity.unit == Some(Unit::Kcal))
    };
    rows.iter()
        .enumerate()
        .filter(|(_, first)| first.nutrient == Some(Nutrient::Energy))
        .map(|(index, first)| {
            // The kcal of a European table are often on the line below the kJ.
            let continuation = rows[index + 1..]
                .iter()
                .take_while(|next| next.line_index <= first.line_index + 1)
                .map(|next| &next.row)
                .filter(|row| has_kcal_unit(row));
            let energy_rows = std::iter::once(&first.row)
                .chain(continuation)
                .collect_vec();
            (index, read_energy_cells(&energy_rows))
        })
        .find(|(_, cells)| !cells.is_empty())
}

/// Returns the cells of each nutrient's first row that has a quantity.
fn read_gram_rows(rows: &[IdentifiedRow]) -> HashMap<Nutrient, Cells> {
    let gram_rows = rows
        .iter()
        .filter_map(|row| Some((row.nutrient?, &row.row)))
        .filter(|(nutrient, _)| *nutrient != Nutrient::Energy)
        .sorted_by_key(|(_, row)| row.quantities.is_empty())
        .unique_by(|(nutrient, _)| *nutrient)
        .collect_vec();
    let table_has_suffixes = rows.iter().filter(|row| has_gram_suffix(&row.row)).count() >= 2;
    gram_rows
        .into_iter()
        .map(|(nutrient, row)| (nutrient, read_gram_cells(row, table_has_suffixes)))
        .collect()
}

fn create_table(
    header_lines: &[Line],
    energy_row: Option<&Row>,
    cells: HashMap<Nutrient, Cells>,
) -> Table {
    let header = parse_header(header_lines);
    let column_index = header
        .hundred_column
        .as_ref()
        .map_or(0, |column| column.index);
    let column_count = count_columns(&cells);
    // A row that lost a cell is skipped, since the column of the remaining cells is unknown.
    let select_cell = |cells: Cells| {
        (cells.len() >= column_count).then(|| cells.into_iter().nth(column_index)?)?
    };
    Table {
        basis: energy_row.and_then(|row| determine_basis(&header, row)),
        serving_size: header.serving_size,
        serving_label: header.serving_label,
        amounts: cells
            .into_iter()
            .map(|(nutrient, cells)| (nutrient, select_cell(cells)))
            .collect(),
    }
}

/// Returns 2 when most rows have several values, otherwise 1.
fn count_columns(cells: &HashMap<Nutrient, Cells>) -> usize {
    let count_rows = |minimum| {
        cells
            .values()
            .filter(|cells| cells.len() >= minimum)
            .count()
    };
    if 2 * count_rows(2) > count_rows(1) {
        2
    } else {
        1
    }
}

/// Tables per 100 g often state a serving too, so a serving alone implies the basis only on a
/// North American table, which says `Calories` where the others say `Energy`.
fn determine_basis(header: &Header, energy_row: &Row) -> Option<Basis> {
    if let Some(column) = &header.hundred_column {
        return Some(Basis::Per100(column.unit));
    }
    let says_calories = energy_row
        .name
        .iter()
        .any(|word| get_edit_distance(word, "calories").is_some());
    let states_serving = header.serving_size.is_some() || header.has_serving_size_caption;
    (header.has_amount_per_serving || (says_calories && states_serving))
        .then_some(Basis::PerServing)
}
