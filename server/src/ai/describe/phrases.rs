//! Groups a description's tokens into phrases, each a run of words with at most one amount.

use std::ops::Range;

use super::{
    amount::{Amount, parse_amount},
    tokens::{Token, TokenKind, tokenize_text},
    units::find_unit,
    vocabulary::{
        CONNECTORS, FILLER_WORDS, LOCATION_PREPOSITIONS, NEGATED_MODIFIERS, NEGATIONS,
        OPTIONAL_WORDS, PREPARATION_WORDS, SEPARATOR_WORDS, SMALL_ADDITIONS, TRAILING_UNITS,
        contains_word,
    },
};

#[derive(Clone, Debug, Default)]
pub struct Phrase {
    pub words: Vec<Token>,
    pub amount: Option<Amount>,
    /// The connector after the previous phrase, if both may be one dish, as in `mac and cheese`.
    pub connector: Option<Token>,
    /// Byte range in the description.
    pub span: Range<usize>,
}

enum Group {
    Words(Vec<Token>),
    Amount(Amount, Range<usize>),
}

/// The groups between two separators or connectors. Words and amounts alternate.
#[derive(Default)]
struct Segment {
    connector: Option<Token>,
    groups: Vec<Group>,
}

impl Segment {
    fn push_word(&mut self, token: &Token) {
        match self.groups.last_mut() {
            Some(Group::Words(words)) => words.push(token.clone()),
            _ => self.groups.push(Group::Words(vec![token.clone()])),
        }
    }

    fn push_amount(&mut self, amount: Amount, span: Range<usize>) {
        match self.groups.last_mut() {
            Some(Group::Amount(previous, previous_span)) => {
                *previous = previous.combine_adjacent(amount);
                previous_span.end = span.end;
            }
            _ => self.groups.push(Group::Amount(amount, span)),
        }
    }

    fn into_phrases(self) -> Vec<Phrase> {
        // In `rice 200g beans 100g`, each amount follows its food.
        let is_postfix = matches!(self.groups[..], [Group::Words(_), .., Group::Amount(..)]);
        let starts_with_words = matches!(self.groups.first(), Some(Group::Words(_)));
        let group_count = self.groups.len();
        let mut phrases: Vec<Phrase> = Vec::new();
        for (index, group) in self.groups.into_iter().enumerate() {
            let is_last = index + 1 == group_count;
            match (group, phrases.last_mut()) {
                (Group::Amount(amount, span), Some(phrase)) if is_postfix || is_last => {
                    phrase.append_amount(amount, span);
                }
                (Group::Amount(amount, span), _) => phrases.push(Phrase {
                    amount: Some(amount),
                    span,
                    ..Phrase::default()
                }),
                (Group::Words(words), Some(phrase)) if phrase.words.is_empty() => {
                    phrase.append_words(words);
                }
                (Group::Words(words), _) => phrases.push(Phrase::from_words(words)),
            }
        }
        if let Some(first_phrase) = phrases.first_mut() {
            first_phrase.connector = self.connector.filter(|_| starts_with_words);
        }
        phrases
    }
}

impl Phrase {
    pub fn from_words(words: Vec<Token>) -> Self {
        let start = words.first().map_or(0, |word| word.span.start);
        let mut phrase = Self {
            span: start..start,
            ..Self::default()
        };
        phrase.append_words(words);
        phrase
    }

    fn append_words(&mut self, words: Vec<Token>) {
        self.span.end = words.last().map_or(self.span.end, |word| word.span.end);
        self.words.extend(words);
    }

    fn append_amount(&mut self, amount: Amount, span: Range<usize>) {
        self.span.end = span.end;
        self.amount = Some(match self.amount {
            // The weight in `2 eggs (100 g)` is the total, whereas `100 g rice x2` multiplies.
            Some(previous) if amount.is_per_item => previous.combine_adjacent(amount),
            Some(previous) if !amount.is_total_size() => amount.combine_adjacent(previous),
            _ => amount,
        });
    }

    /// Reads `2 pizza slices` as `2 slices of pizza`.
    fn move_trailing_unit(&mut self) {
        let amount = self.amount.unwrap_or_default();
        if let [_, .., last_word] = &self.words[..]
            && let Some(unit) = find_unit(last_word.as_word())
            && contains_word(TRAILING_UNITS, unit.label)
        {
            self.words.pop();
            self.amount = Some(Amount {
                unit: amount.unit.or(Some(unit)),
                ..amount
            });
        }
    }

    pub fn ends_with_any(&self, words: &str) -> bool {
        self.words
            .last()
            .is_some_and(|word| contains_word(words, word.as_word()))
    }

    /// Returns whether the count belongs to the last word, as in `2 banana pancakes`.
    pub fn is_counted_compound(&self) -> bool {
        let is_counted = self
            .amount
            .is_some_and(|amount| amount.unit.is_none() && amount.count > Some(1.0));
        let first_plural_index = self
            .words
            .iter()
            .position(|word| word.as_word().ends_with('s'));
        is_counted && first_plural_index == self.words.len().checked_sub(1)
    }

    /// Returns whether this phrase only refines the previous one, as in `eggs, scrambled`.
    fn is_refinement(&self) -> bool {
        self.amount.is_none() && self.words.iter().all(|word| is_modifier(word.as_word()))
    }
}

