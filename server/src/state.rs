use std::sync::Arc;

use axum::extract::FromRef;
use sqlx::PgPool;

use crate::{ai::AiServices, config::ServeConfig};

/// Dependencies shared by all handlers. A handler extracts only the fields that it uses.
#[derive(Clone, FromRef)]
pub struct AppState {
    pub pool: PgPool,
    pub ai: Arc<AiServices>,
}

impl AppState {
    pub fn new(config: &ServeConfig, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            ai: Arc::new(AiServices::new(&config.ai)?),
        })
    }
}
