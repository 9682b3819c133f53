//! Splits a description into numbers, words and separators.

use std::{ops::Range, sync::LazyLock};

use deunicode::deunicode;
use regex::{Captures, Regex};

#[derive(Clone, Debug, PartialEq)]
pub enum TokenKind {
    Number(f64),
    /// Lowercase ASCII without apostrophes. A fixed name such as `half and half` is one word.
    Word(String),
    Separator,
}

#[derive(Clone, Debug)]
pub struct Token {
    pub kind: TokenKind,
    /// Byte range in the description.
    pub span: Range<usize>,
}

impl Token {
    /// Returns the empty string for a number or separator.
    pub fn as_word(&self) -> &str {
        match &self.kind {
            TokenKind::Word(word) => word,
            _ => "",
        }
    }
}

static TOKEN_REGEX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xi)
        (?<ignored> [0-9]{1,2} (?::[0-9]{2})? \ ?[ap]m\b | [0-9]{1,2}:[0-9]{2}\b | (?m:^[0-9]+[.)]\ ) )
        | (?<without> \bw/o(?:ut)?\b )
        | (?<with> \bw/ )
        | (?<word> [0-9]+(?:[.,][0-9]+)?\ ?% | 7\ ?up\b | \bv8\b | \bm\ ?&\ ?m'?s?\b | \bpb\ ?&\ ?j\b
                 | half\ (?:and|&|n)\ half | stir[\ -]fry | \p{L}[\p{L}\p{M}'’]* | × | \p{Emoji_Presentation} )
        | (?<fraction> [0-9]+\ ?[/⁄]\ ?[0-9]+ | [¼½¾⅓⅔⅛] )
        | (?<thousands> [1-9][0-9]?[.,][0-9]{3} ) (?<small_unit> \ ?(?:g|grams?|ml)\b )
        | (?<range_start> [0-9]+ ) \ ?(?:-|–|to|or)\ ? (?<range_end> [0-9]+ ) (?<range_suffix> \ |\p{L} )
        | (?<decimal> [0-9]+(?:[.,][0-9]+)? | \B\.[0-9]+ )
        | (?<and> & )
        | (?<separator> [,;:.!?+/|•\n] | \ [-–—]\  )",
    )
    .unwrap()
});

fn parse_fraction(text: &str) -> Option<f64> {
    let ascii_text = deunicode(text);
    let (numerator, denominator) = ascii_text.split_once('/')?;
    Some(numerator.trim().parse::<f64>().ok()? / denominator.trim().parse::<f64>().ok()?)
}

fn normalize_word(word: &str) -> String {
    deunicode(word)
        .to_lowercase()
        .replace(['\'', '&'], "")
        .trim()
        .to_owned()
}

fn read_token_kind(captures: &Captures) -> Option<TokenKind> {
    let get_group = |name| captures.name(name).map(|group| group.as_str());
    let parse_group = |name| get_group(name)?.replace(',', ".").parse::<f64>().ok();
    let keyword = ["without", "with", "and"]
        .into_iter()
        .find(|name| get_group(name).is_some());
    let number = parse_group("decimal")
        .or_else(|| parse_fraction(get_group("fraction")?))
        .or_else(|| get_group("thousands")?.replace([',', '.'], "").parse().ok())
        .or_else(|| Some(parse_group("range_start")?.midpoint(parse_group("range_end")?)));
    let word = keyword.or(get_group("word")).map(normalize_word);
    word.map(TokenKind::Word)
        .or(number.map(TokenKind::Number))
        .or(get_group("separator").map(|_| TokenKind::Separator))
}

pub fn tokenize_text(text: &str) -> Vec<Token> {
    let mut tokens = Vec::new();
    let mut offset = 0;
    while let Some(captures) = TOKEN_REGEX.captures_at(text, offset) {
        // These groups stand in for lookahead, which `regex` lacks: they begin the next token.
        let lookahead = captures
            .name("small_unit")
            .or(captures.name("range_suffix"));
        let matched = captures.get_match();
        offset = lookahead.map_or(matched.end(), |group| group.start());
        let span = matched.start()..offset;
        tokens.extend(read_token_kind(&captures).map(|kind| Token { kind, span }));
    }
    tokens
}