pub fn is_modifier(word: &str) -> bool {
    contains_word(OPTIONAL_WORDS, word) || contains_word(PREPARATION_WORDS, word)
}

/// Returns the number of tokens in the object of a negation or preposition: modifiers and one noun.
fn count_object_tokens(tokens: &[Token], modifiers: &str) -> usize {
    let modifier_count = tokens
        .iter()
        .take_while(|token| contains_word(modifiers, token.as_word()))
        .count();
    let noun = tokens.get(modifier_count).map_or("", Token::as_word);
    let is_boundary = [CONNECTORS, SEPARATOR_WORDS]
        .iter()
        .any(|list| contains_word(list, noun));
    modifier_count + usize::from(!noun.is_empty() && !is_boundary)
}

/// Returns the number of tokens in a leading `no milk or sugar` or `at the office`, or 0.
fn count_excluded_tokens(tokens: &[Token]) -> usize {
    let word = tokens[0].as_word();
    if contains_word(LOCATION_PREPOSITIONS, word) {
        return 1 + count_object_tokens(&tokens[1..], "the my our");
    }
    let mut token_count = 0;
    let mut is_negated = contains_word(NEGATIONS, word);
    while is_negated {
        token_count += 1 + count_object_tokens(&tokens[token_count + 1..], NEGATED_MODIFIERS);
        is_negated = tokens
            .get(token_count)
            .is_some_and(|token| token.as_word() == "or");
    }
    token_count
}

/// Returns whether `tokens` begin like `made of 2 bananas`.
fn starts_ingredient_list(tokens: &[Token]) -> bool {
    matches!(tokens, [verb, preposition, rest @ ..]
        if verb.as_word() == "made" && contains_word("of from", preposition.as_word()) && parse_amount(rest).is_some())
}

fn split_segments(mut tokens: &[Token]) -> Vec<Segment> {
    let mut segments = Vec::new();
    let mut segment = Segment::default();
    while let Some(token) = tokens.first() {
        let word = token.as_word();
        let excluded_count = count_excluded_tokens(tokens);
        let mut token_count = excluded_count.max(1);
        if let Some((amount, amount_token_count)) = parse_amount(tokens) {
            token_count = amount_token_count;
            segment.push_amount(amount, token.span.start..tokens[token_count - 1].span.end);
        } else if starts_ingredient_list(tokens) {
            // The ingredients replace the dish, which would otherwise count twice.
            (segment, token_count) = (Segment::default(), 2);
        } else if contains_word(CONNECTORS, word) {
            segments.push(std::mem::take(&mut segment));
            segment.connector = Some(token.clone());
        } else if token.kind == TokenKind::Separator || contains_word(SEPARATOR_WORDS, word) {
            segments.push(std::mem::take(&mut segment));
        } else if excluded_count == 0 && !contains_word(FILLER_WORDS, word) {
            segment.push_word(token);
        }
        tokens = &tokens[token_count..];
    }
    segments.push(segment);
    segments
}

/// Gives the milk in `coffee with milk` the amount of a splash instead of a glass.
fn assume_small_additions(chain: &mut [Phrase]) {
    for (foods, additions, unit_label) in SMALL_ADDITIONS {
        let first_index = (1..chain.len()).find(|&index| {
            chain[index].connector.as_ref().map(Token::as_word) == Some("with")
                && chain[index - 1].ends_with_any(foods)
        });
        let Some(first_index) = first_index else {
            continue;
        };
        // `latte with oat milk` is one drink, so that milk has no amount of its own.
        let is_drink_variant = chain[first_index - 1].ends_with_any("latte cappuccino")
            && chain[first_index].ends_with_any("milk");
        let accompaniments = chain
            .iter_mut()
            .skip(first_index + usize::from(is_drink_variant));
        for phrase in accompaniments.filter(|phrase| phrase.ends_with_any(additions)) {
            phrase.amount.get_or_insert(Amount {
                unit: find_unit(unit_label),
                ..Amount::default()
            });
        }
    }
}

pub fn parse_phrases(text: &str) -> Vec<Phrase> {
    let mut phrases: Vec<Phrase> = Vec::new();
    for segment in split_segments(&tokenize_text(text)) {
        let follows_separator = segment.connector.is_none();
        for mut phrase in segment.into_phrases() {
            phrase.move_trailing_unit();
            let bare_amount = phrase.amount.filter(|_| phrase.words.is_empty());
            match (bare_amount, phrases.last_mut()) {
                // What remains of `a snack` or `a big lunch` once filler is removed.
                (
                    Some(Amount {
                        count: None | Some(1.0),
                        unit: None,
                        ..
                    }),
                    _,
                ) => {}
                (Some(amount), Some(previous))
                    if follows_separator && (previous.amount.is_none() || amount.is_per_item) =>
                {
                    previous.append_amount(amount, phrase.span);
                }
                (None, Some(previous)) if phrase.is_refinement() => {
                    previous.append_words(phrase.words);
                }
                _ => phrases.push(phrase),
            }
        }
    }
    phrases
        .chunk_by_mut(|_, next| next.connector.is_some())
        .for_each(assume_small_additions);
    phrases
}
