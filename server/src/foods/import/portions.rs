//! Portion labels for packaged products, and the limits on every portion.

use std::{ops::RangeInclusive, sync::LazyLock};

use regex::Regex;

use super::nutrients::round_to_hundredths;
use crate::foods::food::Portion;

pub const AMOUNT_RANGE: RangeInclusive<f64> = 0.1..=5000.0;
pub const SERVING_LABEL: &str = "1 serving";
const MAX_PRODUCT_LABEL_LENGTH: usize = 30;

/// A count followed by a measure, up to the first annotation: `about 2 cookies (30 g)`.
static HOUSEHOLD_SERVING: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:about |approx\.? )?((?:\d )?\d/\d+|\d*\.?\d+) ?(\p{L}[\p{L} .'-]*)")
        .expect("the pattern is valid")
});

pub fn create_portion(label: impl Into<String>, amount: f64) -> Option<Portion> {
    AMOUNT_RANGE.contains(&amount).then(|| Portion {
        label: label.into(),
        amount: round_to_hundredths(amount),
    })
}

/// Writes the decimals of common fractions as fractions: 0.333 gives `1/3`.
pub fn format_count(count: f64) -> String {
    const FRACTIONS: [(u8, u8); 8] = [
        (1, 2),
        (1, 3),
        (2, 3),
        (1, 4),
        (3, 4),
        (1, 5),
        (1, 6),
        (1, 8),
    ];
    FRACTIONS
        .into_iter()
        .find(|&(numerator, denominator)| {
            (count - f64::from(numerator) / f64::from(denominator)).abs() < 0.008
        })
        .map_or_else(
            || round_to_hundredths(count).to_string(),
            |(numerator, denominator)| format!("{numerator}/{denominator}"),
        )
}

/// Returns the serving of a product, labelled with the package's household measure if it has one.
pub fn create_product_serving(household_text: &str, amount: f64) -> Option<Portion> {
    let label = parse_household_label(&household_text.trim().to_lowercase());
    create_portion(label.unwrap_or_else(|| SERVING_LABEL.into()), amount)
}

fn parse_household_label(text: &str) -> Option<String> {
    let (_, [count, measure]) = HOUSEHOLD_SERVING.captures(text)?.extract();
    let measure = measure.replace('.', "");
    let measure = measure.trim_end_matches([' ', '-']);
    // `onz`, `oza`, `grm` and `mlt` are the GS1 unit codes.
    let measure = match measure.split(' ').next()? {
        "g" | "gr" | "gm" | "grm" | "gram" | "grams" | "mg" | "ml" | "mlt" | "cl" | "x" => {
            return None;
        }
        "onz" => "oz",
        "oza" => "fl oz",
        _ => measure,
    };
    let count = match count.parse() {
        Ok(0.0) => return None,
        Ok(number) => format_count(number),
        Err(_) => count.to_owned(),
    };
    Some(format!("{count} {measure}")).filter(|label| label.len() <= MAX_PRODUCT_LABEL_LENGTH)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_label(household_text: &str) -> String {
        create_product_serving(household_text, 30.0).unwrap().label
    }

    #[test]
    fn removes_the_weight_from_a_label() {
        assert_eq!(get_label("About 2 COOKIES (30 g)"), "2 cookies");
    }

    #[test]
    fn writes_a_decimal_count_as_a_fraction() {
        assert_eq!(get_label("0.333 pizza"), "1/3 pizza");
    }

    #[test]
    fn translates_unit_codes() {
        assert_eq!(["1 ONZ", "8 OZA"].map(get_label), ["1 oz", "8 fl oz"]);
    }

    #[test]
    fn labels_a_bare_weight_as_one_serving() {
        assert_eq!(["30 GRM", "30g", ""].map(get_label), ["1 serving"; 3]);
    }
}
