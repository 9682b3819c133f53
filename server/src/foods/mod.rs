//! The food catalog: import, search and barcode lookup.

pub mod barcode;
pub mod food;
pub mod import;
mod routes;
pub mod search;
pub mod terms;

pub use routes::create_router;
