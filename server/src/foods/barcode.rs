//! Barcode keys and lookup.

use sqlx::PgPool;

use super::food::{Food, FoodRow};

/// Pads a code of 8, 12, 13 or 14 digits to the 14-digit key. The check digit is not verified.
pub fn normalize_barcode(code: &str) -> Option<String> {
    matches!(code.len(), 8 | 12..=14)
        .then(|| pad_code(code))
        .flatten()
}

/// Returns the key for a code in an imported file, where leading zeros may be missing.
/// A code that is valid only as UPC-E gets the key of its UPC-A form.
pub(super) fn normalize_imported_barcode(code: &str) -> Option<String> {
    let key = pad_code(&code.replace([' ', '-'], ""))?;
    if key.starts_with("0000000000") {
        return None;
    }
    match expand_upc_e(&key) {
        Some(expanded_key) if !has_valid_check_digit(&key) => Some(expanded_key),
        _ => Some(key),
    }
}

fn pad_code(code: &str) -> Option<String> {
    let is_valid = code.len() <= 14 && code.bytes().all(|byte| byte.is_ascii_digit());
    is_valid.then(|| format!("{code:0>14}"))
}

fn has_valid_check_digit(key: &str) -> bool {
    let weighted_digits = key.bytes().zip([3, 1].into_iter().cycle());
    let sum: u32 = weighted_digits
        .map(|(digit, weight)| u32::from(digit - b'0') * weight)
        .sum();
    sum.is_multiple_of(10)
}

/// Returns the UPC-A key of `key` if its last eight digits are a valid UPC-E code.
fn expand_upc_e(key: &str) -> Option<String> {
    let code = key.strip_prefix("000000")?;
    let expanded_key = match &code[6..7] {
        _ if !code.starts_with(['0', '1']) => return None,
        digit @ ("0" | "1" | "2") => format!("00{}{digit}0000{}", &code[..3], &code[3..6]),
        "3" => format!("00{}00000{}", &code[..4], &code[4..6]),
        "4" => format!("00{}00000{}", &code[..5], &code[5..6]),
        digit => format!("00{}0000{digit}", &code[..6]),
    } + &code[7..];
    has_valid_check_digit(&expanded_key).then_some(expanded_key)
}

/// The inverse of `expand_upc_e`.
fn compress_upc_a(key: &str) -> Option<String> {
    let code = key.strip_prefix("00")?;
    [
        format!("{}{}{}", &code[..3], &code[8..11], &code[3..4]),
        format!("{}{}3", &code[..4], &code[9..11]),
        format!("{}{}4", &code[..5], &code[10..11]),
        format!("{}{}", &code[..6], &code[10..11]),
    ]
    .into_iter()
    .map(|digits| format!("000000{digits}{}", &code[11..]))
    .find(|compressed_key| expand_upc_e(compressed_key).as_deref() == Some(key))
}

/// Finds the food with `key` from `normalize_barcode`, or else with its UPC-E or UPC-A form.
/// Eight digits can be valid as both EAN-8 and UPC-E, so the catalog may hold either form.
pub async fn find_food_by_barcode(pool: &PgPool, key: &str) -> sqlx::Result<Option<Food>> {
    let row = sqlx::query_as!(
        FoodRow,
        r#"SELECT id, name, brand, barcode, unit AS "unit: _", kcal, protein_g, carbs_g, fat_g,
                  fiber_g, sugar_g, portions AS "portions: _", source::text AS "source!"
           FROM foods WHERE barcode IN ($1, $2) ORDER BY barcode <> $1 LIMIT 1"#,
        key,
        expand_upc_e(key).or_else(|| compress_upc_a(key)),
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(Food::from))
}

#[cfg(test)]
mod tests {
    use super::*;

    const UPC_E_AND_UPC_A_KEYS: [(&str, &str); 4] = [
        ("00000004963406", "00049000006346"),
        ("00000001234531", "00012300000451"),
        ("00000001234543", "00012340000053"),
        ("00000001234565", "00012345000065"),
    ];

    #[test]
    fn expands_every_upc_e_pattern() {
        for (upc_e, upc_a) in UPC_E_AND_UPC_A_KEYS {
            assert_eq!(expand_upc_e(upc_e).as_deref(), Some(upc_a));
        }
    }

    #[test]
    fn compresses_every_upc_a_pattern() {
        for (upc_e, upc_a) in UPC_E_AND_UPC_A_KEYS {
            assert_eq!(compress_upc_a(upc_a).as_deref(), Some(upc_e));
        }
    }

    #[test]
    fn restores_leading_zeros_that_a_spreadsheet_removed() {
        let key = normalize_imported_barcode("42563008123");

        assert_eq!(key.as_deref(), Some("00042563008123"));
    }

    #[test]
    fn rejects_scientific_notation() {
        assert_eq!(normalize_imported_barcode("7.31087E+12"), None);
    }
}
