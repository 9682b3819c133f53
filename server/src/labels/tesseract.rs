//! Runs the Tesseract command-line program.

use std::io::{Cursor, ErrorKind};
use std::path::Path;
use std::process::Stdio;

use anyhow::{Context, anyhow};
use image::GrayImage;
use tiff::encoder::{TiffEncoder, colortype::Gray8};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::process::{Child, ChildStdout, Command};

use super::LabelError;

/// Values of the `level` column in Tesseract's TSV output.
const PAGE_LEVEL: &str = "1";
const WORD_LEVEL: &str = "5";

pub struct Word {
    pub text: String,
    /// Tesseract's confidence, from 0 to 1.
    pub confidence: f64,
}

/// A TIFF with one page per cell. Tesseract treats input that is no image as a list of file
/// paths, so it only ever gets this type.
pub struct EncodedLines {
    tiff: Vec<u8>,
    cell_counts: Vec<usize>,
}

impl EncodedLines {
    pub fn new(lines: &[Vec<GrayImage>]) -> anyhow::Result<Self> {
        let mut tiff = Cursor::new(Vec::new());
        let mut encoder = TiffEncoder::new(&mut tiff)?;
        for cell in lines.iter().flatten() {
            encoder.write_image::<Gray8>(cell.width(), cell.height(), cell)?;
        }
        Ok(Self {
            tiff: tiff.into_inner(),
            cell_counts: lines.iter().map(Vec::len).collect(),
        })
    }
}

/// One run of Tesseract, which reports each line as soon as it is recognized. Dropping it kills
/// the process, so the lines that a caller does not read cost nothing.
pub struct TesseractProcess {
    child: Child,
    output: Lines<BufReader<ChildStdout>>,
    /// The number of pages in each line that has not been read yet.
    cell_counts: std::vec::IntoIter<usize>,
}

impl TesseractProcess {
    /// Tesseract loads its model and then waits for `write_input`.
    pub fn spawn(executable: &Path) -> Result<Self, LabelError> {
        let mut child = Command::new(executable)
            .args(["stdin", "stdout", "-l", "eng", "--psm", "7", "--dpi", "300"])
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
        let stdout = child.stdout.take().context("Tesseract has no stdout")?;
        Ok(Self {
            child,
            output: BufReader::new(stdout).lines(),
            cell_counts: Default::default(),
        })
    }

    pub async fn write_input(&mut self, lines: EncodedLines) -> anyhow::Result<()> {
        self.cell_counts = lines.cell_counts.into_iter();
        let mut stdin = self.child.stdin.take().context("stdin is already closed")?;
        stdin
            .write_all(&lines.tiff)
            .await
            .context("failed to write to Tesseract; check that its eng language data is installed")
    }

    /// Returns the words of the next line, or `None` after the last line.
    pub async fn read_line(&mut self) -> anyhow::Result<Option<Vec<Word>>> {
        let Some(cell_count) = self.cell_counts.next() else {
            return Ok(None);
        };
        let mut words = Vec::new();
        for _ in 0..cell_count {
            words.extend(self.read_page().await?);
        }
        Ok(Some(words))
    }

    /// Reads up to the record that starts the next page, or to the end of the output.
    async fn read_page(&mut self) -> anyhow::Result<Vec<Word>> {
        let mut words = Vec::new();
        while let Some(record) = self.output.next_line().await? {
            match record.split('\t').collect::<Vec<_>>()[..] {
                [PAGE_LEVEL, page_number, ..] if page_number != "1" => return Ok(words),
                [WORD_LEVEL, .., confidence, text] => words.push(Word {
                    text: text.into(),
                    confidence: confidence.parse::<f64>().context("invalid TSV conf")? / 100.0,
                }),
                _ => {}
            }
        }
        let status = self.child.wait().await?;
        anyhow::ensure!(status.success(), "Tesseract ended with {status}");
        Ok(words)
    }
}
