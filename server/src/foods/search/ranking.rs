//! Orders the candidates and collapses duplicates.

use itertools::Itertools;

use super::{
    candidates::Candidate,
    penalty::{AnalyzedCandidate, TermFrequencies},
    query::SearchQuery,
};

/// A product that is sold under many barcodes is a popular one.
const DUPLICATE_BONUS_FACTOR: f64 = 0.3;

type ScoredCandidate<'a> = (f64, &'a Candidate);

/// Returns the ids of the distinct candidates, best first.
pub fn rank_candidates(query: &SearchQuery, candidates: &[Candidate]) -> Vec<String> {
    let analyzed = candidates.iter().map(AnalyzedCandidate::new).collect_vec();
    let term_sets = analyzed
        .iter()
        .map(|item| item.list_terms().sorted_unstable().dedup().collect_vec())
        .collect_vec();
    let frequencies = compute_term_frequencies(candidates, &term_sets);

    (analyzed.iter().zip(&term_sets))
        .map(|(item, terms)| {
            let penalty = item.compute_penalty(query, &frequencies);
            (
                (item.candidate.is_generic, terms),
                (penalty, item.candidate),
            )
        })
        .into_group_map()
        .into_values()
        .map(collapse_duplicates)
        .sorted_by(compare_candidates)
        .map(|(_, candidate)| candidate.id.clone())
        .collect()
}

fn compare_candidates(first: &ScoredCandidate, second: &ScoredCandidate) -> std::cmp::Ordering {
    (first.0.total_cmp(&second.0)).then_with(|| first.1.id.cmp(&second.1.id))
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

/// Keeps the best generic food or, of the products from the best source, the one with the median
/// energy, which avoids a mistyped label.
fn collapse_duplicates(mut duplicates: Vec<ScoredCandidate>) -> ScoredCandidate {
    duplicates.sort_by(compare_candidates);
    let (penalty, best) = duplicates[0];
    if best.is_generic {
        return (penalty, best);
    }
    let bonus = DUPLICATE_BONUS_FACTOR * (duplicates.len() as f64).ln();
    duplicates.retain(|(_, candidate)| candidate.source == best.source);
    duplicates.sort_by(|(_, first), (_, second)| first.kcal.total_cmp(&second.kcal));
    (penalty - bonus, duplicates[duplicates.len() / 2].1)
}
