//! Imports how often participants of the NHANES survey reported each Survey food.

use std::{
    collections::{BTreeMap, HashSet},
    path::Path,
};

use anyhow::ensure;
use serde::Deserialize;
use sqlx::PgPool;

use super::{
    food_data_central::format_survey_id,
    load::{begin_import, commit_import},
    report::{ImportReport, SkipReason},
};

#[derive(Deserialize)]
struct PopularityRow {
    food_code: u32,
    report_count: u32,
}

pub async fn load_report_counts(pool: &PgPool, path: &Path) -> anyhow::Result<ImportReport> {
    let mut report = ImportReport::default();
    let counts_by_id = read_report_counts(path, &mut report)?;
    let (ids, counts): (Vec<String>, Vec<i32>) = counts_by_id.into_iter().unzip();

    let mut transaction = begin_import(pool).await?;
    let known_ids = sqlx::query_scalar!("SELECT id FROM foods WHERE id = ANY($1)", &ids)
        .fetch_all(&mut *transaction)
        .await?;
    let known_ids: HashSet<String> = known_ids.into_iter().collect();
    for id in ids.iter().filter(|id| !known_ids.contains(*id)) {
        report.skip_row(SkipReason::UnknownFoodCode, format_args!("id {id}"));
    }
    ensure!(
        !known_ids.is_empty(),
        "no row matches a food; import the FoodData Central Survey foods first\n{report}"
    );

    report.imported_count = known_ids.len() as u64;
    report.changed_count = sqlx::query!(
        "UPDATE foods SET report_count = counts.report_count
         FROM unnest($1::text[], $2::integer[]) AS counts (id, report_count)
         WHERE foods.id = counts.id AND foods.report_count <> counts.report_count",
        &ids,
        &counts,
    )
    .execute(&mut *transaction)
    .await?
    .rows_affected();
    commit_import(pool, transaction, &report).await?;
    Ok(report)
}

fn read_report_counts(
    path: &Path,
    report: &mut ImportReport,
) -> anyhow::Result<BTreeMap<String, i32>> {
    let mut reader = csv::ReaderBuilder::new()
        .trim(csv::Trim::All)
        .flexible(true)
        .from_path(path)?;
    let header = reader.headers()?.clone();
    for column in ["food_code", "report_count"] {
        ensure!(
            header.iter().any(|name| name == column),
            "the header has no column {column}"
        );
    }
    let mut counts_by_id = BTreeMap::new();
    for record in reader.records() {
        let record = record?;
        let line_number = record.position().map_or(0, csv::Position::line);
        let Ok(row) = record.deserialize::<PopularityRow>(Some(&header)) else {
            report.skip_row(SkipReason::MalformedRow, format_args!("line {line_number}"));
            continue;
        };
        let count = i32::try_from(row.report_count).unwrap_or(i32::MAX);
        if counts_by_id
            .insert(format_survey_id(row.food_code), count)
            .is_some()
        {
            report.skip_row(
                SkipReason::Duplicate,
                format_args!("food_code {}", row.food_code),
            );
        }
    }
    Ok(counts_by_id)
}
