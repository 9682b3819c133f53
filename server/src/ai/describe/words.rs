//! Word comparison that ignores case, accents and plurals.

use deunicode::deunicode;

/// Returns a form that a word's singular and plural share. It need not be a word.
pub fn get_stem(word: &str) -> String {
    if let Some(base) = word.strip_suffix("ies").or(word.strip_suffix("ie"))
        && base.len() > 1
    {
        return format!("{base}y");
    }
    if ["oes", "ches", "shes", "sses", "xes"]
        .iter()
        .any(|suffix| word.ends_with(suffix))
    {
        return word[..word.len() - 2].to_owned();
    }
    match word.strip_suffix('s') {
        Some(base) if base.len() > 1 && !base.ends_with('s') => base.to_owned(),
        _ => word.to_owned(),
    }
}

pub fn split_stems(text: &str) -> Vec<String> {
    deunicode(text)
        .to_lowercase()
        .replace(['\'', '&'], "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(get_stem)
        .collect()
}

/// Returns whether `typed` is plausibly a misspelling of `word`.
pub fn is_misspelling(typed: &str, word: &str) -> bool {
    let max_distance = match typed.len().max(word.len()) {
        0..=4 => return false,
        5..=7 => 1,
        _ => 2,
    };
    typed.bytes().next() == word.bytes().next() && strsim::osa_distance(typed, word) <= max_distance
}

/// Returns whether the space-separated `list` contains `word`.
pub fn contains_word(list: &str, word: &str) -> bool {
    list.split_ascii_whitespace().any(|entry| entry == word)
}
