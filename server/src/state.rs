use std::sync::Arc;

use axum::extract::FromRef;
use sqlx::PgPool;

use crate::{
    ai::AiServices, config::ServeConfig, entitlements::stores::Stores, installs::TokenKeys,
};

/// Dependencies shared by all handlers. A handler extracts only the fields that it uses.
#[derive(Clone, FromRef)]
pub struct AppState {
    pub pool: PgPool,
    pub token_keys: Arc<TokenKeys>,
    pub stores: Arc<Stores>,
    pub ai: Arc<AiServices>,
}

impl AppState {
    pub fn new(config: &ServeConfig, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            token_keys: Arc::new(TokenKeys::new(&config.token)?),
            stores: Arc::new(Stores::new(&config.stores)?),
            ai: Arc::new(AiServices::new(&config.ai)?),
        })
    }
}
