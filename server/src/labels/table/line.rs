//! Normalizes a recognized line and splits it into names with their quantities.

use std::ops::Range;
use std::sync::LazyLock;

use regex::Regex;

use crate::labels::tesseract::Word;

/// A quantity in which OCR read 0 or 1 as a letter, such as `Og` or `l.5g`.
static MISREAD_QUANTITY: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^([<(]?)([0-9oil]+(?:[.,][0-9oil]+)?)(g|ml|kcal|kj)?([,.)]?)$")
        .expect("valid regex")
});
/// A name joined to such a quantity, as in `SugarsOg`.
static JOINED_QUANTITY: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"([a-z]{2}[stner])([oil]g)\b").expect("valid regex"));
/// `(g)` after a name, which OCR often reads as a digit.
static MISREAD_GRAM: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[({\[][90q][)}\]]").expect("valid regex"));
static TOKEN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)
        (?<number>\d+(?:[.,]\d+)?) \ ? (?<unit>%|(?:kcal|keal|keel|kal|hal|cal|kj|ki|mg|mcg|ug|ml|gm|g[rtf]?|q)\b)?
        | (?<zero>\b(?:traces?|nil)\b)
        | [a-z]+",
    )
    .expect("valid regex")
});

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Unit {
    Gram,
    Kcal,
    Kilojoule,
    Percent,
    Other,
}

impl Unit {
    pub fn parse(text: &str) -> Self {
        match text {
            // A dagger that marks a footnote reads as `t` or `f`.
            "g" | "gm" | "gr" | "q" | "gt" | "gf" => Self::Gram,
            "kcal" | "keal" | "keel" | "kal" | "hal" | "cal" => Self::Kcal,
            "kj" | "ki" => Self::Kilojoule,
            "%" => Self::Percent,
            _ => Self::Other,
        }
    }
}

#[derive(Clone)]
pub struct Quantity {
    pub digits: String,
    pub unit: Option<Unit>,
    pub confidence: f64,
}

/// A run of words and the quantities that follow it.
#[derive(Default)]
pub struct Row {
    pub name: Vec<String>,
    pub quantities: Vec<Quantity>,
}

/// A line in lower-case ASCII, with one space between words.
pub struct Line {
    pub text: String,
    word_confidences: Vec<(Range<usize>, f64)>,
}

impl Line {
    pub fn new(words: &[Word]) -> Self {
        let mut text = String::new();
        let mut word_confidences = Vec::new();
        for (index, word) in words.iter().enumerate() {
            let precedes_gram = words.get(index + 1).is_some_and(|next| next.text == "g");
            let start = text.len();
            text += &normalize_word(&word.text, precedes_gram);
            word_confidences.push((start..text.len(), word.confidence));
            text.push(' ');
        }
        Self {
            text,
            word_confidences,
        }
    }

    /// Returns the lowest confidence among the words that overlap `range` of `text`.
    pub fn get_confidence(&self, range: Range<usize>) -> f64 {
        self.word_confidences
            .iter()
            .filter(|(word, _)| word.start < range.end && range.start < word.end)
            .map(|(_, confidence)| *confidence)
            .fold(1.0, f64::min)
    }

    /// Returns several rows for a linear label or for text printed beside the table.
    pub fn split_rows(&self) -> Vec<Row> {
        let mut rows = Vec::new();
        let mut row = Row::default();
        for token in TOKEN.captures_iter(&self.text) {
            if let Some(number) = token.name("number") {
                row.quantities.push(Quantity {
                    digits: number.as_str().into(),
                    unit: token.name("unit").map(|unit| Unit::parse(unit.as_str())),
                    confidence: self.get_confidence(number.range()),
                });
            } else if let Some(zero) = token.name("zero") {
                row.quantities.push(Quantity {
                    digits: "0".into(),
                    unit: Some(Unit::Gram),
                    confidence: self.get_confidence(zero.range()),
                });
            } else {
                if !row.quantities.is_empty() {
                    rows.push(std::mem::take(&mut row));
                }
                row.name.push(token[0].into());
            }
        }
        rows.push(row);
        rows
    }
}

fn normalize_word(text: &str, precedes_gram: bool) -> String {
    let word = deunicode::deunicode(text).to_lowercase();
    let word = MISREAD_GRAM.replace(&word, "(g)").into_owned();
    if let Some(parts) = JOINED_QUANTITY.captures(&word) {
        return format!(
            "{} {}",
            &word[..parts.get_match().end() - 2],
            normalize_word(&parts[2], false)
        );
    }
    let Some(parts) = MISREAD_QUANTITY.captures(&word) else {
        return word;
    };
    let unit = parts.get(3).map_or("", |unit| unit.as_str());
    let has_digit = word.contains(|character: char| character.is_ascii_digit());
    if unit.is_empty() && !has_digit && !precedes_gram {
        return word;
    }
    let digits = parts[2].replace('o', "0").replace(['i', 'l'], "1");
    format!("{}{digits}{unit}{}", &parts[1], &parts[4])
}

/// Parses `12`, `1.5`, `1,5` and `1,046`. A leading zero, as in `04`, implies a lost separator.
pub fn parse_number(digits: &str) -> Option<f64> {
    let decimal = match digits.split_once(['.', ',']) {
        Some((whole, fraction)) if fraction.len() == 3 && whole != "0" => {
            format!("{whole}{fraction}")
        }
        Some((whole, fraction)) => format!("{whole}.{fraction}"),
        None => match digits.strip_prefix('0') {
            Some(fraction) => format!("0.{fraction}"),
            None => digits.into(),
        },
    };
    decimal.parse().ok()
}
