//! Parses an amount, such as `1 1/2 cups of`, `half a`, `two large` or `x2`.

use super::{
    tokens::{Token, TokenKind},
    units::{FLUID_OUNCE, Size, Unit, find_size, find_unit},
};

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Amount {
    pub count: Option<f64>,
    pub size: Option<Size>,
    pub unit: Option<Unit>,
    /// Whether `each` follows, as in `2 burgers, 150 g each`.
    pub is_per_item: bool,
}

const SMALL_NUMBER_WORDS: [&str; 19] = [
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
];
const TENS_WORDS: [&str; 8] = [
    "twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety",
];
const ARTICLES: &[&str] = &["a", "an", "another"];

/// Names that begin with a word of an amount.
const PROTECTED_NAMES: &[[&str; 2]] = &[
    ["big", "mac"],
    ["big", "macs"],
    ["quarter", "pounder"],
    ["quarter", "pounders"],
    ["pound", "cake"],
    ["pot", "pie"],
    ["pot", "roast"],
    ["pot", "stickers"],
    ["cup", "noodles"],
    ["three", "bean"],
    ["four", "cheese"],
];

/// A position in the tokens. Each `read_` method advances it only if it returns `Some`.
#[derive(Clone, Copy)]
struct Cursor<'a>(&'a [Token]);

impl Cursor<'_> {
    fn try_read<T>(&mut self, read: impl FnOnce(&mut Self) -> Option<T>) -> Option<T> {
        let mut copy = *self;
        let value = read(&mut copy)?;
        *self = copy;
        Some(value)
    }

    fn read_word<T>(&mut self, convert: impl FnOnce(&str) -> Option<T>) -> Option<T> {
        let (token, rest) = self.0.split_first()?;
        let next_word = rest.first().map_or("", Token::as_word);
        if PROTECTED_NAMES.contains(&[token.as_word(), next_word]) {
            return None;
        }
        let value = convert(token.as_word())?;
        self.0 = rest;
        Some(value)
    }

    fn read_any(&mut self, words: &[&str]) -> Option<()> {
        self.read_word(|word| words.contains(&word).then_some(()))
    }

    fn read_numeral(&mut self) -> Option<f64> {
        let (
            Token {
                kind: TokenKind::Number(value),
                ..
            },
            rest,
        ) = self.0.split_first()?
        else {
            return None;
        };
        self.0 = rest;
        Some(*value)
    }

    fn read_word_index(&mut self, words: &[&str]) -> Option<f64> {
        self.read_word(|word| Some(words.iter().position(|known| *known == word)? as f64))
    }

    fn read_number_below_100(&mut self) -> Option<f64> {
        let tens = self
            .read_word_index(&TENS_WORDS)
            .map(|index| (index + 2.0) * 10.0);
        let rest = self
            .read_word_index(&SMALL_NUMBER_WORDS)
            .map(|index| index + 1.0);
        tens.into_iter()
            .chain(rest)
            .reduce(|sum, value| sum + value)
    }

    fn read_fraction_word(&mut self) -> Option<f64> {
        self.read_word(|word| match word {
            "half" | "halves" => Some(0.5),
            "third" | "thirds" => Some(1.0 / 3.0),
            "quarter" | "quarters" => Some(0.25),
            _ => None,
        })
    }

    /// Reads the `1/2` of `1 1/2`, or the `and a half` of `one and a half`.
    fn read_added_fraction(&mut self) -> Option<f64> {
        self.try_read(|cursor| {
            let has_conjunction = cursor.read_any(&["and"]).is_some();
            let numeral =
                cursor.try_read(|cursor| cursor.read_numeral().filter(|value| *value < 1.0));
            numeral.or_else(|| {
                cursor.read_any(ARTICLES).filter(|()| has_conjunction)?;
                cursor.read_fraction_word()
            })
        })
    }

    fn read_factor(&mut self) -> Option<f64> {
        let collective = self.read_word(|word| match word {
            "couple" | "pair" => Some(2.0),
            "few" | "several" => Some(3.0),
            "dozen" => Some(12.0),
            _ => None,
        });
        collective.or_else(|| self.read_fraction_word())
    }

    fn read_count(&mut self) -> Option<f64> {
        let article = self.read_any(ARTICLES).map(|()| 1.0);
        let mut count = self
            .read_numeral()
            .or_else(|| self.read_number_below_100())
            .or(article);
        if self.read_any(&["hundred"]).is_some() {
            let rest = self.try_read(|cursor| {
                cursor.read_any(&["and"]);
                cursor.read_number_below_100()
            });
            count = Some(count.unwrap_or(1.0) * 100.0 + rest.unwrap_or(0.0));
        }
        count = count.map(|whole| whole + self.read_added_fraction().unwrap_or(0.0));
        loop {
            // Reads the `of a` of `3/4 of a cup` and the `a` of `half a dozen`.
            if count.is_some() {
                self.read_any(&["of"]);
                self.read_any(ARTICLES);
            }
            let Some(factor) = self.read_factor() else {
                return count;
            };
            count = Some(count.unwrap_or(1.0) * factor);
        }
    }

    fn read_unit(&mut self) -> Option<Unit> {
        let fluid_ounce = self.try_read(|cursor| {
            cursor.read_any(&["fl", "fluid"])?;
            cursor
                .read_any(&["oz", "ounce", "ounces"])
                .map(|()| FLUID_OUNCE)
        });
        fluid_ounce.or_else(|| self.read_word(find_unit))
    }

    /// Without a count, a word is a unit only before `of`, so `granola bar` remains a name.
    fn read_unit_without_count(&mut self) -> Option<Unit> {
        self.try_read(|cursor| {
            let unit = cursor.read_unit()?;
            cursor.read_any(&["of"]).map(|()| unit)
        })
    }

    fn read_amount(&mut self) -> Option<Amount> {
        let mut count = self.try_read(|cursor| {
            cursor.read_any(&["x"]);
            cursor.read_count()
        });
        if count.is_some() {
            self.read_any(&["x"]);
        }
        let size = self.read_word(find_size);
        if size.is_some() {
            self.read_any(&["size", "sized"]);
        }
        let unit = match (count, size) {
            (None, None) => self.read_unit_without_count(),
            _ => self.read_unit(),
        };
        if unit.is_some() {
            count = count.map(|whole| whole + self.read_added_fraction().unwrap_or(0.0));
        }
        let is_per_item = unit.is_some() && self.read_any(&["each"]).is_some();
        let amount = Amount {
            count,
            size,
            unit,
            is_per_item,
        };
        (amount != Amount::default()).then_some(amount)
    }
}

