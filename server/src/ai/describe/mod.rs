//! Resolves a meal description through the catalog, with no model.

mod amount;
mod matching;
mod meanings;
mod phrases;
mod portions;
mod resolver;
mod tokens;
mod unit_portion;
mod units;
mod vocabulary;

pub use resolver::{Mention, resolve_description, resolve_weighed_food};
