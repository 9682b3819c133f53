//! Reads the operator's own foods from a CSV file, as a spreadsheet saves it.

use std::{collections::HashMap, fs::File, path::Path};

use anyhow::{Context, bail, ensure};
use csv::StringRecord;
use itertools::Itertools;

use super::{
    nutrients::RawNutrients,
    portions::{AMOUNT_RANGE, create_portion},
    report::SkipReason,
    sink::{FoodRecord, FoodSink},
};
use crate::foods::{
    food::{BaseUnit, FoodSource, Portion},
    terms::split_words,
};

const REQUIRED_COLUMNS: [&str; 7] = [
    "id",
    "name",
    "unit",
    "kcal",
    "protein_g",
    "carbs_g",
    "fat_g",
];
const OPTIONAL_COLUMNS: [&str; 5] = ["brand", "barcode", "fiber_g", "sugar_g", "portions"];
/// A spreadsheet export can have title rows above the header.
const MAX_HEADER_ROW_INDEX: usize = 10;
const MAX_ID_LENGTH: usize = 100;
const MAX_LABEL_LENGTH: usize = 40;

type ColumnIndexes = HashMap<String, usize>;

pub fn read_foods(path: &Path, sink: &mut FoodSink) -> anyhow::Result<()> {
    let (mut reader, header) = open_at_header(path)?;
    let columns = index_columns(&header)?;
    for record in reader.records() {
        let record = record.context("the file must be saved as UTF-8 CSV")?;
        if record.iter().all(str::is_empty) {
            continue;
        }
        let line_number = record.position().map_or(0, csv::Position::line);
        let row = Row {
            record: &record,
            columns: &columns,
        };
        match row.parse_food(header.len()) {
            Ok(food) => sink.add_food(food, format_args!("line {line_number}"))?,
            Err(error) => sink.skip_row(
                SkipReason::MalformedRow,
                format_args!("line {line_number}: {error}"),
            ),
        }
    }
    Ok(())
}

fn normalize_column_name(name: &str) -> String {
    split_words(name).join("_")
}

/// Returns a reader positioned after the header, with the delimiter that the header uses.
fn open_at_header(path: &Path) -> anyhow::Result<(csv::Reader<File>, StringRecord)> {
    for delimiter in *b",;\t" {
        let mut reader = csv::ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .trim(csv::Trim::All)
            .from_path(path)?;
        let header = reader
            .records()
            .take(MAX_HEADER_ROW_INDEX + 1)
            .flatten()
            .find(|record| {
                record
                    .iter()
                    .any(|name| normalize_column_name(name) == "name")
            });
        if let Some(header) = header {
            return Ok((reader, header));
        }
    }
    bail!(
        "found no header row; expected UTF-8 CSV, delimited by commas, semicolons or tabs, \
         with the columns {}",
        REQUIRED_COLUMNS.join(", ")
    )
}

fn index_columns(header: &StringRecord) -> anyhow::Result<ColumnIndexes> {
    let mut columns = ColumnIndexes::new();
    for (index, name) in header.iter().map(normalize_column_name).enumerate() {
        if REQUIRED_COLUMNS.contains(&name.as_str()) || OPTIONAL_COLUMNS.contains(&name.as_str()) {
            ensure!(
                !columns.contains_key(&name),
                "the header repeats the column {name}"
            );
            columns.insert(name, index);
        } else if !name.is_empty() {
            tracing::warn!("ignoring the unknown column {name}");
        }
    }
    let missing_columns = REQUIRED_COLUMNS
        .iter()
        .filter(|name| !columns.contains_key(**name))
        .join(", ");
    ensure!(
        missing_columns.is_empty(),
        "the header has no column {missing_columns}"
    );
    Ok(columns)
}

struct Row<'a> {
    record: &'a StringRecord,
    columns: &'a ColumnIndexes,
}

impl Row<'_> {
    fn get_text(&self, column: &str) -> Option<&str> {
        let text = self.record.get(*self.columns.get(column)?)?;
        (!text.is_empty()).then_some(text)
    }

    fn get_number(&self, column: &str) -> anyhow::Result<Option<f64>> {
        self.get_text(column)
            .map(|text| {
                parse_decimal(text).with_context(|| format!("{column} {text:?} is not a number"))
            })
            .transpose()
    }

    fn parse_food(&self, column_count: usize) -> anyhow::Result<FoodRecord> {
        // An unquoted delimiter inside a value moves every later value into the next column.
        ensure!(
            self.record.iter().skip(column_count).all(str::is_empty),
            "the row has {} values and the header has {column_count}",
            self.record.len()
        );
        let id = self.get_text("id").unwrap_or_default();
        ensure!(
            is_printable(id, MAX_ID_LENGTH),
            "id must have 1 to {MAX_ID_LENGTH} printable characters"
        );
        let unit = match self
            .get_text("unit")
            .unwrap_or_default()
            .to_lowercase()
            .as_str()
        {
            "g" => BaseUnit::G,
            "ml" => BaseUnit::Ml,
            unit => bail!("unit {unit:?} is not g or ml"),
        };
        let portions = self.get_text("portions").unwrap_or_default();
        Ok(FoodRecord {
            id: id.to_owned(),
            source: FoodSource::Operator,
            name: self.get_text("name").unwrap_or_default().to_owned(),
            brand: self.get_text("brand").map(str::to_owned),
            barcode: self.get_text("barcode").map(str::to_owned),
            unit,
            nutrients: RawNutrients {
                kcal: self.get_number("kcal")?,
                protein_g: self.get_number("protein_g")?,
                carbs_g: self.get_number("carbs_g")?,
                fat_g: self.get_number("fat_g")?,
                fiber_g: self.get_number("fiber_g")?,
                sugar_g: self.get_number("sugar_g")?,
            },
            portions: portions
                .split_terminator('|')
                .map(parse_portion)
                .try_collect()?,
            aliases: Vec::new(),
        })
    }
}

fn is_printable(text: &str, max_length: usize) -> bool {
    (1..=max_length).contains(&text.chars().count()) && !text.contains(char::is_control)
}

/// Accepts a decimal point or a decimal comma. No nutrient reaches 1,000 per 100 g.
fn parse_decimal(text: &str) -> Option<f64> {
    text.replacen(',', ".", 1).parse().ok()
}

fn parse_portion(text: &str) -> anyhow::Result<Portion> {
    let (label, amount) = text
        .split_once('=')
        .map(|(label, amount)| (label.trim(), amount.trim()))
        .with_context(|| format!("portion {text:?} is not label=amount"))?;
    ensure!(
        is_printable(label, MAX_LABEL_LENGTH),
        "portion label {label:?} must have 1 to {MAX_LABEL_LENGTH} printable characters"
    );
    let is_ambiguous = amount
        .split_once([',', '.'])
        .is_some_and(|(integer, fraction)| {
            integer.len() == 1 && integer != "0" && fraction.len() == 3
        });
    ensure!(
        !is_ambiguous,
        "portion amount {amount:?} is ambiguous; use no thousands separator and at most two decimals"
    );
    parse_decimal(amount)
        .and_then(|amount| create_portion(label, amount))
        .with_context(|| format!("portion amount {amount:?} is not a number in {AMOUNT_RANGE:?}"))
}
