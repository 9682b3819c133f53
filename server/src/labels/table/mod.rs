//! Parses the text of one OCR pass into a nutrition table.

mod columns;
mod header;
mod line;
#[cfg(test)]
mod tests;
mod vocabulary;

use std::collections::HashMap;

use itertools::Itertools;

use self::columns::{
    Cells, has_unit_suffixes, is_named_calories, read_energy_cells, read_gram_cells,
};
use self::header::{Header, parse_header};
use self::line::{Line, Row, Unit};
pub use self::vocabulary::Nutrient;
use self::vocabulary::identify_nutrient;
use super::tesseract::Word;
use super::{Basis, ServingSize};

/// How many lines above the first nutrient row may hold the basis and the serving.
const HEADER_LINE_COUNT: usize = 10;

/// Rotated text yields a few confident words by chance, but not this many.
const UPRIGHT_WORD_COUNT: usize = 40;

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

#[derive(Default)]
pub struct TableParser {
    lines: Vec<Line>,
    rows: Vec<IdentifiedRow>,
    legible_word_count: usize,
}

impl TableParser {
    pub fn add_line(&mut self, words: &[Word]) {
        self.legible_word_count += words
            .iter()
            .filter(|word| word.text.len() >= 5 && word.confidence >= 0.9)
            .count();
        let line = Line::new(words);
        for row in line.split_rows() {
            match self.rows.last_mut() {
                // Values can be printed lower than their name, as with a name that wraps.
                Some(previous) if row.name.is_empty() && previous.row.quantities.is_empty() => {
                    previous.row.quantities = row.quantities;
                }
                _ => self.rows.push(IdentifiedRow {
                    line_index: self.lines.len(),
                    nutrient: identify_nutrient(&row.name),
                    row,
                }),
            }
        }
        self.lines.push(line);
    }

    /// Returns whether further lines are unlikely to hold any of the nutrients.
    pub fn is_complete(&self) -> bool {
        let nutrient_rows = self
            .rows
            .iter()
            .filter(|row| row.nutrient.is_some() && !row.row.quantities.is_empty())
            .skip_while(|row| row.nutrient != Some(Nutrient::Energy))
            .unique_by(|row| row.nutrient)
            .collect_vec();
        let lookahead_line_count = match nutrient_rows.len() {
            6 => 0,
            5 if nutrient_rows
                .iter()
                .all(|row| row.nutrient != Some(Nutrient::Fiber)) =>
            {
                3
            }
            3.. => 10,
            _ => return false,
        };
        nutrient_rows
            .last()
            .is_some_and(|last| self.lines.len() > last.line_index + lookahead_line_count)
    }

    /// Returns whether the lines hold a nutrient's name or other legible text, which rotated
    /// text does not yield.
    pub fn has_upright_text(&self) -> bool {
        self.legible_word_count >= UPRIGHT_WORD_COUNT
            || self.rows.iter().any(|row| row.nutrient.is_some())
    }

    pub fn into_table(self) -> Table {
        let Some((energy_index, energy_cells)) = find_energy(&self.rows) else {
            return create_table(&[], None, read_gram_rows(&self.rows));
        };
        let energy = &self.rows[energy_index];
        let header_start = energy.line_index.saturating_sub(HEADER_LINE_COUNT);
        let mut cells = read_gram_rows(&self.rows[energy_index..]);
        // A horizontal table prints the nutrients beside the energy, so most are on earlier lines.
        if !cells.contains_key(&Nutrient::Fat) {
            let start = self
                .rows
                .partition_point(|row| row.line_index < header_start);
            cells = read_gram_rows(&self.rows[start..]);
        }
        cells.insert(Nutrient::Energy, energy_cells);
        create_table(
            &self.lines[header_start..=energy.line_index],
            Some(&energy.row),
            cells,
        )
    }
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
    let table_has_suffixes = has_unit_suffixes(&rows.iter().map(|row| &row.row).collect_vec());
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
    let basis = energy_row.and_then(|row| determine_basis(&header, row));
    let column_index = match basis {
        Some(Basis::Per100(_)) => find_hundred_column_index(&header, &cells),
        _ => 0,
    };
    let column_count = count_columns(&cells);
    // A row that lost a cell is skipped, since the column of the remaining cells is unknown.
    let select_cell = |cells: Cells| {
        (cells.len() >= column_count).then(|| cells.into_iter().nth(column_index)?)?
    };
    Table {
        basis,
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

/// The ratio of two energy values shows their order more reliably than a heading, which may wrap.
fn find_hundred_column_index(header: &Header, cells: &HashMap<Nutrient, Cells>) -> usize {
    if let Some(size) = &header.serving_size
        && let Some([Some(first), Some(second), ..]) =
            cells.get(&Nutrient::Energy).map(Vec::as_slice)
        && first.value != second.value
    {
        return usize::from((first.value < second.value) == (size.value.amount < 100.0));
    }
    header
        .hundred_column
        .as_ref()
        .map_or(0, |column| column.index)
}

/// Tables per 100 g often state a serving too, so a serving alone implies the basis only on a
/// North American table, which says `Calories` where the others say `Energy`.
fn determine_basis(header: &Header, energy_row: &Row) -> Option<Basis> {
    let states_serving = header.serving_size.is_some() || header.has_serving_size_caption;
    let is_per_serving =
        header.has_amount_per_serving || (is_named_calories(energy_row) && states_serving);
    match &header.hundred_column {
        // Above a table per serving, a bare `100 g` is the package's weight.
        Some(column) if column.has_preposition || !is_per_serving => {
            Some(Basis::Per100(column.unit))
        }
        _ => is_per_serving.then_some(Basis::PerServing),
    }
}
