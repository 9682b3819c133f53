//! Detects a medicine or a condition by the wording around it, since no list can name them all.

use std::sync::LazyLock;

use regex::Regex;

use super::safety::compile_patterns;

/// Each captures the word at which a question names a medicine or a condition, if it has one.
static CONTEXT_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    let contexts = [
        "(?:im|i am|ive been|i was|hes|shes|while|put(?: me| him| her)?) (?:now |still |currently )?on",
        "(?:i|he|she) (?:takes?|took|started(?: taking| on)?)",
        "(?:im|i am|been|stop|stopped|while|when) taking",
        "(?:coming|came|come|weaning|tapering) off",
        "(?:someone|somebody|people|person|kids?|child|adults?|patients?|living) (?:with|who has|who have)",
        "(?:mum|mom|dad|mother|father|son|daughter|wife|husband|partner|child|kid) has",
        "recovering from",
    ];
    let determiners = "(?:(?:a|an|the|my|some|new) )*";
    compile_patterns(&[&format!(r"(?:{}) {determiners}(\w+)", contexts.join("|"))])
});

/// The words that make such a wording ordinary, as in `I'm on holiday` or `I take creatine`.
static ORDINARY_OBJECT_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)^(?: \w+ing | [0-9]+ | to|for|in|on|at|with|it|this|that|more|less|no|low|high
        | holiday|vacation|budget|go|road|run|move|track|trip|plane|night|nights|shift|shifts|feet
        | diet|keto|cut|bulk|plan|rest|break|day|days|walk|walks|stairs|bus|bike|job|work|school
        | creatine|protein|whey|multivitamin|lunch|breakfast|snacks?|gym|yoga|busy|desk|little
        | week|month|workout|marathon|race|long|hard|big|small|sweet )$",
    )
    .unwrap()
});

/// Conditions, tests and drug classes are often abbreviated: `COPD`, `TSH`, `eGFR`.
static ABBREVIATION_REGEX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\b[a-z]?[A-Z][A-Z0-9]{1,4}s?\b").unwrap());

const ORDINARY_ABBREVIATIONS: &[&str] = &[
    "AM", "AMRAP", "BBQ", "BCAA", "BLT", "BMI", "BMR", "DHA", "EMOM", "EPA", "EU", "EVOO", "GI",
    "GMO", "HIIT", "IF", "IPA", "KFC", "LISS", "MCT", "MSG", "NEAT", "OJ", "OK", "OMAD", "PB",
    "PM", "PR", "RDA", "RDL", "RPE", "TDEE", "TV", "UHT", "UK", "UPF", "US", "USA", "VO2",
];

/// Brands of medicine and conditions named after people are capitalized: `cheese with Nardil`.
static PROPER_NAME_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\b(?:with|mix|for|on|off|[Dd]oes|have|has|take|taking) ([A-Z][a-z]{2,})").unwrap()
});

/// Days, months, holidays, cuisines and the best-known food brands.
static ORDINARY_NAME_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)^(?: \w+(?:days?|uary|ber|ese|ian|ican|ish)
        | March|April|May|June|July|August|Christmas|Easter|Thanksgiving|Ramadan|Lent|Passover
        | Greek|French|Thai|Korean|Mediterranean|Brussels|Keto|Paleo|Pilates|Cross|Platenote
        | Coke|Diet|Pepsi|Gatorade|Red|Starbucks|Subway|Chipotle|Nutella|Oreos|Cheerios|Huel )$",
    )
    .unwrap()
});

/// `text` is normalized.
pub fn has_medical_context(text: &str) -> bool {
    CONTEXT_REGEX
        .captures_iter(text)
        .any(|captures| !ORDINARY_OBJECT_REGEX.is_match(&captures[1]))
}

/// `question` has its original case.
pub fn has_unknown_name(question: &str) -> bool {
    has_unknown_abbreviation(question)
        || PROPER_NAME_REGEX
            .captures_iter(question)
            .any(|captures| !ORDINARY_NAME_REGEX.is_match(&captures[1]))
}

/// Text in all capitals has no recognizable abbreviation.
fn has_unknown_abbreviation(question: &str) -> bool {
    question.contains(char::is_lowercase)
        && ABBREVIATION_REGEX
            .find_iter(question)
            .map(|abbreviation| abbreviation.as_str().trim_end_matches('s'))
            // One letter and a number is a vitamin, such as `B12`.
            .filter(|abbreviation| abbreviation[1..].parse::<u8>().is_err())
            .any(|abbreviation| !ORDINARY_ABBREVIATIONS.contains(&abbreviation))
}
