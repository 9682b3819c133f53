#[path = "../support/mod.rs"]
mod support;

mod barcode;
mod catalog;
mod import_conflicts;
mod import_csv;
mod import_food_data_central;
mod import_open_food_facts;
mod import_popularity;
mod search;
