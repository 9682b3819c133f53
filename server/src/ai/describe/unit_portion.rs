//! What a catalog portion's label says about it.

use super::{
    amount::{Amount, parse_amount},
    tokens::tokenize_text,
    units::{Magnitude, Unit, find_unit},
    vocabulary::contains_word,
};
use crate::foods::{food::Portion, terms::extract_terms};

// The lists hold stemmed words.
const USUAL_SIZE_TERMS: &str = "medium regular any size";
const UNUSUAL_SIZE_TERMS: &str = "small large extra mini miniature tini jumbo thin thick veri";
const WHOLE_ITEM_TERMS: &str = "whole fruit nut berri item sandwich cooki cracker";
const PART_TERMS: &str = "slice piece link patti fillet bar packet pouch order";
/// These describe the food before preparation, so the amount is not one as eaten.
const UNPREPARED_TERMS: &str = "yield dri raw unpopped melted";

/// How well a portion stands for "one" of a food, best first.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum PieceKind {
    /// `1 medium`, `1 fruit`, or `1 banana` for a banana.
    WholeItem,
    /// `1 slice`, or a variety such as `1 plum tomato`.
    Part,
}

/// A portion reduced to a count of one, so `2 tbsp` of 30 g becomes `tbsp` of 15 g.
pub struct UnitPortion {
    pub label: String,
    pub size: f64,
    /// The terms of the label, without any remark in parentheses.
    terms: Vec<String>,
    /// The unit that the label begins with.
    pub unit: Option<Unit>,
}

fn parse_label_amount(label: &str) -> Amount {
    parse_amount(&tokenize_text(label)).map_or_else(Amount::default, |(amount, _)| amount)
}

impl UnitPortion {
    pub fn new(portion: &Portion) -> Self {
        let amount = parse_label_amount(&portion.label);
        let label = portion.label.trim_start_matches(|character: char| {
            character.is_numeric() || " ./".contains(character)
        });
        let (count, label) = match amount.count {
            Some(count)
                if count > 0.0
                    && label.starts_with(char::is_alphabetic)
                    && label != portion.label =>
            {
                (count, label)
            }
            _ => (1.0, portion.label.as_str()),
        };
        Self {
            label: label.to_owned(),
            size: portion.amount / count,
            terms: extract_terms(label.split('(').next().unwrap_or(label)),
            unit: amount.unit,
        }
    }

    pub fn has_term(&self, term: &str) -> bool {
        self.terms.iter().any(|own_term| own_term == term)
    }

    fn has_any_term(&self, list: &str) -> bool {
        self.terms.iter().any(|term| contains_word(list, term))
    }

    pub fn has_unit(&self, unit: Unit) -> bool {
        self.unit == Some(unit) || self.terms.iter().any(|term| find_unit(term) == Some(unit))
    }

    pub fn has_unusual_size(&self) -> bool {
        self.has_any_term(UNUSUAL_SIZE_TERMS) && !self.has_any_term("medium regular")
    }

    pub fn is_unprepared(&self) -> bool {
        self.has_any_term(UNPREPARED_TERMS)
    }

    /// Returns the portion's volume if it is a cup, a spoon or an exact volume.
    pub fn get_millilitres(&self) -> Option<f64> {
        let unit = self.unit.filter(|unit| unit.is_standard_measure())?;
        match unit.magnitude {
            Magnitude::Millilitres(millilitres) => Some(millilitres),
            _ => None,
        }
    }

    /// `name_terms` are the terms by which the description names the food.
    pub fn classify_piece(&self, name_terms: &[String]) -> Option<PieceKind> {
        let describes_whole_item = |term: &String| {
            name_terms.contains(term)
                || [USUAL_SIZE_TERMS, UNUSUAL_SIZE_TERMS, WHOLE_ITEM_TERMS]
                    .iter()
                    .any(|list| contains_word(list, term))
        };
        if self.unit.is_some_and(Unit::is_standard_measure) || self.is_unprepared() {
            None
        } else if self.terms.iter().all(describes_whole_item) {
            Some(PieceKind::WholeItem)
        } else {
            let is_part =
                self.has_any_term(PART_TERMS) || self.terms.iter().any(describes_whole_item);
            is_part.then_some(PieceKind::Part)
        }
    }
}
