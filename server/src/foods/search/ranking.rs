//! Collapses duplicates and orders the candidates, using what the matching products have in common.

use std::cmp::Ordering;

use itertools::Itertools;

use super::{
    candidates::Candidate,
    penalty::{AnalyzedCandidate, ScoredCandidate, TermFrequencies},
    query::SearchQuery,
};

/// A product that is sold under many barcodes is a popular one.
const DUPLICATE_BONUS_FACTOR: f64 = 0.3;

/// The query names a brand if it has the whole brand of this many products.
const MIN_BRAND_PRODUCT_COUNT: usize = 3;
/// Goes to every product then, because many have their brand only in their name.
const BRAND_QUERY_BONUS: f64 = 1.7;
const OWN_BRAND_BONUS: f64 = 0.4;

/// The median energy of this many best products is the energy that the query is expected to have.
const ENERGY_SAMPLE_SIZE: usize = 15;
const MIN_ENERGY_SAMPLE_SIZE: usize = 5;
/// Keeps the ratio of two energies meaningful for drinks with almost none.
const ENERGY_OFFSET_KCAL: f64 = 20.0;
const ENERGY_DEVIATION_FACTOR: f64 = 2.0;
const MAX_ENERGY_DEVIATION_PENALTY: f64 = 1.2;

/// Returns the distinct candidates, best first.
pub fn rank_candidates<'a>(
    query: &'a SearchQuery,
    candidates: &'a [Candidate],
) -> Vec<ScoredCandidate<'a>> {
    let analyzed = candidates.iter().map(AnalyzedCandidate::new).collect_vec();
    let term_sets = analyzed
        .iter()
        .map(|item| item.list_terms().sorted_unstable().dedup().collect_vec())
        .collect_vec();
    let frequencies = compute_term_frequencies(candidates, &term_sets);

    let (mut ranked, mut products): (Vec<_>, Vec<_>) = (analyzed.iter().zip(&term_sets))
        .map(|(item, terms)| {
            let duplicate_key = (item.candidate.is_generic, terms);
            (duplicate_key, item.compute_score(query, &frequencies))
        })
        .into_group_map()
        .into_values()
        .map(collapse_duplicates)
        .partition(|item| item.candidate.is_generic);
    apply_brand_bonus(&mut products);
    apply_energy_penalty(&mut products);

    ranked.extend(products);
    ranked.sort_by(compare_penalties);
    ranked
}

fn compare_penalties(first: &ScoredCandidate, second: &ScoredCandidate) -> Ordering {
    (first.penalty.total_cmp(&second.penalty))
        .then_with(|| first.candidate.id.cmp(&second.candidate.id))
}

fn compute_term_frequencies<'a>(
    candidates: &[Candidate],
    term_sets: &[Vec<&'a str>],
) -> TermFrequencies<'a> {
    let product_term_sets = (candidates.iter().zip(term_sets))
        .filter(|(candidate, _)| !candidate.is_generic)
        .map(|(_, terms)| terms)
        .collect_vec();
    let product_count = product_term_sets.len() as f64;
    (product_term_sets.into_iter().flatten().counts().into_iter())
        .map(|(&term, count)| (term, count as f64 / product_count))
        .collect()
}

/// Returns the index of the median in `items`, which must not be empty.
fn find_median_by_energy(items: &[ScoredCandidate]) -> usize {
    let mut indexes = (0..items.len()).collect_vec();
    indexes.sort_by(|&first, &second| {
        items[first]
            .candidate
            .kcal
            .total_cmp(&items[second].candidate.kcal)
    });
    indexes[items.len() / 2]
}

/// Keeps the best generic food. Of equally good products it keeps the one with the median energy,
/// which avoids a mistyped label.
fn collapse_duplicates(mut duplicates: Vec<ScoredCandidate>) -> ScoredCandidate {
    duplicates.sort_by(compare_penalties);
    if duplicates[0].candidate.is_generic {
        return duplicates.swap_remove(0);
    }
    let bonus = DUPLICATE_BONUS_FACTOR * (duplicates.len() as f64).ln();
    let is_brand_typed = duplicates.iter().any(|item| item.is_brand_typed);
    let tie_count = duplicates.partition_point(|item| item.penalty <= duplicates[0].penalty);
    let median = duplicates.swap_remove(find_median_by_energy(&duplicates[..tie_count]));
    ScoredCandidate {
        penalty: median.penalty - bonus,
        is_brand_typed,
        ..median
    }
}

fn apply_brand_bonus(products: &mut [ScoredCandidate]) {
    let brand_product_count = products.iter().filter(|item| item.is_brand_typed).count();
    for product in products {
        if brand_product_count >= MIN_BRAND_PRODUCT_COUNT {
            product.penalty -= BRAND_QUERY_BONUS;
        }
        if product.is_brand_typed {
            product.penalty -= OWN_BRAND_BONUS;
        }
    }
}

/// Demotes a product whose energy is unlike the best matches', such as a dip named after a snack.
fn apply_energy_penalty(products: &mut [ScoredCandidate]) {
    if products.len() < MIN_ENERGY_SAMPLE_SIZE {
        return;
    }
    products.sort_by(compare_penalties);
    let sample = &products[..products.len().min(ENERGY_SAMPLE_SIZE)];
    let median = sample[find_median_by_energy(sample)].candidate;
    for product in products {
        let ratio =
            (product.candidate.kcal + ENERGY_OFFSET_KCAL) / (median.kcal + ENERGY_OFFSET_KCAL);
        product.penalty +=
            (ENERGY_DEVIATION_FACTOR * ratio.ln().abs()).min(MAX_ENERGY_DEVIATION_PENALTY);
    }
}
