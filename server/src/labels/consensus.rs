//! Combines the tables that several OCR passes read from one photo.

use std::collections::HashMap;

use itertools::Itertools;

use super::table::{Nutrient, Table, Vote};
use super::{Basis, LabelReading, ServingSize};
use crate::nutrients::Nutrients;

/// The margin over the second-best value at which a value needs no further pass.
const CERTAIN_MARGIN: f64 = 0.7;
/// The margin at which a value is accepted after the last pass.
const MIN_MARGIN: f64 = 0.6;

/// The total weight of each distinct value read for one field.
struct VoteTotals<T>(Vec<Vote<T>>);

impl<T> Default for VoteTotals<T> {
    fn default() -> Self {
        Self(Vec::new())
    }
}

impl<T: Clone + PartialEq> VoteTotals<T> {
    fn add_votes(&mut self, votes: impl IntoIterator<Item = Vote<T>>) {
        for vote in votes {
            match self.0.iter_mut().find(|total| total.value == vote.value) {
                Some(total) => total.weight += vote.weight,
                None => self.0.push(vote),
            }
        }
        self.0.sort_by(|a, b| b.weight.total_cmp(&a.weight));
    }

    fn get_best_value(&self, min_margin: f64) -> Option<T> {
        let first = self.0.first()?;
        let second_weight = self.0.get(1).map_or(0.0, |vote| vote.weight);
        (first.weight - second_weight >= min_margin).then(|| first.value.clone())
    }
}

#[derive(Default)]
pub struct Consensus {
    basis: VoteTotals<Basis>,
    serving_size: VoteTotals<ServingSize>,
    serving_label: VoteTotals<String>,
    /// Has an entry for each nutrient whose name was read, even without a value.
    amounts: HashMap<Nutrient, VoteTotals<f64>>,
}

impl Consensus {
    pub fn add_table(&mut self, table: Table) {
        let basis_vote = table.basis.map(|value| Vote { value, weight: 1.0 });
        self.basis.add_votes(basis_vote);
        self.serving_size.add_votes(table.serving_size);
        self.serving_label.add_votes(table.serving_label);
        for (nutrient, vote) in table.amounts {
            self.amounts.entry(nutrient).or_default().add_votes(vote);
        }
    }

    /// Returns a reading that another pass is unlikely to change or complete.
    pub fn get_certain_reading(&self) -> Option<LabelReading> {
        let reading = self.get_reading(CERTAIN_MARGIN)?;
        let is_resolved = |nutrient, amount: Option<f64>| {
            amount.is_some() || !self.amounts.contains_key(&nutrient)
        };
        let is_complete = reading.nutrients.sugar_g.is_some()
            && is_resolved(Nutrient::Fiber, reading.nutrients.fiber_g)
            && (reading.basis != Basis::PerServing || reading.serving_size.is_some());
        is_complete.then_some(reading)
    }

    /// Returns the reading to accept after the last pass, without any uncertain optional value.
    pub fn get_best_reading(&self) -> Option<LabelReading> {
        self.get_reading(MIN_MARGIN)
    }

    /// A competing value counts against an amount only if the reading would be plausible with it, so
    /// a pass that read 84 g for 8.4 g cancels nothing.
    fn get_reading(&self, min_margin: f64) -> Option<LabelReading> {
        let basis = self.basis.get_best_value(min_margin)?;
        let serving_size = self.serving_size.get_best_value(MIN_MARGIN);
        let get_votes = |nutrient| {
            self.amounts
                .get(&nutrient)
                .map_or(&[][..], |totals| &totals.0)
        };
        let get_optional_amount =
            |nutrient| self.amounts.get(&nutrient)?.get_best_value(min_margin);
        let create_reading = |votes: &[&Vote<f64>]| LabelReading {
            basis,
            serving_size,
            serving_label: self.serving_label.get_best_value(MIN_MARGIN),
            nutrients: Nutrients {
                kcal: votes[0].value,
                protein_g: votes[1].value,
                carbs_g: votes[2].value,
                fat_g: votes[3].value,
                fiber_g: get_optional_amount(Nutrient::Fiber),
                sugar_g: get_optional_amount(Nutrient::Sugar),
            },
        };
        let sum_weights = |votes: &[&Vote<f64>]| votes.iter().map(|vote| vote.weight).sum::<f64>();
        let mut combinations = [
            Nutrient::Energy,
            Nutrient::Protein,
            Nutrient::Carbs,
            Nutrient::Fat,
        ]
        .into_iter()
        .map(get_votes)
        .multi_cartesian_product()
        .filter(|votes| create_reading(votes).is_plausible())
        .sorted_by(|a, b| sum_weights(b).total_cmp(&sum_weights(a)));
        let best = combinations.next()?;
        let has_margin = combinations
            .next()
            .is_none_or(|second_best| sum_weights(&best) - sum_weights(&second_best) >= min_margin);
        (has_margin && best.iter().all(|vote| vote.weight >= min_margin))
            .then(|| create_reading(&best))
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::foods::food::BaseUnit;

    /// Returns a pass over a table of 210 kcal, 30 g of carbohydrate and 7 g of fat.
    fn create_table(protein_g: f64, sugar_g: f64, weight: f64) -> Table {
        let amounts = [
            (Nutrient::Energy, 210.0),
            (Nutrient::Protein, protein_g),
            (Nutrient::Carbs, 30.0),
            (Nutrient::Fat, 7.0),
            (Nutrient::Sugar, sugar_g),
        ];
        Table {
            basis: Some(Basis::Per100(BaseUnit::G)),
            amounts: amounts
                .map(|(nutrient, value)| (nutrient, Some(Vote { value, weight })))
                .into(),
            ..Table::default()
        }
    }

    fn combine_tables(tables: impl IntoIterator<Item = Table>) -> Consensus {
        let mut consensus = Consensus::default();
        tables
            .into_iter()
            .for_each(|table| consensus.add_table(table));
        consensus
    }

    #[test]
    fn one_confident_pass_is_certain() {
        let consensus = combine_tables([create_table(6.0, 9.0, 0.9)]);

        assert_eq!(
            consensus.get_certain_reading().unwrap().nutrients.protein_g,
            6.0
        );
    }

    #[test]
    fn one_unconfident_pass_is_rejected() {
        let consensus = combine_tables([create_table(6.0, 9.0, 0.4)]);

        assert_eq!(consensus.get_best_reading(), None);
    }

    #[test]
    fn two_unconfident_passes_that_agree_are_certain() {
        let consensus = combine_tables([create_table(6.0, 9.0, 0.4), create_table(6.0, 9.0, 0.4)]);

        assert_eq!(
            consensus.get_certain_reading().unwrap().nutrients.protein_g,
            6.0
        );
    }

    #[test]
    fn two_plausible_values_for_a_macronutrient_are_rejected() {
        let consensus = combine_tables([create_table(6.0, 9.0, 0.9), create_table(8.0, 9.0, 0.8)]);

        assert_eq!(consensus.get_best_reading(), None);
    }

    #[test]
    fn a_value_that_contradicts_the_energy_is_ignored() {
        let consensus = combine_tables([create_table(64.0, 9.0, 0.9), create_table(6.4, 9.0, 0.8)]);

        assert_eq!(
            consensus.get_best_reading().unwrap().nutrients.protein_g,
            6.4
        );
    }

    #[test]
    fn disputed_sugar_is_omitted() {
        let consensus = combine_tables([create_table(6.0, 9.0, 0.9), create_table(6.0, 3.0, 0.9)]);

        assert_eq!(
            consensus.get_best_reading().unwrap().nutrients.sugar_g,
            None
        );
    }
}
