//! Configuration from flags and environment variables, validated at start.

use std::net::SocketAddr;

use axum::http::HeaderValue;

use crate::{
    ai::AiConfig, entitlements::stores::StoresConfig, installs::TokenConfig,
    throttle::ThrottleConfig,
};

#[derive(Clone, clap::Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of connections in this process's pool
    #[arg(long, env, default_value_t = 10, value_parser = clap::value_parser!(u32).range(1..))]
    pub database_pool_size: u32,
}

#[derive(Clone, clap::Parser)]
pub struct ServeConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Socket address to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Comma-separated origins that may call the API from a browser; CORS is off when empty
    #[arg(long, env, value_delimiter = ',')]
    pub cors_origins: Vec<HeaderValue>,

    #[command(flatten)]
    pub token: TokenConfig,

    #[command(flatten)]
    pub stores: StoresConfig,

    #[command(flatten)]
    pub throttle: ThrottleConfig,

    #[command(flatten)]
    pub ai: AiConfig,
}
