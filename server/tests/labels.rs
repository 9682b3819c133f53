//! Reads drawn labels with the real Tesseract.

use std::path::Path;
use std::sync::Arc;

use image::DynamicImage;
use platenote_server::foods::food::BaseUnit;
use platenote_server::labels::{
    Basis, LabelConfig, LabelError, LabelReader, LabelReading, Nutrients, ServingSize,
};

fn load_fixture(file_name: &str) -> DynamicImage {
    let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures/labels");
    image::open(directory.join(file_name)).unwrap()
}

async fn read_label(photo: DynamicImage) -> Option<LabelReading> {
    let reader = LabelReader::new(&LabelConfig::default());
    reader.read_label(Arc::new(photo)).await.unwrap()
}

fn create_us_reading() -> LabelReading {
    LabelReading {
        basis: Basis::PerServing,
        serving_size: Some(ServingSize {
            amount: 55.0,
            unit: BaseUnit::G,
        }),
        serving_label: Some("2/3 cup".into()),
        nutrients: Nutrients {
            kcal: 230.0,
            protein_g: 3.0,
            carbs_g: 37.0,
            fat_g: 8.0,
            fiber_g: Some(4.0),
            sugar_g: Some(12.0),
        },
    }
}

#[tokio::test]
async fn reads_a_us_label() {
    let reading = read_label(load_fixture("us-label.png")).await;

    assert_eq!(reading, Some(create_us_reading()));
}

#[tokio::test]
async fn reports_a_missing_tesseract() {
    let reader = LabelReader::new(&LabelConfig {
        tesseract_path: "/nonexistent/tesseract".into(),
        ..LabelConfig::default()
    });

    let result = reader
        .read_label(Arc::new(load_fixture("us-label.png")))
        .await;

    assert!(matches!(result, Err(LabelError::TesseractMissing)));
}
