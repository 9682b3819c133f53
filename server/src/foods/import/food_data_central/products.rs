//! Reads `branded_food.csv`, which lists every published version of each product.

use std::collections::{HashMap, hash_map::Entry};

use serde::Deserialize;

use super::download::Download;
use crate::foods::{
    barcode::normalize_imported_barcode,
    food::{BaseUnit, Portion},
    import::{portions::create_product_serving, report::SkipReason, sink::FoodSink},
};

#[derive(Deserialize)]
struct BrandedFoodRow {
    fdc_id: u32,
    brand_owner: String,
    #[serde(default)]
    brand_name: String,
    gtin_upc: String,
    serving_size: Option<f64>,
    serving_size_unit: String,
    household_serving_fulltext: String,
    /// An ISO 8601 date, or empty.
    #[serde(default)]
    available_date: String,
}

pub struct Product {
    pub barcode: String,
    pub brand: String,
    pub unit: BaseUnit,
    pub serving: Option<Portion>,
}

/// Returns the newest version of each barcode by `fdc_id`.
pub fn read_products(
    download: &mut Download,
    sink: &mut FoodSink,
) -> anyhow::Result<HashMap<u32, Box<Product>>> {
    let mut products = HashMap::new();
    let mut newest_versions: HashMap<u64, (u32, u32)> = HashMap::new();
    download.read_table("branded_food.csv", |row: BrandedFoodRow| {
        let fdc_id = row.fdc_id;
        let Some(barcode) = normalize_imported_barcode(&row.gtin_upc) else {
            sink.skip_row(SkipReason::InvalidBarcode, format_args!("fdc_id {fdc_id}"));
            return Ok(());
        };
        let date = row.available_date.replace('-', "").parse().unwrap_or(0);
        let version = (date, fdc_id);
        let older_id = match newest_versions.entry(barcode.parse()?) {
            Entry::Vacant(entry) => {
                entry.insert(version);
                None
            }
            Entry::Occupied(mut entry) if *entry.get() < version => Some(entry.insert(version).1),
            Entry::Occupied(_) => Some(fdc_id),
        };
        products.insert(fdc_id, Box::new(convert_row(row, barcode)));
        if let Some(older_id) = older_id {
            products.remove(&older_id);
            sink.skip_row(SkipReason::Duplicate, format_args!("fdc_id {older_id}"));
        }
        Ok(())
    })?;
    Ok(products)
}

fn convert_row(row: BrandedFoodRow, barcode: String) -> Product {
    // Other serving units, such as MG and IU, are data entry errors whose size is unusable.
    let serving_unit = match row.serving_size_unit.to_lowercase().as_str() {
        "g" | "gm" | "grm" => Some(BaseUnit::G),
        "ml" | "mlt" => Some(BaseUnit::Ml),
        _ => None,
    };
    Product {
        barcode,
        brand: if row.brand_name.trim().is_empty() {
            row.brand_owner
        } else {
            row.brand_name
        },
        unit: serving_unit.unwrap_or(BaseUnit::G),
        serving: serving_unit
            .and(row.serving_size)
            .and_then(|amount| create_product_serving(&row.household_serving_fulltext, amount)),
    }
}
