//! AI Scan, Ask and answer reports.

mod ask;
mod config;
mod describe;
mod inference;
mod item;
mod reply_schema;
mod reports;
mod scan;

use utoipa_axum::router::OpenApiRouter;

pub use ask::{RiskLevel, classify_question};
pub use config::AiConfig;
pub use describe::{Mention, resolve_description};

use crate::{
    error::{ApiError, ApiResult},
    labels::LabelReader,
    state::AppState,
};
use inference::InferenceClient;
use reports::ReportMailer;
pub use reports::create_router as create_report_router;
use scan::PhotoProcessor;

pub struct AiServices {
    inference_client: Option<InferenceClient>,
    label_reader: LabelReader,
    photo_processor: PhotoProcessor,
    report_mailer: Option<ReportMailer>,
}

impl AiServices {
    pub fn new(config: &AiConfig) -> anyhow::Result<Self> {
        Ok(Self {
            inference_client: InferenceClient::from_config(&config.inference)?,
            label_reader: LabelReader::new(&config.labels),
            photo_processor: PhotoProcessor::new(),
            report_mailer: ReportMailer::from_config(&config.reports)?,
        })
    }

    fn require_inference_client(&self) -> ApiResult<&InferenceClient> {
        self.inference_client
            .as_ref()
            .ok_or(ApiError::ModelNotConfigured)
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(scan::create_router())
        .merge(ask::create_router())
}
