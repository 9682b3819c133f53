//! Imports of the operator's own CSV file.

use platenote_server::foods::{
    food::Food,
    import::{ImportArguments, ImportFormat, import_foods},
    search::search_foods,
};
use sqlx::PgPool;

use crate::support::write_temporary_file;

const HEADER: &str = "id,name,unit,kcal,protein_g,carbs_g,fat_g,portions";
const APPLE_ROW: &str = "apple,Apple,g,52,0.3,14,0.2,";

/// Returns the printed report, or the error with its causes.
async fn import_csv(pool: &PgPool, contents: impl AsRef<[u8]>) -> String {
    let file = write_temporary_file(contents);
    let arguments = ImportArguments {
        format: ImportFormat::Csv,
        file: file.path().into(),
    };
    match import_foods(pool, &arguments).await {
        Ok(report) => report.to_string(),
        Err(error) => format!("{error:#}"),
    }
}

/// Imports a valid row and then `row`, and returns the report's line about skipped rows.
async fn import_invalid_row(pool: &PgPool, row: &str) -> String {
    let report = import_csv(pool, format!("{HEADER}\n{APPLE_ROW}\n{row}")).await;
    report.lines().nth(1).unwrap().to_owned()
}

async fn search_apples(pool: &PgPool) -> Vec<Food> {
    search_foods(pool, "apple", 25).await.unwrap()
}

#[sqlx::test]
async fn imports_every_row_of_the_sample_catalog(pool: PgPool) {
    let report = import_csv(
        &pool,
        include_str!("../../../dev/sample-data/sample-catalog.csv"),
    )
    .await;

    assert_eq!(report, "Imported 213 rows (213 new or changed)");
}

#[sqlx::test]
async fn reads_a_european_spreadsheet_export(pool: PgPool) {
    let contents = "\u{feff}My foods;;;;;;\r\n\
                    Name;ID;Unit;Kcal;Protein (g);Carbs (g);Fat (g)\r\n\
                    ;;;;;;\r\n\
                    Apple, raw;1;G;52,5;0,3;14;0,2\r\n";

    import_csv(&pool, contents).await;

    let food = &search_apples(&pool).await[0];
    assert_eq!(
        (food.name.as_str(), food.kcal, food.protein_g),
        ("Apple, raw", 52.5, 0.3)
    );
}

#[sqlx::test]
async fn updates_the_food_with_the_same_id(pool: PgPool) {
    import_csv(&pool, format!("{HEADER}\n{APPLE_ROW}")).await;

    import_csv(
        &pool,
        format!("{HEADER}\napple,Green apple,g,58,0.4,14,0.2,"),
    )
    .await;

    let names: Vec<String> = search_apples(&pool)
        .await
        .into_iter()
        .map(|food| food.name)
        .collect();
    assert_eq!(names, ["Green apple"]);
}

#[sqlx::test]
async fn defaults_the_serving_to_100_g(pool: PgPool) {
    import_csv(&pool, format!("{HEADER}\n{APPLE_ROW}")).await;

    assert_eq!(search_apples(&pool).await[0].serving.label, "100 g");
}

#[sqlx::test]
async fn reports_a_repeated_id(pool: PgPool) {
    assert_eq!(
        import_invalid_row(&pool, APPLE_ROW).await,
        "Skipped 1: id or barcode repeated by a newer row (id apple)"
    );
}

#[sqlx::test]
async fn skips_a_row_without_energy(pool: PgPool) {
    assert_eq!(
        import_invalid_row(&pool, "pear,Pear,g,,0.4,15,0.1,").await,
        "Skipped 1: missing energy (line 3)"
    );
}

#[sqlx::test]
async fn names_the_line_and_column_of_an_invalid_number(pool: PgPool) {
    assert_eq!(
        import_invalid_row(&pool, "pear,Pear,g,lots,0.4,15,0.1,").await,
        r#"Skipped 1: malformed row (line 3: kcal "lots" is not a number)"#
    );
}

#[sqlx::test]
async fn skips_a_row_with_an_unquoted_delimiter(pool: PgPool) {
    assert_eq!(
        import_invalid_row(&pool, "pear,Pear,g,57,0,4,15,0.1,1 pear=180").await,
        "Skipped 1: malformed row (line 3: the row has 9 values and the header has 8)"
    );
}

#[sqlx::test]
async fn skips_an_ambiguous_portion_amount(pool: PgPool) {
    let message = import_invalid_row(&pool, "pear,Pear,g,57,0.4,15,0.1,1 bag=1.000").await;

    assert!(
        message.contains(r#"portion amount "1.000" is ambiguous"#),
        "{message}"
    );
}

#[sqlx::test]
async fn names_a_missing_column(pool: PgPool) {
    let message = import_csv(&pool, "id,name,unit,protein_g,carbs_g,fat_g\n").await;

    assert!(
        message.ends_with("the header has no column kcal"),
        "{message}"
    );
}

#[sqlx::test]
async fn names_the_encoding_of_a_file_that_is_not_utf_8(pool: PgPool) {
    let contents = [HEADER.as_bytes(), b"\n1,Cr\xe8me,g,290,2,3,30,"].concat();

    let message = import_csv(&pool, contents).await;

    assert!(
        message.contains("the file must be saved as UTF-8 CSV"),
        "{message}"
    );
}

#[sqlx::test]
async fn fails_when_no_row_is_valid(pool: PgPool) {
    let message = import_csv(&pool, format!("{HEADER}\npear,Pear,g,,,,,")).await;

    assert!(message.contains("no row is valid"), "{message}");
}
