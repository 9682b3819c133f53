use platenote_server::foods::import::{ImportFormat, ImportReport};
use sqlx::PgPool;

use crate::{
    catalog::{find_food, import_download, import_file},
    support::write_temporary_file,
};

async fn import_popularity(pool: &PgPool, rows: &str) -> anyhow::Result<ImportReport> {
    let file = write_temporary_file(format!("food_code,report_count\n{rows}"));
    import_file(pool, ImportFormat::Popularity, file.path()).await
}

#[sqlx::test]
async fn changes_the_first_result(pool: PgPool) {
    import_download(&pool, "survey").await;
    assert_eq!(find_food(&pool, "milk").await.name, "Milk");

    import_popularity(&pool, "101,60\n102,2000").await.unwrap();

    assert_eq!(find_food(&pool, "milk").await.name, "Milk, whole");
}

#[sqlx::test]
async fn survives_a_repeated_survey_import(pool: PgPool) {
    import_download(&pool, "survey").await;
    import_popularity(&pool, "102,2000").await.unwrap();

    import_download(&pool, "survey").await;

    assert_eq!(find_food(&pool, "milk").await.name, "Milk, whole");
}

#[sqlx::test]
async fn requires_the_survey_foods(pool: PgPool) {
    let error = import_popularity(&pool, "102,2000").await.unwrap_err();

    assert!(format!("{error:#}").contains("import the FoodData Central Survey foods first"));
}
