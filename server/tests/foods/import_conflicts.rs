//! Imports of foods that the catalog already has.

use sqlx::PgPool;

use crate::{
    catalog::{SODA_BARCODE, find_product, import_download, import_open_food_facts},
    support::import_csv_rows,
};

#[sqlx::test]
async fn repeated_import_changes_nothing(pool: PgPool) {
    import_download(&pool, "branded").await;

    assert_eq!(import_download(&pool, "branded").await.changed_count, 0);
}

#[sqlx::test]
async fn usda_keeps_a_barcode_against_open_food_facts(pool: PgPool) {
    import_download(&pool, "branded").await;

    import_open_food_facts(&pool).await;

    assert_eq!(
        find_product(&pool, SODA_BARCODE).await.source,
        "usda_branded"
    );
}

#[sqlx::test]
async fn usda_takes_a_barcode_from_open_food_facts(pool: PgPool) {
    import_open_food_facts(&pool).await;

    import_download(&pool, "branded").await;

    assert_eq!(
        find_product(&pool, SODA_BARCODE).await.source,
        "usda_branded"
    );
}

#[sqlx::test]
async fn operator_keeps_a_barcode_against_usda(pool: PgPool) {
    import_csv_rows(&pool, "1,Corrected soda,,042563008123,ml,42,0,11,0,,,").await;

    import_download(&pool, "branded").await;

    assert_eq!(
        find_product(&pool, SODA_BARCODE).await.name,
        "Corrected soda"
    );
}
