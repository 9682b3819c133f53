use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use image::DynamicImage;
use image::metadata::Orientation;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tokio::task::spawn_blocking;

use super::LabelReading;
use super::consensus::Consensus;
use super::layout::{PassSettings, convert_to_grayscale, extract_lines};
use super::table::{Table, TableParser};
use super::tesseract::{EncodedLines, TesseractProcess};

const DEFAULT_TESSERACT_PATH: &str = "tesseract";
const DEFAULT_TIMEOUT_SECONDS: u64 = 20;
const DEFAULT_CONCURRENCY: u16 = 2;

/// The passes differ so that they make different errors. Most photos need only the first.
const PASSES: [PassSettings; 3] = [
    PassSettings {
        long_side: 1100,
        ink_threshold: 105,
        pitch: 0.72,
    },
    PassSettings {
        long_side: 1700,
        ink_threshold: 115,
        pitch: 0.8,
    },
    PassSettings {
        long_side: 1400,
        ink_threshold: 85,
        pitch: 0.66,
    },
];

/// A phone held flat above a package cannot tell which way is up.
const ORIENTATIONS: [Orientation; 4] = [
    Orientation::NoTransforms,
    Orientation::Rotate90,
    Orientation::Rotate270,
    Orientation::Rotate180,
];

#[derive(Clone, clap::Args)]
pub struct LabelConfig {
    /// Tesseract executable; a name without a directory is looked up in PATH
    #[arg(long, env, default_value = DEFAULT_TESSERACT_PATH)]
    pub tesseract_path: PathBuf,

    /// Timeout for reading one label with Tesseract, including time in the queue
    #[arg(long, env, default_value_t = DEFAULT_TIMEOUT_SECONDS, value_parser = clap::value_parser!(u64).range(1..))]
    pub label_timeout_seconds: u64,

    /// Maximum number of labels read at once; each uses one CPU core
    #[arg(long, env, default_value_t = DEFAULT_CONCURRENCY, value_parser = clap::value_parser!(u16).range(1..))]
    pub label_concurrency: u16,
}

impl Default for LabelConfig {
    fn default() -> Self {
        Self {
            tesseract_path: DEFAULT_TESSERACT_PATH.into(),
            label_timeout_seconds: DEFAULT_TIMEOUT_SECONDS,
            label_concurrency: DEFAULT_CONCURRENCY,
        }
    }
}

/// No variant holds recognized text, so all are safe to log.
#[derive(Debug, thiserror::Error)]
pub enum LabelError {
    #[error("the Tesseract executable was not found; install it or set TESSERACT_PATH")]
    TesseractMissing,
    #[error("reading the label exceeded LABEL_TIMEOUT_SECONDS")]
    Timeout,
    #[error(transparent)]
    Failed(#[from] anyhow::Error),
}

/// A blocking task cannot be cancelled, so it shares the permit until it ends.
struct Job {
    photo: DynamicImage,
    _permit: OwnedSemaphorePermit,
}

#[derive(Clone)]
pub struct LabelReader {
    tesseract_path: PathBuf,
    timeout: Duration,
    permits: Arc<Semaphore>,
}

impl LabelReader {
    pub fn new(config: &LabelConfig) -> Self {
        Self {
            tesseract_path: config.tesseract_path.clone(),
            timeout: Duration::from_secs(config.label_timeout_seconds),
            permits: Arc::new(Semaphore::new(config.label_concurrency.into())),
        }
    }

    /// Returns the table in `photo`, or `None` when no reading passes the acceptance checks.
    /// Dropping the future kills the Tesseract process.
    pub async fn read_label(
        &self,
        photo: Arc<DynamicImage>,
    ) -> Result<Option<LabelReading>, LabelError> {
        tokio::time::timeout(self.timeout, self.run_passes(photo))
            .await
            .map_err(|_| LabelError::Timeout)?
    }

    async fn run_passes(
        &self,
        photo: Arc<DynamicImage>,
    ) -> Result<Option<LabelReading>, LabelError> {
        let permit = Arc::clone(&self.permits)
            .acquire_owned()
            .await
            .context("semaphore closed")?;
        let job = spawn_blocking(move || {
            Arc::new(Job {
                photo: convert_to_grayscale(&photo),
                _permit: permit,
            })
        })
        .await
        .context("convert_to_grayscale panicked")?;
        let Some((orientation, first_table)) = self.find_orientation(&job).await? else {
            return Ok(None);
        };
        let mut consensus = Consensus::default();
        consensus.add_table(first_table);
        for settings in &PASSES[1..] {
            if let Some(reading) = consensus.get_certain_reading() {
                return Ok(Some(reading));
            }
            consensus.add_table(
                self.run_pass(&job, orientation, *settings)
                    .await?
                    .into_table(),
            );
        }
        Ok(consensus.get_best_reading())
    }

    /// Runs the first pass in each orientation until the text is upright. Returns `None` when
    /// no orientation shows the name of a nutrient.
    async fn find_orientation(
        &self,
        job: &Arc<Job>,
    ) -> Result<Option<(Orientation, Table)>, LabelError> {
        for orientation in ORIENTATIONS {
            let parser = self.run_pass(job, orientation, PASSES[0]).await?;
            if parser.has_upright_text() {
                let table = parser.into_table();
                return Ok((!table.amounts.is_empty()).then_some((orientation, table)));
            }
        }
        Ok(None)
    }

    async fn run_pass(
        &self,
        job: &Arc<Job>,
        orientation: Orientation,
        settings: PassSettings,
    ) -> Result<TableParser, LabelError> {
        // Spawned first, so that Tesseract loads its model during the image work.
        let mut tesseract = TesseractProcess::spawn(&self.tesseract_path)?;
        let job = Arc::clone(job);
        let encode_lines = move || {
            let lines = extract_lines(&job.photo, orientation, settings);
            (!lines.is_empty())
                .then(|| EncodedLines::new(&lines))
                .transpose()
        };
        let Some(lines) = spawn_blocking(encode_lines)
            .await
            .context("extract_lines panicked")??
        else {
            return Ok(TableParser::default());
        };
        tesseract.write_input(lines).await?;
        let mut parser = TableParser::default();
        while !parser.is_complete()
            && let Some(words) = tesseract.read_line().await?
        {
            parser.add_line(&words);
        }
        Ok(parser)
    }
}
