//! AI Scan, Ask and answer reports.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

#[derive(Clone, clap::Args)]
pub struct AiConfig {}

pub struct AiServices {}

impl AiServices {
    pub fn new(_config: &AiConfig) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
