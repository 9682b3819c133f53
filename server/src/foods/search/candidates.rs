//! Fetches a bounded set of matching foods, so that no query's cost grows with its match count.

use itertools::Itertools;
use sqlx::PgConnection;

use super::query::{Clause, SearchMode, SearchQuery};
use crate::foods::food::FoodSource;

const MAX_GENERIC_COUNT: i64 = 200;
const MAX_CANDIDATE_COUNT: i64 = 300;
// The relaxed query repeats each clause once for every other clause, so both are limited.
const MAX_RELAXED_CLAUSE_COUNT: usize = 5;
const MAX_RELAXED_ALTERNATIVE_COUNT: usize = 3;

pub struct Candidate {
    pub id: String,
    pub source: FoodSource,
    pub name: String,
    pub brand: Option<String>,
    pub aliases: Option<String>,
    pub kcal: f64,
    pub report_count: i32,
    pub is_generic: bool,
    pub has_serving: bool,
}

pub async fn fetch_candidates(
    connection: &mut PgConnection,
    query: &SearchQuery,
) -> sqlx::Result<Vec<Candidate>> {
    let all_clauses = query.clauses.iter().collect_vec();
    let mut required_clauses = all_clauses.clone();
    required_clauses.retain(|clause| !clause.is_optional);

    let generic_tsquery = format_conjunction(&required_clauses, usize::MAX);
    let product_tsquery = format_conjunction(&all_clauses, usize::MAX);
    let candidates = fetch_matches(connection, &generic_tsquery, &product_tsquery).await?;
    if !candidates.is_empty() || query.mode == SearchMode::WholeWords {
        return Ok(candidates);
    }

    let relaxed_tsquery = match required_clauses.len() {
        1 => generic_tsquery,
        clause_count @ ..=MAX_RELAXED_CLAUSE_COUNT => (required_clauses.into_iter())
            .combinations(clause_count - 1)
            .filter_map(|clauses| format_conjunction(&clauses, MAX_RELAXED_ALTERNATIVE_COUNT))
            .reduce(|first, second| format!("{first} | {second}")),
        _ => return Ok(candidates),
    };
    fetch_matches(connection, &relaxed_tsquery, &relaxed_tsquery).await
}

/// Returns `None` if a clause matches no term. Terms are ASCII letters and digits, which need no
/// quoting in a `tsquery`.
fn format_conjunction(clauses: &[&Clause], max_alternative_count: usize) -> Option<String> {
    let format_clause = |clause: &&Clause| {
        let mut alternatives = clause
            .alternatives
            .iter()
            .take(max_alternative_count)
            .map(|item| item.terms.join(" & "));
        format!("({})", alternatives.join(" | "))
    };
    clauses
        .iter()
        .all(|clause| !clause.alternatives.is_empty())
        .then(|| clauses.iter().map(format_clause).join(" & "))
}

/// Returns the most reported and shortest generic foods, then products from short names to long.
/// Products are omitted if the generic foods reach their limit, since none would rank among them.
///
/// Each `tsquery` is in a subquery to hide its selectivity from the planner, which would otherwise
/// scan the whole table for frequent terms that rarely occur together.
async fn fetch_matches(
    connection: &mut PgConnection,
    generic_tsquery: &Option<String>,
    product_tsquery: &Option<String>,
) -> sqlx::Result<Vec<Candidate>> {
    sqlx::query_as!(
        Candidate,
        r#"WITH generic_foods AS (
               SELECT * FROM foods
               WHERE search_tier = 0 AND search_terms @@ (SELECT $1::text::tsquery)
               ORDER BY octet_length(name) - 8 * ln(1 + report_count::float8) LIMIT $3
           ), product_query AS (
               SELECT $2::text::tsquery WHERE (SELECT count(*) FROM generic_foods) < $3
           )
           SELECT id AS "id!", source AS "source!: _", name AS "name!", brand, aliases,
                  kcal AS "kcal!", report_count AS "report_count!", search_tier = 0 AS "is_generic!",
                  portions <> '[]' AS "has_serving!"
           FROM (
               TABLE generic_foods
               UNION ALL
               SELECT * FROM foods WHERE search_tier = 1 AND search_terms @@ (TABLE product_query)
               UNION ALL
               SELECT * FROM foods WHERE search_tier = 2 AND search_terms @@ (TABLE product_query)
               UNION ALL
               SELECT * FROM foods WHERE search_tier = 3 AND search_terms @@ (TABLE product_query)
           ) AS matches
           LIMIT $4"#,
        generic_tsquery.as_deref(),
        product_tsquery.as_deref(),
        MAX_GENERIC_COUNT,
        MAX_CANDIDATE_COUNT,
    )
    .fetch_all(connection)
    .await
}