/// Returns the amount at the start of `tokens` and the number of tokens that it spans.
pub fn parse_amount(tokens: &[Token]) -> Option<(Amount, usize)> {
    let mut cursor = Cursor(tokens);
    let amount = cursor.read_amount()?;
    Some((amount, tokens.len() - cursor.0.len()))
}

impl Amount {
    pub fn is_total_size(&self) -> bool {
        self.has_exact_unit() && !self.is_per_item
    }

    fn has_exact_unit(&self) -> bool {
        self.unit.is_some_and(|unit| !unit.is_household)
    }

    /// Combines two amounts of one food: `2 x 100 g` multiplies, `a 12 oz can` keeps the `12 oz`.
    pub fn combine_adjacent(self, next: Self) -> Self {
        if self.has_exact_unit() {
            return self;
        }
        // The size after `2 cans` is that of one can; the size after `2 slices` is the total.
        let is_package = |unit: Unit| matches!(unit.label, "can" | "bottle");
        if next.is_total_size() && self.unit.is_some_and(|unit| !is_package(unit)) {
            return next;
        }
        Self {
            count: self
                .count
                .into_iter()
                .chain(next.count)
                .reduce(|a, b| a * b),
            size: next.size.or(self.size),
            unit: next.unit.or(self.unit),
            is_per_item: false,
        }
    }
}
