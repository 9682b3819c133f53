use axum::{
    Json,
    extract::State,
    http::{HeaderName, header},
};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{barcode, food::Food, search};
use crate::{
    error::{ApiError, ApiResult, ErrorBody},
    extract::{Path, Query},
    state::AppState,
    text::validate_text,
};

const RESULT_LIMIT: i64 = 25;
const CACHE_HEADERS: [(HeaderName, &str); 1] = [(header::CACHE_CONTROL, "public, max-age=3600")];

type CachedJson<T> = ([(HeaderName, &'static str); 1], Json<T>);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_foods))
        .routes(routes!(get_food_by_barcode))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchParameters {
    #[param(min_length = 2, max_length = 100)]
    q: String,
}

/// Search the catalog by name and brand
#[utoipa::path(get, path = "/foods/search", params(SearchParameters), responses(
    (status = 200, description = "Up to 25 foods, best match first", body = Vec<Food>),
    (status = "default", description = "Error", body = ErrorBody),
))]
async fn search_foods(
    State(pool): State<PgPool>,
    Query(parameters): Query<SearchParameters>,
) -> ApiResult<CachedJson<Vec<Food>>> {
    let text = validate_text("q", &parameters.q, 2..=100)?;
    let foods = search::search_foods(&pool, text, RESULT_LIMIT).await?;
    Ok((CACHE_HEADERS, Json(foods)))
}

/// Look up a packaged product
#[utoipa::path(get, path = "/foods/barcode/{ean}",
    params(("ean" = String, Path, description = "8, 12, 13 or 14 digits", pattern = "^([0-9]{8}|[0-9]{12,14})$")),
    responses(
        (status = 200, description = "The product", body = Food),
        (status = "default", description = "Error; 404 for an unknown code", body = ErrorBody),
    ),
)]
async fn get_food_by_barcode(
    State(pool): State<PgPool>,
    Path(ean): Path<String>,
) -> ApiResult<CachedJson<Food>> {
    let key = barcode::normalize_barcode(&ean)
        .ok_or_else(|| ApiError::InvalidRequest("ean must have 8, 12, 13 or 14 digits".into()))?;
    let food = barcode::find_food_by_barcode(&pool, &key).await?;
    Ok((
        CACHE_HEADERS,
        Json(food.ok_or(ApiError::NotFound("barcode"))?),
    ))
}
