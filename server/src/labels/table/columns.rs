//! Converts the quantities of a row into one value per table column.

use itertools::Itertools;

use super::Vote;
use super::line::{Quantity, Row, Unit, parse_number};
use super::vocabulary::get_edit_distance;
use crate::nutrients::KILOJOULES_PER_KCAL;

/// Scales the weight of a value that needed a repair, so that one pass never makes it certain.
const REPAIR_FACTOR: f64 = 0.7;

/// North American labels round calories to a multiple of 5, so 229 is probably a misread 220.
const UNROUNDED_CALORIES_FACTOR: f64 = 0.4;

/// An unreadable cell is `None`, so that later cells keep their column index.
pub type Cells = Vec<Option<Vote<f64>>>;

fn has_unit_in_name(row: &Row, unit: Unit) -> bool {
    row.name.iter().any(|word| Unit::parse(word) == unit)
}

/// Returns whether the table prints `Fat 3 g` and not `Fat (g) 3`.
pub fn has_unit_suffixes(rows: &[&Row]) -> bool {
    let first_quantities = rows.iter().filter_map(|row| row.quantities.first());
    let suffix_count = first_quantities
        .filter(|quantity| matches!(quantity.unit, Some(Unit::Gram | Unit::Other)))
        .count();
    suffix_count
        > rows
            .iter()
            .filter(|row| has_unit_in_name(row, Unit::Gram))
            .count()
}

fn create_vote(digits: &str, weight: f64) -> Option<Vote<f64>> {
    parse_number(digits).map(|value| Vote { value, weight })
}

/// OCR often reads `g` as `9`, so when `table_has_suffixes`, a value without a unit must end in 9.
pub fn read_gram_cells(row: &Row, table_has_suffixes: bool) -> Cells {
    let mut quantities = row.quantities.iter().peekable();
    let mut cells = Vec::new();
    while let Some(quantity) = quantities.next() {
        let Quantity {
            digits, confidence, ..
        } = quantity;
        match quantity.unit {
            Some(Unit::Gram) => cells.push(create_vote(digits, *confidence)),
            Some(_) => {}
            None if !table_has_suffixes => cells.push(create_vote(digits, *confidence)),
            None => {
                let separate_nine =
                    quantities.next_if(|next| next.digits == "9" && next.unit.is_none());
                cells.push(match separate_nine {
                    Some(_) => create_vote(digits, *confidence),
                    None => digits
                        .strip_suffix('9')
                        .and_then(|digits| create_vote(digits, confidence * REPAIR_FACTOR)),
                });
            }
        }
    }
    while cells.last().is_some_and(Option::is_none) {
        cells.pop();
    }
    cells
}

/// Returns kcal from the energy row and the rows that continue it, or converts kJ without any.
pub fn read_energy_cells(rows: &[&Row]) -> Cells {
    let read_cells = |unit| {
        rows.iter()
            .map(|row| select_energy_cells(row, unit))
            .find(|cells| !cells.is_empty())
    };
    let convert_to_kcal = |vote: Vote<f64>| Vote {
        value: (vote.value / KILOJOULES_PER_KCAL).round(),
        weight: vote.weight * REPAIR_FACTOR,
    };
    read_cells(Unit::Kcal).unwrap_or_else(|| {
        let cells = read_cells(Unit::Kilojoule).unwrap_or_default();
        cells
            .into_iter()
            .map(|cell| cell.map(convert_to_kcal))
            .collect()
    })
}

fn select_energy_cells(row: &Row, unit: Unit) -> Cells {
    let has_suffixes = row
        .quantities
        .iter()
        .any(|quantity| matches!(quantity.unit, Some(Unit::Kcal | Unit::Kilojoule)));
    let name_unit = match has_unit_in_name(row, Unit::Kilojoule) {
        true if !has_unit_in_name(row, Unit::Kcal) => Unit::Kilojoule,
        _ => Unit::Kcal,
    };
    let mut units: Vec<Option<Unit>> = row
        .quantities
        .iter()
        .map(|quantity| quantity.unit)
        .collect();
    for (index, pair) in row.quantities.windows(2).enumerate() {
        if is_kilojoule_kcal_pair(&pair[0], &pair[1]) {
            units[index].get_or_insert(Unit::Kilojoule);
            units[index + 1].get_or_insert(Unit::Kcal);
        }
    }
    // `Calories 120` shares its line with the heading `% Daily Value`.
    if is_named_calories(row) && units.first() == Some(&Some(Unit::Percent)) {
        units[0] = None;
    }
    let default_unit = if has_suffixes { Unit::Other } else { name_unit };
    row.quantities
        .iter()
        .zip(units)
        .filter(|(_, quantity_unit)| quantity_unit.unwrap_or(default_unit) == unit)
        .map(|(quantity, _)| create_vote(&quantity.digits, quantity.confidence))
        .update(|cell| {
            if let Some(vote) = cell
                && is_named_calories(row)
                && vote.value % 5.0 != 0.0
            {
                vote.weight *= UNROUNDED_CALORIES_FACTOR;
            }
        })
        .collect()
}

pub fn is_named_calories(row: &Row) -> bool {
    row.name
        .iter()
        .any(|word| get_edit_distance(word, "calories").is_some())
}

/// Detects `1046/250`. The range is narrow, since a serving may also be a quarter of 100 g.
fn is_kilojoule_kcal_pair(first: &Quantity, second: &Quantity) -> bool {
    parse_number(&first.digits)
        .zip(parse_number(&second.digits))
        .is_some_and(|(kilojoules, kcal)| (4.1..4.3).contains(&(kilojoules / kcal)))
}
