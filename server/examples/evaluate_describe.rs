//! Measures Describe with no model: accuracy against expected kcal, and latency.

use std::{
    fs,
    path::PathBuf,
    time::{Duration, Instant},
};

use anyhow::{Context, ensure};
use clap::Parser;
use platenote_server::ai::{Mention, resolve_description};
use serde::Deserialize;
use sqlx::PgPool;

const KCAL_TOLERANCE_RATIO: f64 = 0.2;
const TIMED_RUN_COUNT: usize = 5;

#[derive(Parser)]
struct Arguments {
    /// Database that holds the imported catalog; it is only read
    #[arg(long, env, hide_env_values = true)]
    database_url: String,

    /// Print the items of every description, not only of the misses
    #[arg(long)]
    verbose: bool,

    /// JSON Lines file of `{"text", "expected_kcal"}`
    file: PathBuf,
}

#[derive(Deserialize)]
struct Sample {
    text: String,
    expected_kcal: f64,
}

fn print_mentions(mentions: &[Mention]) {
    for mention in mentions {
        for item in &mention.items {
            let kcal = item.nutrients.kcal;
            println!(
                "    {} x {}: {} = {kcal:.0}",
                item.qty, item.unit, item.name
            );
        }
        for text in &mention.unmatched_text {
            println!("    unmatched: {text:?}");
        }
    }
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let pool = PgPool::connect(&arguments.database_url).await?;
    let samples: Vec<Sample> = serde_json::Deserializer::from_slice(&fs::read(&arguments.file)?)
        .into_iter()
        .collect::<Result<_, _>>()
        .context("file is not JSON Lines with text and expected_kcal")?;
    ensure!(!samples.is_empty(), "file has no samples");

    let mut hit_count = 0;
    for Sample {
        text,
        expected_kcal,
    } in &samples
    {
        let mentions = resolve_description(&pool, text).await?;
        let items = mentions.iter().flat_map(|mention| &mention.items);
        let kcal: f64 = items.map(|item| item.nutrients.kcal).sum();
        let is_hit = (kcal - expected_kcal).abs() <= KCAL_TOLERANCE_RATIO * expected_kcal;
        hit_count += usize::from(is_hit);
        if arguments.verbose || !is_hit {
            let verdict = if is_hit { "hit" } else { "MISS" };
            println!("{verdict} {text:?}: expected {expected_kcal}, got {kcal:.0}");
            print_mentions(&mentions);
        }
    }

    let mut durations: Vec<Duration> = Vec::new();
    for sample in samples.iter().cycle().take(samples.len() * TIMED_RUN_COUNT) {
        let start = Instant::now();
        resolve_description(&pool, &sample.text).await?;
        durations.push(start.elapsed());
    }
    durations.sort();
    let get_percentile = |percent: usize| durations[(durations.len() * percent).div_ceil(100) - 1];
    println!(
        "{hit_count} of {} within 20% of the expected kcal; p50 {:.1?}, p95 {:.1?}, max {:.1?}",
        samples.len(),
        get_percentile(50),
        get_percentile(95),
        get_percentile(100),
    );
    Ok(())
}
