//! The Platenote API: food catalog, Full Access entitlement and AI features.

pub mod ai;
pub mod cleanup;
pub mod config;
pub mod database;
pub mod entitlements;
pub mod error;
pub mod extract;
pub mod foods;
mod health;
pub mod installs;
pub mod labels;
pub mod nutrients;
pub mod quota;
pub mod router;
pub mod serve;
pub mod state;
mod text;
mod throttle;
