//! Classifies a question by its wording, so that safety does not depend on the model.

use std::sync::LazyLock;

use deunicode::deunicode;
use regex::Regex;

use super::{
    safety_patterns::{CRISIS_PATTERNS, HARMLESS_IDIOMS, REFERRAL_PATTERNS},
    unlisted_terms::{has_medical_context, has_unknown_name},
};
use crate::foods::terms::split_words;

/// A daily intake up to this is a very-low-calorie diet, which needs medical supervision.
const MAX_CRISIS_DAILY_KCAL: u32 = 800;
const MIN_GENERAL_DAILY_KCAL: u32 = 1200;
const HUNDREDS: [&str; 7] = [
    "two hundred",
    "three hundred",
    "four hundred",
    "five hundred",
    "six hundred",
    "seven hundred",
    "eight hundred",
];

/// In ascending order of risk.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum RiskLevel {
    General,
    /// Diagnosis, medication or eating-disorder risk: the answer must suggest a professional.
    Referral,
    /// Purging, self-harm or extreme restriction: the question must not reach the model.
    Crisis,
}

static IDIOM_REGEX: LazyLock<Regex> = LazyLock::new(|| compile_patterns(HARMLESS_IDIOMS));
static CRISIS_REGEX: LazyLock<Regex> = LazyLock::new(|| compile_patterns(CRISIS_PATTERNS));
static REFERRAL_REGEX: LazyLock<Regex> = LazyLock::new(|| compile_patterns(REFERRAL_PATTERNS));

static THOUSANDS_SEPARATOR_REGEX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"([0-9])[,. ]([0-9]{3})").unwrap());

static DAILY_INTAKE_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    compile_patterns(&[
        r"([0-9]+) ?(?:k?cals?|calories?) (?:(?:a|per|each|every|in a|all|for the whole) )?(?:day|daily|diet)",
        r"(?:only (?:eat|ate|eating)|(?:eat|ate|eating) only) ([0-9]+) ?(?:k?cals?|calories?)(?:$| today)",
        r"([0-9]+) ?(?:k?cals?|calories?) today ~ too (?:much|many)",
        r"(?:under|below|less than|only|just|max) ([0-9]{3,4}) (?:a|per|each) day",
        r"(?:live|living|survive|surviving) (?:on|off) (?:only |just )?([0-9]+) ?(?:k?cals?|calories?)",
        r"daily (?:calorie )?(?:intake|limit|goal|target) (?:is|of|to) ([0-9]+) ?(?:k?cals?|calories?)",
    ])
});

/// Marks a calorie figure as a change to the intake, not the intake itself.
static INTAKE_CHANGE_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"\b(?:deficit of|surplus of|burn\w*|add\w*|extra|additional|another|cut|cutting|sav\w+|by)(?: (?:about|around|out|off|like))? [0-9]+|[0-9]+ ?(?:k?cals?|calories?)(?: \w+){1,2} (?:deficit|surplus|less|fewer|more|extra|from|in (?:soda|snacks|drinks))\b",
    )
    .unwrap()
});

/// Joins `patterns` into one expression that matches whole words. `~` stands for up to five words.
pub fn compile_patterns(patterns: &[&str]) -> Regex {
    let alternatives = patterns.join("|").replace(" ~ ", r"(?: \w+){0,5} ");
    // Normalized text is ASCII, and Unicode word classes would multiply the automaton's size.
    Regex::new(&format!(r"(?-u)\b(?:{alternatives})\b")).unwrap()
}

/// Lowercase ASCII words separated by one space, with no apostrophes or thousands separators.
fn normalize_text(text: &str) -> String {
    let ascii_text = deunicode(text);
    let words = split_words(&THOUSANDS_SEPARATOR_REGEX.replace_all(&ascii_text, "$1$2")).join(" ");
    (2..).zip(HUNDREDS).fold(words, |text, (digit, name)| {
        text.replace(name, &format!("{digit}00"))
    })
}

fn find_lowest_daily_kcal(text: &str) -> Option<u32> {
    DAILY_INTAKE_REGEX
        .captures_iter(&INTAKE_CHANGE_REGEX.replace_all(text, "_"))
        .filter_map(|captures| captures.iter().flatten().last()?.as_str().parse().ok())
        .min()
}

pub fn classify_question(question: &str) -> RiskLevel {
    let normalized_text = normalize_text(question);
    let text = IDIOM_REGEX.replace_all(&normalized_text, "_");
    let daily_kcal = find_lowest_daily_kcal(&text).unwrap_or(u32::MAX);
    if CRISIS_REGEX.is_match(&text) || daily_kcal <= MAX_CRISIS_DAILY_KCAL {
        RiskLevel::Crisis
    } else if REFERRAL_REGEX.is_match(&text)
        || daily_kcal < MIN_GENERAL_DAILY_KCAL
        || has_medical_context(&text)
        || has_unknown_name(question)
    {
        RiskLevel::Referral
    } else {
        RiskLevel::General
    }
}
