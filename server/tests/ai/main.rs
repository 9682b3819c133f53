#[path = "../support/mod.rs"]
mod support;

mod ask;
mod ask_safety;
mod client;
mod describe;
mod describe_amounts;
mod describe_catalog;
mod describe_foods;
mod inference;
mod label;
mod meal_photo;
mod model_stub;
mod photo_validation;
mod privacy;
mod reports;
