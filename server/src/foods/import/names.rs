//! Turns the names of public data sets into names that a person would write.

use std::{borrow::Cow, sync::LazyLock};

use itertools::Itertools;
use regex::Regex;

use crate::{
    foods::terms::{is_stop_word, split_words},
    text::truncate_at_word,
};

const MAX_NAME_LENGTH: usize = 80;
const ACRONYMS: &[&str] = &[
    "AA", "ARA", "DHA", "II", "IPA", "OJ", "UHT", "UK", "US", "USA", "USDA",
];

/// USDA's notes on how a food was coded. `NFS` is "not further specified", `NS` "not specified".
static CODING_NOTE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(concat!(
        r",? NS as to (?:fresh|light),[^,]*|,? NS as to [^,]*|(?:,| or)? \(?NFS\b\)?",
        r"| \(Includes foods for USDA[^)]*\)| \(may [^)]*\)",
        r"|, (?:broilers? or fryers?|all (?:grades|classes|commercial varieties)|mixed species)\b",
        r"|, (?:year round average|mature seeds|commercially prepared|from raw|includes skin)\b",
    ))
    .expect("the pattern is valid")
});

/// SR Legacy food groups that precede the food's own name.
static FOOD_GROUP: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:Alcoholic [bB]everages?|Beverages|Crustaceans|Mollusks|Snacks|Spices), ")
        .expect("the pattern is valid")
});

static HTML_TAG: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("</?[a-z]+ ?/?>").expect("the pattern is valid"));

/// Removes HTML, normalizes whitespace and capitals, and limits the length.
/// Returns `None` if the text has no letter or digit.
pub fn clean_name(text: &str) -> Option<String> {
    // Open Food Facts has entities that were encoded repeatedly, such as `&amp;amp;quot;`.
    let mut text = text.to_owned();
    while let Cow::Owned(decoded_text) = html_escape::decode_html_entities(&text)
        && decoded_text != text
    {
        text = decoded_text;
    }
    let name = HTML_TAG
        .replace_all(&text, " ")
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .map(recase_word)
        .join(" ");
    let name = truncate_at_word(&name, MAX_NAME_LENGTH)
        .trim_matches([' ', ',', ';', ':', '-', '&', '/', '|']);
    let mut characters = name.chars();
    let first_character = characters.next()?;
    name.contains(char::is_alphanumeric)
        .then(|| first_character.to_uppercase().chain(characters).collect())
}

/// Rewrites `QUAKER` as `Quaker` and `McDONALD'S` as `McDonald's`, and keeps `BBQ` and `V8`.
fn recase_word(word: &str) -> String {
    let mut recased_word = String::with_capacity(word.len());
    let is_separator = |character: char| !character.is_alphanumeric() && !"'’".contains(character);
    for part in word.split_inclusive(is_separator) {
        let capitals = part.strip_prefix("Mc").unwrap_or(part);
        let is_recased = !capitals.contains(char::is_lowercase)
            && capitals.contains(['A', 'E', 'I', 'O', 'U', 'Y'])
            && !ACRONYMS.contains(&capitals.trim_end_matches(is_separator));
        let kept_length = match capitals.chars().next() {
            Some(initial) if is_recased => part.len() - capitals.len() + initial.len_utf8(),
            _ => part.len(),
        };
        recased_word.push_str(&part[..kept_length]);
        recased_word.push_str(&part[kept_length..].to_lowercase());
    }
    recased_word
}

pub fn remove_coding_notes(text: &str) -> String {
    let text = FOOD_GROUP.replace(text, "");
    CODING_NOTE.replace_all(&text, "").into_owned()
}

/// Removes the variant that Branded Foods appends to a name that already contains it, as in
/// `Peach Soda, Peach`.
pub fn remove_repeated_suffix(mut name: &str) -> &str {
    while let Some((start, suffix)) = name.rsplit_once(", ") {
        let start_words = split_words(start);
        // A prefix counts as a repetition, because long descriptions are cut inside a word.
        let is_repeated = split_words(suffix).iter().all(|word| {
            is_stop_word(word) || start_words.iter().any(|other| other.starts_with(word))
        });
        if !is_repeated {
            break;
        }
        name = start;
    }
    name
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn recases_capitals_and_keeps_acronyms() {
        let name = clean_name("McDONALD'S BBQ SUN-DRIED CRÈME (USA)");

        assert_eq!(name.unwrap(), "McDonald's BBQ Sun-Dried Crème (USA)");
    }

    #[test]
    fn decodes_html_entities() {
        let name = clean_name("salt &amp; vinegar &amp;quot;thins&amp;quot;");

        assert_eq!(name.unwrap(), "Salt & vinegar \"thins\"");
    }

    #[test]
    fn removes_html_tags() {
        assert_eq!(clean_name("<b>Rye</b><br/>bread").unwrap(), "Rye bread");
    }

    #[test]
    fn replaces_control_characters() {
        assert_eq!(clean_name(" Rye\0\n bread ").unwrap(), "Rye bread");
    }

    #[test]
    fn shortens_a_long_name_at_a_word() {
        let name = clean_name(&"Pâté, ".repeat(20)).unwrap();

        assert_eq!(name, ["Pâté"; 13].join(", "));
    }

    #[test]
    fn rejects_a_name_of_punctuation() {
        assert_eq!(clean_name("?!"), None);
    }

    #[test]
    fn removes_not_specified_notes() {
        let names = [
            "Milk, NFS",
            "Rice, white, cooked, NS as to fat",
            "Pork bacon, NS as to fresh, smoked or cured, cooked",
        ];

        assert_eq!(
            names.map(remove_coding_notes),
            ["Milk", "Rice, white, cooked", "Pork bacon, cooked"]
        );
    }

    #[test]
    fn removes_a_repeated_variant() {
        assert_eq!(remove_repeated_suffix("Peach Soda, Peach"), "Peach Soda");
    }

    #[test]
    fn keeps_a_variant_with_a_new_word() {
        assert_eq!(remove_repeated_suffix("Soda, Peach"), "Soda, Peach");
    }
}
