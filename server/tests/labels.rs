//! Reads drawn labels with the real Tesseract.

use std::path::{Path, PathBuf};
use std::sync::Arc;

use image::{DynamicImage, GrayImage, Luma};
use imageproc::geometric_transformations::{Border, Interpolation, rotate_about_center_no_crop};
use platenote_server::foods::food::BaseUnit;
use platenote_server::labels::{
    Basis, LabelConfig, LabelError, LabelReader, LabelReading, ServingSize,
};
use platenote_server::nutrients::Nutrients;

fn get_fixture_path(file_name: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("tests/fixtures/labels")
        .join(file_name)
}

fn load_fixture(file_name: &str) -> DynamicImage {
    image::open(get_fixture_path(file_name)).unwrap()
}

async fn read_label(photo: DynamicImage) -> Option<LabelReading> {
    let reader = LabelReader::new(&LabelConfig {
        label_timeout_seconds: 120,
        ..LabelConfig::default()
    });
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
async fn reads_a_canadian_label() {
    let reading = read_label(load_fixture("canadian-label.png")).await;

    let expected = LabelReading {
        basis: Basis::PerServing,
        serving_size: Some(ServingSize {
            amount: 175.0,
            unit: BaseUnit::Ml,
        }),
        serving_label: Some("3/4 cup".into()),
        nutrients: Nutrients {
            kcal: 130.0,
            protein_g: 7.0,
            carbs_g: 16.0,
            fat_g: 4.5,
            fiber_g: Some(1.0),
            sugar_g: Some(13.0),
        },
    };
    assert_eq!(reading, Some(expected));
}

#[tokio::test]
async fn reads_a_german_label_with_two_columns() {
    let reading = read_label(load_fixture("european-label.png")).await;

    let expected = LabelReading {
        basis: Basis::Per100(BaseUnit::G),
        serving_size: Some(ServingSize {
            amount: 40.0,
            unit: BaseUnit::G,
        }),
        serving_label: None,
        nutrients: Nutrients {
            kcal: 408.0,
            protein_g: 9.6,
            carbs_g: 60.2,
            fat_g: 12.5,
            fiber_g: Some(7.8),
            sugar_g: Some(14.3),
        },
    };
    assert_eq!(reading, Some(expected));
}

#[tokio::test]
async fn reads_light_print_on_a_dark_background() {
    let mut photo = load_fixture("us-label.png");
    photo.invert();

    assert_eq!(read_label(photo).await, Some(create_us_reading()));
}

#[tokio::test]
async fn reads_a_sideways_label() {
    let photo = load_fixture("us-label.png").rotate270();

    assert_eq!(read_label(photo).await, Some(create_us_reading()));
}

#[tokio::test]
async fn reads_a_tilted_label() {
    let photo = rotate_about_center_no_crop(
        &load_fixture("us-label.png").into_luma8(),
        15_f32.to_radians(),
        Interpolation::Bilinear,
        Border::Constant(Luma([90])),
    );

    assert_eq!(read_label(photo.into()).await, Some(create_us_reading()));
}

#[tokio::test]
async fn rejects_a_label_whose_protein_is_cut_off() {
    let photo = load_fixture("us-label.png").crop_imm(0, 0, 620, 745);

    assert_eq!(read_label(photo).await, None);
}

#[tokio::test]
async fn rejects_blank_photos_of_any_shape() {
    for (width, height) in [(1, 1), (1, 5000), (5000, 1)] {
        let photo = GrayImage::from_pixel(width, height, Luma([200]));

        assert_eq!(read_label(photo.into()).await, None, "{width}x{height}");
    }
}

async fn read_with_executable(
    file_name: &str,
    timeout_seconds: u64,
) -> Result<Option<LabelReading>, LabelError> {
    let reader = LabelReader::new(&LabelConfig {
        tesseract_path: get_fixture_path(file_name),
        label_timeout_seconds: timeout_seconds,
        ..LabelConfig::default()
    });
    reader
        .read_label(Arc::new(load_fixture("us-label.png")))
        .await
}

#[tokio::test]
async fn reports_a_missing_tesseract() {
    let result = read_with_executable("missing-tesseract", 120).await;

    assert!(matches!(result, Err(LabelError::TesseractMissing)));
}

#[tokio::test]
async fn reports_a_timeout_when_tesseract_hangs() {
    let result = read_with_executable("hanging-tesseract.sh", 1).await;

    assert!(matches!(result, Err(LabelError::Timeout)));
}

#[tokio::test]
async fn reports_the_exit_status_of_a_failing_tesseract_without_its_output() {
    let result = read_with_executable("failing-tesseract.sh", 120).await;

    assert_eq!(
        format!("{:#}", result.unwrap_err()),
        "Tesseract ended with exit status: 3"
    );
}
