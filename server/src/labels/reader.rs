use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use image::DynamicImage;
use tokio::sync::Semaphore;

use super::LabelReading;
use super::consensus::Consensus;
use super::table::parse_table;
use super::tesseract::recognize_lines;

const DEFAULT_TESSERACT_PATH: &str = "tesseract";
const DEFAULT_TIMEOUT_SECONDS: u64 = 20;
const DEFAULT_CONCURRENCY: u16 = 2;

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
        let _permit = self.permits.acquire().await.context("semaphore closed")?;
        let page = tokio::task::spawn_blocking(move || photo.to_luma8())
            .await
            .context("image task panicked")?;
        let mut consensus = Consensus::default();
        consensus.add_table(parse_table(
            &recognize_lines(&self.tesseract_path, &page).await?,
        ));
        Ok(consensus
            .get_certain_reading()
            .or_else(|| consensus.get_best_reading()))
    }
}
