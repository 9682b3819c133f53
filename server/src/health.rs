use axum::extract::State;
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiResult, ErrorBody},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

/// Check that the database answers
#[utoipa::path(get, path = "/health", responses(
    (status = 200, description = "The database answers"),
    (status = 503, description = "The database is unavailable", body = ErrorBody),
))]
async fn check_health(State(pool): State<PgPool>) -> ApiResult<()> {
    sqlx::query!("SELECT 1 AS one").fetch_one(&pool).await?;
    Ok(())
}
