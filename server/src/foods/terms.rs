//! Text normalization, shared by the importer and the search so that both produce the same terms.

/// Longer words are truncated, which keeps them inside PostgreSQL's limits for an edit distance.
const MAX_WORD_LENGTH: usize = 40;

/// Splits `text` into lowercase ASCII words: `Ben & Jerry's Crème` gives `ben`, `jerrys`, `creme`.
pub fn split_words(text: &str) -> Vec<String> {
    deunicode::deunicode_with_tofu_cow(text, " ")
        .to_ascii_lowercase()
        .replace(['\'', '`'], "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(|word| word[..word.len().min(MAX_WORD_LENGTH)].to_owned())
        .collect()
}

pub fn is_stop_word(word: &str) -> bool {
    matches!(
        word,
        "a" | "an"
            | "and"
            | "for"
            | "from"
            | "in"
            | "n"
            | "of"
            | "on"
            | "or"
            | "the"
            | "to"
            | "with"
    )
}

/// Maps the singular and the plural of a word from `split_words` to one term.
///
/// A general stemmer would also merge words that name different foods, such as `dressing` and
/// `dressed`, or `pickle` and `pickled`.
pub fn stem_word(word: &str) -> String {
    if word.len() <= 2 {
        return word.to_owned();
    }
    let singular = match word {
        "halves" => "half",
        "leaves" => "leaf",
        "loaves" => "loaf",
        _ if word.ends_with("ss") || word.ends_with("us") => word,
        _ => word.strip_suffix('s').unwrap_or(word),
    };
    let has_plural_e = ["ie", "oe", "che", "she", "sse", "xe"]
        .iter()
        .any(|suffix| singular.ends_with(suffix));
    match singular.strip_suffix('y') {
        Some(stem) if !stem.ends_with(['a', 'e', 'o', 'u']) => format!("{stem}i"),
        _ if has_plural_e && singular != "pie" => singular[..singular.len() - 1].to_owned(),
        _ => singular.to_owned(),
    }
}

/// Returns the stemmed words of `text` without its stop words.
pub fn extract_terms(text: &str) -> Vec<String> {
    split_words(text)
        .iter()
        .filter(|word| !is_stop_word(word))
        .map(|word| stem_word(word))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_accents_apostrophes_and_stop_words() {
        assert_eq!(
            extract_terms("Ben and Joe’s Crème-Brûlée"),
            ["ben", "jo", "creme", "brulee"]
        );
    }

    #[test]
    fn gives_singular_and_plural_the_same_term() {
        let singular = "berry cookie tomato peach pie fry egg leaf radish turkey cheese";
        let plural =
            "berries cookies tomatoes peaches pies fries eggs leaves radishes turkeys cheeses";

        assert_eq!(extract_terms(singular), extract_terms(plural));
    }
}
