//! The Platenote API: food catalog, Full Access entitlement and AI features.

pub mod ai;
pub mod config;
pub mod database;
pub mod error;
pub mod extract;
pub mod foods;
mod health;
pub mod labels;
pub mod router;
pub mod serve;
pub mod state;
