//! Runs the Tesseract command-line program.

use std::io::ErrorKind;
use std::path::Path;
use std::process::Stdio;

use anyhow::{Context, anyhow};
use image::GrayImage;
use itertools::Itertools;
use serde::Deserialize;
use tokio::io::AsyncWriteExt;
use tokio::process::Command;

use super::LabelError;

pub struct Word {
    pub text: String,
    /// Tesseract's confidence, from 0 to 1.
    pub confidence: f64,
}

#[derive(Deserialize)]
struct TsvRecord {
    block_num: u32,
    par_num: u32,
    line_num: u32,
    conf: f64,
    text: String,
}

/// Returns the lines of text in `page`, from top to bottom.
pub async fn recognize_lines(
    tesseract_path: &Path,
    page: &GrayImage,
) -> Result<Vec<Vec<Word>>, LabelError> {
    let mut child = Command::new(tesseract_path)
        .args(["stdin", "stdout", "-l", "eng", "--psm", "6", "--dpi", "300"])
        .args(["-c", "tessedit_do_invert=0", "tsv"])
        .env("OMP_THREAD_LIMIT", "1")
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::null())
        .kill_on_drop(true)
        .spawn()
        .map_err(|error| match error.kind() {
            ErrorKind::NotFound => LabelError::TesseractMissing,
            _ => anyhow!(error).context("failed to spawn Tesseract").into(),
        })?;

    // Tesseract treats input that is no image as a list of file paths, so it only ever gets a
    // PGM that is encoded here. It reads all of stdin before it writes to stdout.
    let mut stdin = child.stdin.take().context("Tesseract has no stdin pipe")?;
    let header = format!("P5\n{} {}\n255\n", page.width(), page.height());
    for bytes in [header.as_bytes(), page.as_raw()] {
        stdin
            .write_all(bytes)
            .await
            .context("failed to write to Tesseract's stdin")?;
    }
    drop(stdin);

    let output = child
        .wait_with_output()
        .await
        .context("failed to read Tesseract's stdout")?;
    if !output.status.success() {
        return Err(anyhow!("Tesseract ended with {}", output.status).into());
    }
    // The csv error is discarded because it can quote recognized text.
    parse_tsv(&output.stdout).map_err(|_| anyhow!("Tesseract's output is not valid TSV").into())
}

fn parse_tsv(tsv: &[u8]) -> csv::Result<Vec<Vec<Word>>> {
    let records: Vec<TsvRecord> = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .from_reader(tsv)
        .deserialize()
        .try_collect()?;
    let lines = records
        .into_iter()
        .filter(|record| !record.text.trim().is_empty())
        .chunk_by(|record| (record.block_num, record.par_num, record.line_num));
    let create_word = |record: TsvRecord| Word {
        text: record.text,
        confidence: record.conf / 100.0,
    };
    Ok(lines
        .into_iter()
        .map(|(_, records)| records.map(create_word).collect())
        .collect())
}
