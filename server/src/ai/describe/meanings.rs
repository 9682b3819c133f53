//! The catalog's names for what people mean by an ambiguous name.

use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use super::{
    phrases::Phrase,
    vocabulary::{contains_word, remove_optional_words},
};

/// Names, separated by `|`, that match many foods or none, and what people usually mean by them.
const USUAL_MEANINGS: &[(&str, &str)] = &[
    ("cereal", "cereal os plain"),
    ("chips", "potato chips"),
    ("chocolate bar", "chocolate candy"),
    ("grilled cheese", "grilled cheese sandwich"),
    (
        "hot dog|hot dogs|hotdog|hotdogs",
        "hot dog sandwich on white bun",
    ),
    ("lager|ale|pilsner", "beer"),
    ("omelet|omelette", "omelet made with oil"),
    ("ramen", "ramen noodle soup"),
    ("salad|green salad", "mixed salad greens"),
    (
        "spaghetti bolognese|pasta bolognese|spag bol",
        "pasta with tomato based sauce and meat",
    ),
    ("tea", "hot black tea"),
];

/// A name, the foods beside which it has another meaning, and that meaning.
const CONTEXTUAL_MEANINGS: &[(&str, &str, &str)] = &[
    (
        "chips",
        "fish cod haddock plaice scampi steak gammon burger cheeseburger sausage sausages egg eggs \
         pie chicken nuggets kebab beans peas gravy",
        "french fries",
    ),
    ("chips", "salsa guacamole guac queso", "tortilla chips"),
    ("fish", "chips", "fried fish"),
    ("cod", "chips", "fried cod"),
    ("haddock", "chips", "fried haddock"),
];

/// A drink that consists mostly of milk, with the kind of milk before or after it.
static MILK_DRINK_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    let milk = "(?:oat|soya?|almond|coconut|cashew|rice|semi skimmed|skim|skimmed|skinny|nonfat\
                |low fat|whole|full fat)(?: ?milk)?|milk";
    let drink = "(?:lattes?|cappuccinos?|mochas?|macchiatos?|cortados?|flat whites?)";
    Regex::new(&format!(
        r"^((?:\w+ ){{0,2}}?)(?:({milk}) ((?:\w+ )?{drink})|({drink}) with ({milk}))$"
    ))
    .unwrap()
});

/// The milk of such a drink selects a variant of it, and is not a second food.
fn list_milk_drink_names(name: &str) -> Option<Vec<String>> {
    let captures = MILK_DRINK_REGEX.captures(name)?;
    let milk = captures.get(2).or(captures.get(5))?.as_str();
    let drink = captures.get(3).or(captures.get(4))?.as_str();
    let variant = match milk.trim_end_matches("milk").trim_end() {
        "" | "whole" | "full fat" | "semi skimmed" => "",
        "skim" | "skimmed" | "skinny" | "nonfat" | "low fat" => " nonfat",
        _ => " with non dairy milk",
    };
    let full_name = format!("{}{drink}", &captures[1]);
    let required_name = remove_optional_words(&full_name);
    let names = [variant, ""]
        .into_iter()
        .cartesian_product([full_name, required_name]);
    Some(
        names
            .map(|(variant, name)| name + variant)
            .unique()
            .collect(),
    )
}

/// Returns the names to search for before `name` itself, best first.
pub fn list_usual_meanings(name: &str) -> Vec<String> {
    list_milk_drink_names(name).unwrap_or_else(|| {
        USUAL_MEANINGS
            .iter()
            .filter(|(names, _)| names.split('|').any(|entry| entry == name))
            .map(|(_, meaning)| (*meaning).to_owned())
            .collect()
    })
}

/// Returns what `phrase` means among the phrases of `chain`, as in `fish and chips`.
pub fn find_contextual_meaning(phrase: &Phrase, chain: &[Phrase]) -> Option<&'static str> {
    let [word] = &phrase.words[..] else {
        return None;
    };
    let unit = phrase.amount.and_then(|amount| amount.unit);
    if unit.is_some_and(|unit| contains_word("bag packet", unit.label)) {
        return None;
    }
    CONTEXTUAL_MEANINGS
        .iter()
        .find(|(name, companions, _)| {
            *name == word.as_word() && chain.iter().any(|other| other.ends_with_any(companions))
        })
        .map(|(_, _, meaning)| *meaning)
}
