//! Reads the basis and the serving from the lines above the nutrient rows.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use super::Vote;
use super::line::{Line, parse_number};
use crate::foods::food::BaseUnit;
use crate::labels::ServingSize;

const SIZE: &str = r"(?<amount>\d+(?:[.,]\d+)?) ?(?<unit>ml|m[it1]|gm|g|9)\b";
const HOUSEHOLD_MEASURE: &str = r"(?<count>\d[\d/. ]*?) ?(?<noun>[a-z][a-z. ]*[a-z])\.?";
const SERVING: &str = r"(?:serving|serve|portion|porcion|porzione|porcao|portie|porcja|racion)";

fn compile_regex(pattern: &str) -> Regex {
    Regex::new(pattern).expect("valid regex")
}

/// In order of preference: `Per 1 cup (250 mL)`, `Serving size: 15 g (3 biscuits)`,
/// `pour 1 tasse (250 mL)`, `30 g serving`, and a size in parentheses on a line of its own.
static SERVING_PATTERNS: LazyLock<[Regex; 6]> = LazyLock::new(|| {
    [
        format!(r"(?:\bper|size):? ?(?:about )?{HOUSEHOLD_MEASURE} ?[({{] ?{SIZE}"),
        format!(r"{SERVING}(?: ?size)?\W{{0,4}}(?:approx|about|ca|of|de|di|van|von)?\W{{0,2}}{SIZE}(?: ?\((?:approx\.? ?)?{HOUSEHOLD_MEASURE}\))?"),
        format!(r"\b(?:pour|par) ?{HOUSEHOLD_MEASURE} ?[({{] ?{SIZE}"),
        format!(r"{SIZE} {SERVING}"),
        format!(r"[({{] ?{SIZE} ?[)}}]"),
        format!(r"^(?:per|pour) {SIZE}"),
    ]
    .map(|pattern| compile_regex(&pattern))
});
static HUNDRED: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(r"(?<prefix>\( ?|size:? |[\d.,])?[1il][0o]{2} ?(?<unit>ml|m[it1]|gm|gr|g|9|q)\b")
});
static SERVING_COLUMN: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(&format!(
        r"{SERVING}\b|\bper (?:[a-z]{{3,}}|\d+ ?(?:g|ml)\b|\d\S* [a-z]{{3,}})"
    ))
});
static PREPOSITION: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"\b(?:per|par|pour|por|pro|je) ?$"));
/// OCR reads `2/3` as `213`.
static MISREAD_FRACTION: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"\b([123])1([2348])$"));
static MISREAD_TABLESPOON: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"\bt[oh]sp\b"));
static SERVING_SIZE_CAPTION: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(&format!(r"{SERVING} ?size")));
static AMOUNT_PER_SERVING: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"amount ?(?:per|/) ?(?:serv|pack|portion)"));

/// The column of values per 100 g or 100 ml.
pub struct HundredColumn {
    pub unit: BaseUnit,
    pub index: usize,
    /// Whether the heading says `per 100 g` and not only `100 g`.
    pub has_preposition: bool,
}

pub struct Header {
    pub hundred_column: Option<HundredColumn>,
    pub has_amount_per_serving: bool,
    pub has_serving_size_caption: bool,
    pub serving_size: Option<Vote<ServingSize>>,
    pub serving_label: Option<Vote<String>>,
}

pub fn parse_header(lines: &[Line]) -> Header {
    let hundred_column = lines.iter().rev().find_map(find_hundred_column);
    let servings = || {
        SERVING_PATTERNS.iter().flat_map(|pattern| {
            lines
                .iter()
                .filter_map(|line| Some((line, pattern.captures(&line.text)?)))
        })
    };
    let has_match = |regex: &Regex| lines.iter().any(|line| regex.is_match(&line.text));
    Header {
        has_amount_per_serving: has_match(&AMOUNT_PER_SERVING),
        has_serving_size_caption: has_match(&SERVING_SIZE_CAPTION),
        serving_size: servings()
            .filter_map(|(line, parts)| read_serving_size(line, &parts))
            .find(|size| hundred_column.is_none() || size.value.amount != 100.0),
        serving_label: servings().find_map(|(line, parts)| read_serving_label(line, &parts)),
        hundred_column,
    }
}

fn find_hundred_column(line: &Line) -> Option<HundredColumn> {
    // A prefix marks a serving that weighs 100 g, or the end of a longer number.
    let parts = HUNDRED
        .captures_iter(&line.text)
        .find(|parts| parts.name("prefix").is_none())?;
    let preceding_text = &line.text[..parts.get_match().start()];
    let follows_serving_column =
        SERVING_COLUMN.is_match(preceding_text) && !SERVING_SIZE_CAPTION.is_match(preceding_text);
    Some(HundredColumn {
        unit: parse_base_unit(&parts["unit"]),
        index: follows_serving_column.into(),
        has_preposition: PREPOSITION.is_match(preceding_text),
    })
}

fn parse_base_unit(text: &str) -> BaseUnit {
    if text.starts_with('m') {
        BaseUnit::Ml
    } else {
        BaseUnit::G
    }
}

fn read_serving_size(line: &Line, parts: &Captures) -> Option<Vote<ServingSize>> {
    let amount = parts.name("amount")?;
    Some(Vote {
        value: ServingSize {
            amount: parse_number(amount.as_str()).filter(|amount| *amount > 0.0)?,
            unit: parse_base_unit(&parts["unit"]),
        },
        weight: line.get_confidence(amount.range()),
    })
}

fn read_serving_label(line: &Line, parts: &Captures) -> Option<Vote<String>> {
    let (count, noun) = (parts.name("count")?, parts.name("noun")?);
    let count_text = MISREAD_FRACTION.replace(count.as_str().trim(), "$1/$2");
    let noun_text = MISREAD_TABLESPOON.replace(noun.as_str(), "tbsp");
    Some(Vote {
        value: format!("{count_text} {noun_text}"),
        weight: line.get_confidence(count.start()..noun.end()),
    })
}
