//! Combines the tables that several OCR passes read from one photo.

use std::collections::HashMap;

use super::table::{Nutrient, Table, Vote};
use super::{Basis, LabelReading, Nutrients, ServingSize};

/// The lead over the runner-up at which a value needs no further pass.
const CERTAIN_LEAD: f64 = 0.85;
/// The lead at which a value is accepted after the last pass.
const MINIMUM_LEAD: f64 = 0.6;

/// The total weight of each distinct value read for one field.
struct Tally<T>(Vec<Vote<T>>);

impl<T> Default for Tally<T> {
    fn default() -> Self {
        Self(Vec::new())
    }
}

impl<T: Clone + PartialEq> Tally<T> {
    fn add_votes(&mut self, votes: impl IntoIterator<Item = Vote<T>>) {
        for vote in votes {
            match self.0.iter_mut().find(|total| total.value == vote.value) {
                Some(total) => total.weight += vote.weight,
                None => self.0.push(vote),
            }
        }
        self.0.sort_by(|a, b| b.weight.total_cmp(&a.weight));
    }

    fn get_winner(&self, minimum_lead: f64) -> Option<T> {
        let first = self.0.first()?;
        let second_weight = self.0.get(1).map_or(0.0, |vote| vote.weight);
        (first.weight - second_weight >= minimum_lead).then(|| first.value.clone())
    }
}

#[derive(Default)]
pub struct Consensus {
    basis: Tally<Basis>,
    serving_size: Tally<ServingSize>,
    serving_label: Tally<String>,
    /// Has an entry for each nutrient whose name was read, even without a value.
    amounts: HashMap<Nutrient, Tally<f64>>,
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
        let reading = self.get_reading(CERTAIN_LEAD)?;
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
        self.get_reading(MINIMUM_LEAD)
    }

    fn get_reading(&self, minimum_lead: f64) -> Option<LabelReading> {
        let get_amount = |nutrient| self.amounts.get(&nutrient)?.get_winner(minimum_lead);
        let reading = LabelReading {
            basis: self.basis.get_winner(minimum_lead)?,
            serving_size: self.serving_size.get_winner(MINIMUM_LEAD),
            serving_label: self.serving_label.get_winner(MINIMUM_LEAD),
            nutrients: Nutrients {
                kcal: get_amount(Nutrient::Energy)?,
                protein_g: get_amount(Nutrient::Protein)?,
                carbs_g: get_amount(Nutrient::Carbs)?,
                fat_g: get_amount(Nutrient::Fat)?,
                fiber_g: get_amount(Nutrient::Fiber),
                sugar_g: get_amount(Nutrient::Sugar),
            },
        };
        reading.is_plausible().then_some(reading)
    }
}
