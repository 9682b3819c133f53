//! Stages a file's foods and merges them into the catalog.

use std::path::Path;

use anyhow::ensure;
use sqlx::{PgConnection, PgPool, PgTransaction};
use tokio::sync::mpsc;

use super::{
    report::{ImportReport, SkipReason},
    sink::{COPY_STATEMENT, FoodSink},
};

/// Bounds the memory that the reader uses while it is ahead of PostgreSQL.
const MAX_PENDING_BATCH_COUNT: usize = 8;

type FoodReader = fn(&Path, &mut FoodSink) -> anyhow::Result<()>;

pub async fn load_foods(
    pool: &PgPool,
    path: &Path,
    read_foods: FoodReader,
) -> anyhow::Result<ImportReport> {
    let mut transaction = begin_import(pool).await?;
    let mut report = stage_foods(&mut transaction, path, read_foods).await?;
    ensure!(report.imported_count > 0, "no row is valid\n{report}");

    tracing::info!("merging {} foods into the catalog", report.imported_count);
    resolve_conflicts(&mut transaction, &mut report).await?;
    report.changed_count = merge_staged_foods(&mut transaction).await?;
    commit_import(pool, transaction, &report).await?;
    Ok(report)
}

/// Starts a transaction that waits for any other import and blocks no search.
pub async fn begin_import(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::raw_sql("LOCK TABLE staged_foods; SET LOCAL work_mem = '64MB'; SET LOCAL jit = off")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

pub async fn commit_import(
    pool: &PgPool,
    mut transaction: PgTransaction<'_>,
    report: &ImportReport,
) -> sqlx::Result<()> {
    sqlx::query!("TRUNCATE staged_foods")
        .execute(&mut *transaction)
        .await?;
    if report.changed_count == 0 {
        return transaction.commit().await;
    }
    tracing::info!("rebuilding the search vocabulary");
    rebuild_terms(&mut transaction).await?;
    transaction.commit().await?;
    // Searches are slow until the GIN pending lists are merged and the statistics are current.
    sqlx::raw_sql("VACUUM (ANALYZE, TRUNCATE false) foods, food_terms")
        .execute(pool)
        .await?;
    Ok(())
}

async fn stage_foods(
    connection: &mut PgConnection,
    path: &Path,
    read_foods: FoodReader,
) -> anyhow::Result<ImportReport> {
    let (sender, mut receiver) = mpsc::channel(MAX_PENDING_BATCH_COUNT);
    let path = path.to_owned();
    let reader = tokio::task::spawn_blocking(move || {
        let mut sink = FoodSink::new(sender);
        read_foods(&path, &mut sink)?;
        sink.flush_and_report()
    });

    let mut copy = connection.copy_in_raw(COPY_STATEMENT).await?;
    while let Some(batch) = receiver.recv().await {
        copy.send(batch).await?;
    }
    copy.finish().await?;
    sqlx::query!("ANALYZE staged_foods (id, barcode, source)")
        .execute(connection)
        .await?;
    reader.await?
}

/// Leaves at most one food for each id and barcode across `staged_foods` and `foods`.
async fn resolve_conflicts(
    connection: &mut PgConnection,
    report: &mut ImportReport,
) -> sqlx::Result<()> {
    let duplicate_ids = sqlx::query_scalar!(
        "DELETE FROM staged_foods WHERE row_index IN (
             SELECT row_index FROM (
                 SELECT row_index, barcode,
                        max(row_index) OVER (PARTITION BY id) AS last_index_of_id,
                        max(row_index) OVER (PARTITION BY barcode) AS last_index_of_barcode
                 FROM staged_foods
             ) AS rows
             WHERE row_index < last_index_of_id
                OR row_index < last_index_of_barcode AND barcode IS NOT NULL
         ) RETURNING id"
    )
    .fetch_all(&mut *connection)
    .await?;
    let outranked_ids = sqlx::query_scalar!(
        "DELETE FROM staged_foods AS staged USING foods
         WHERE foods.barcode = staged.barcode AND foods.source > staged.source
         RETURNING staged.id"
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM foods USING staged_foods AS staged
         WHERE foods.barcode = staged.barcode AND foods.id <> staged.id"
    )
    .execute(connection)
    .await?;

    for (reason, ids) in [
        (SkipReason::Duplicate, duplicate_ids),
        (SkipReason::BarcodeTaken, outranked_ids),
    ] {
        report.imported_count -= ids.len() as u64;
        for id in ids {
            report.skip_row(reason, format_args!("id {id}"));
        }
    }
    Ok(())
}

/// Writes only new and changed foods, so a repeated import leaves no dead rows.
async fn merge_staged_foods(connection: &mut PgConnection) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "MERGE INTO foods AS f USING staged_foods AS s ON f.id = s.id
         WHEN NOT MATCHED THEN
             INSERT (id, source, name, brand, barcode, unit, kcal, protein_g, carbs_g, fat_g,
                     fiber_g, sugar_g, portions, aliases, search_terms, search_tier)
             VALUES (s.id, s.source, s.name, s.brand, s.barcode, s.unit, s.kcal, s.protein_g,
                     s.carbs_g, s.fat_g, s.fiber_g, s.sugar_g, s.portions, s.aliases,
                     s.search_terms, s.search_tier)
         WHEN MATCHED AND
             (f.source, f.name, f.brand, f.barcode, f.unit, f.kcal, f.protein_g, f.carbs_g, f.fat_g,
              f.fiber_g, f.sugar_g, f.portions, f.aliases, f.search_terms, f.search_tier)
             IS DISTINCT FROM
             (s.source, s.name, s.brand, s.barcode, s.unit, s.kcal, s.protein_g, s.carbs_g, s.fat_g,
              s.fiber_g, s.sugar_g, s.portions, s.aliases, s.search_terms, s.search_tier)
         THEN UPDATE SET
             (source, name, brand, barcode, unit, kcal, protein_g, carbs_g, fat_g,
              fiber_g, sugar_g, portions, aliases, search_terms, search_tier) =
             (s.source, s.name, s.brand, s.barcode, s.unit, s.kcal, s.protein_g, s.carbs_g, s.fat_g,
              s.fiber_g, s.sugar_g, s.portions, s.aliases, s.search_terms, s.search_tier)"
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

async fn rebuild_terms(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM food_terms")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO food_terms (term, weight, is_generic)
         SELECT term, sum(weight), bool_or(is_generic)
         FROM (
             SELECT unnest(tsvector_to_array(search_terms)) AS term,
                    CASE search_tier WHEN 0 THEN 20 + least(report_count, 5000) ELSE 1 END AS weight,
                    search_tier = 0 AS is_generic
             FROM foods
         ) AS terms
         GROUP BY term"
    )
    .execute(connection)
    .await?;
    Ok(())
}
