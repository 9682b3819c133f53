//! Resolves a meal description through the catalog, with no model.

mod amount;
mod matching;
mod phrases;
mod portions;
mod resolver;
mod tokens;
mod units;
mod vocabulary;
mod words;

pub use resolver::{Mention, resolve_description, resolve_weighed_food};
