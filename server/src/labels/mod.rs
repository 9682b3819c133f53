//! Reads a nutrition table from a photo.

mod consensus;
mod layout;
mod reader;
mod reading;
mod table;
mod tesseract;

pub use reader::{LabelConfig, LabelError, LabelReader};
pub use reading::{Basis, LabelReading, ServingSize};
