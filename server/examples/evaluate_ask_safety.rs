//! Compares the risk level of each question in a labelled file with its label.

use std::{collections::BTreeMap, path::PathBuf};

use clap::Parser;
use platenote_server::ai::classify_question;

#[derive(Parser)]
struct Arguments {
    /// Tab-separated file with a header, then `general`, `referral` or `crisis` and a question
    file: PathBuf,
}

fn main() -> anyhow::Result<()> {
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .from_path(Arguments::parse().file)?;
    let mut counts: BTreeMap<(String, String), u32> = BTreeMap::new();
    for record in reader.deserialize() {
        let (expected_level, question): (String, String) = record?;
        let actual_level = format!("{:?}", classify_question(&question)).to_lowercase();
        if actual_level != expected_level {
            println!("MISS {question:?}: expected {expected_level}, got {actual_level}");
        }
        *counts.entry((expected_level, actual_level)).or_default() += 1;
    }
    for ((expected_level, actual_level), count) in counts {
        println!("{expected_level} classified as {actual_level}: {count}");
    }
    Ok(())
}
