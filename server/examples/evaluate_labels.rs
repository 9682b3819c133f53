//! Scores the label reader on a directory of photos. See docs/labels.md.

use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::{Duration, Instant};

use anyhow::{Context, ensure};
use clap::Parser;
use itertools::Itertools;
use platenote_server::labels::{Basis, LabelConfig, LabelReader, LabelReading};
use regex::Regex;
use serde::Deserialize;

#[derive(Parser)]
struct Arguments {
    /// Directory that holds upright photos and expected.tsv
    directory: PathBuf,

    /// Score only the files whose name matches this regular expression
    #[arg(long, default_value = "")]
    filter: Regex,

    #[command(flatten)]
    labels: LabelConfig,
}

#[derive(Deserialize, PartialEq)]
enum ExpectedBasis {
    #[serde(rename = "serving")]
    PerServing,
    #[serde(rename = "100g")]
    Per100,
}

/// A row of expected.tsv. An empty cell is not scored.
#[derive(Deserialize)]
struct ExpectedReading {
    file: String,
    basis: ExpectedBasis,
    kcal: f64,
    protein_g: f64,
    carbs_g: f64,
    fat_g: f64,
    fiber_g: Option<f64>,
    sugar_g: Option<f64>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
enum Outcome {
    Exact,
    /// Every value is right, but fibre or sugar is missing.
    Incomplete,
    Wrong,
    Rejected,
}

fn score_reading(reading: Option<&LabelReading>, expected: &ExpectedReading) -> Outcome {
    let Some(LabelReading {
        basis, nutrients, ..
    }) = reading
    else {
        return Outcome::Rejected;
    };
    let pairs = [
        (Some(nutrients.kcal), Some(expected.kcal)),
        (Some(nutrients.protein_g), Some(expected.protein_g)),
        (Some(nutrients.carbs_g), Some(expected.carbs_g)),
        (Some(nutrients.fat_g), Some(expected.fat_g)),
        (nutrients.fiber_g, expected.fiber_g),
        (nutrients.sugar_g, expected.sugar_g),
    ];
    let has_wrong_basis =
        (*basis == Basis::PerServing) != (expected.basis == ExpectedBasis::PerServing);
    if has_wrong_basis
        || pairs
            .iter()
            .any(|pair| matches!(pair, (Some(a), Some(b)) if a != b))
    {
        Outcome::Wrong
    } else if pairs.iter().any(|pair| matches!(pair, (None, Some(_)))) {
        Outcome::Incomplete
    } else {
        Outcome::Exact
    }
}

fn load_expected_readings(directory: &Path) -> anyhow::Result<Vec<ExpectedReading>> {
    let path = directory.join("expected.tsv");
    csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .from_path(&path)
        .and_then(|reader| reader.into_deserialize().collect())
        .with_context(|| format!("failed to read {}", path.display()))
}

fn print_summary(outcomes: &[Outcome], mut durations: Vec<Duration>) {
    let counts = [
        Outcome::Exact,
        Outcome::Incomplete,
        Outcome::Wrong,
        Outcome::Rejected,
    ]
    .map(|kind| {
        format!(
            "{kind:?} {}",
            outcomes.iter().filter(|outcome| **outcome == kind).count()
        )
    });
    println!("{} photos: {}", outcomes.len(), counts.iter().join(", "));
    durations.sort();
    println!(
        "median {:.2?}, mean {:.2?}, maximum {:.2?}",
        durations[durations.len() / 2],
        durations.iter().sum::<Duration>() / durations.len() as u32,
        durations[durations.len() - 1],
    );
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let reader = LabelReader::new(&arguments.labels);
    let mut expected_readings = load_expected_readings(&arguments.directory)?;
    expected_readings.retain(|expected| arguments.filter.is_match(&expected.file));
    ensure!(
        !expected_readings.is_empty(),
        "no row of expected.tsv matches --filter"
    );

    let (mut outcomes, mut durations) = (Vec::new(), Vec::new());
    for expected in expected_readings {
        let photo = image::open(arguments.directory.join(&expected.file))
            .with_context(|| format!("failed to decode {}", expected.file))?;
        let start = Instant::now();
        let reading = reader.read_label(Arc::new(photo)).await?;
        let duration = start.elapsed();
        let outcome = score_reading(reading.as_ref(), &expected);
        println!(
            "{}\t{outcome:?}\t{duration:.2?}\t{reading:?}",
            expected.file
        );
        outcomes.push(outcome);
        durations.push(duration);
    }
    print_summary(&outcomes, durations);
    Ok(())
}
