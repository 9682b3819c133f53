//! The summary that an import prints.

use std::{collections::BTreeMap, fmt};

const MAX_EXAMPLE_COUNT: usize = 5;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, thiserror::Error)]
pub enum SkipReason {
    #[error("malformed row")]
    MalformedRow,
    #[error("missing name")]
    MissingName,
    #[error("invalid barcode")]
    InvalidBarcode,
    #[error("missing energy")]
    MissingEnergy,
    #[error("missing protein, carbohydrate or fat")]
    MissingMacronutrient,
    #[error("negative or impossibly high nutrient value")]
    ImpossibleValue,
    #[error("energy contradicts the macronutrients")]
    InconsistentEnergy,
    #[error("id or barcode repeated by a newer row")]
    Duplicate,
    #[error("barcode belongs to a source of higher priority")]
    BarcodeTaken,
    #[error("food_code is not in the catalog")]
    UnknownFoodCode,
}

#[derive(Debug, Default)]
struct SkippedRows {
    row_count: u64,
    examples: Vec<String>,
}

#[derive(Debug, Default)]
pub struct ImportReport {
    /// Valid rows, including those that the catalog already held with the same values.
    pub imported_count: u64,
    /// Rows that were inserted or updated.
    pub changed_count: u64,
    skipped_rows: BTreeMap<SkipReason, SkippedRows>,
}

impl ImportReport {
    /// `location` identifies the row in its file, such as `line 7`.
    pub(super) fn skip_row(&mut self, reason: SkipReason, location: impl fmt::Display) {
        let rows = self.skipped_rows.entry(reason).or_default();
        rows.row_count += 1;
        if rows.examples.len() < MAX_EXAMPLE_COUNT {
            rows.examples.push(location.to_string());
        }
    }

    pub fn get_skipped_count(&self, reason: SkipReason) -> u64 {
        self.skipped_rows
            .get(&reason)
            .map_or(0, |rows| rows.row_count)
    }
}

impl fmt::Display for ImportReport {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "Imported {} rows ({} new or changed)",
            self.imported_count, self.changed_count
        )?;
        for (reason, rows) in &self.skipped_rows {
            let is_complete = rows.row_count == rows.examples.len() as u64;
            write!(
                formatter,
                "\nSkipped {}: {reason} ({}{})",
                rows.row_count,
                rows.examples.join("; "),
                if is_complete { "" } else { "; ..." },
            )?;
        }
        Ok(())
    }
}
