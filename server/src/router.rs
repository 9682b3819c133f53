//! Assembles the routes, their middleware and the OpenAPI document.

use std::time::Duration;

use axum::{
    Router,
    extract::{MatchedPath, Request, State},
    http::{Method, header},
    middleware::{self, Next},
    response::{IntoResponse, Response},
};
use tower_http::{
    catch_panic::CatchPanicLayer,
    cors::CorsLayer,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use utoipa::{
    Modify, OpenApi,
    openapi::security::{Http, HttpAuthScheme, SecurityScheme},
};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    ai,
    config::ServeConfig,
    entitlements,
    error::{ApiError, ApiResult},
    foods, health, installs,
    state::AppState,
    throttle::{RouteGroup, apply_throttle},
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
const AI_REQUEST_TIMEOUT: Duration = Duration::from_secs(90);

#[derive(OpenApi)]
#[openapi(modifiers(&BearerScheme), info(
    title = "Platenote API",
    description = "Food catalog, Full Access and AI features"
))]
struct ApiDocument;

struct BearerScheme;

impl Modify for BearerScheme {
    fn modify(&self, document: &mut utoipa::openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        let components = document.components.get_or_insert_default();
        components.add_security_scheme("bearer", scheme);
    }
}

type ApiRouter = OpenApiRouter<AppState>;

fn create_api_router(throttle: impl Fn(RouteGroup, ApiRouter) -> ApiRouter) -> ApiRouter {
    let timeout_layer = |duration| middleware::from_fn_with_state(duration, enforce_timeout);
    let food_routes = foods::create_router().layer(timeout_layer(REQUEST_TIMEOUT));
    let access_routes = installs::create_router()
        .merge(entitlements::create_router())
        .layer(timeout_layer(REQUEST_TIMEOUT))
        .merge(ai::create_router().layer(timeout_layer(AI_REQUEST_TIMEOUT)));
    let report_routes = ai::create_report_router().layer(timeout_layer(REQUEST_TIMEOUT));
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(health::create_router().layer(timeout_layer(REQUEST_TIMEOUT)))
        .merge(throttle(RouteGroup::Food, food_routes))
        .merge(throttle(RouteGroup::Access, access_routes))
        .merge(throttle(RouteGroup::Report, report_routes))
}

pub fn create_openapi_document() -> utoipa::openapi::OpenApi {
    create_api_router(|_, routes| routes).into_openapi()
}

pub fn create_router(config: &ServeConfig, state: AppState) -> Router {
    let api_router =
        create_api_router(|group, routes| apply_throttle(&config.throttle, group, routes));
    let mut router = Router::from(api_router)
        .fallback(async || ApiError::NotFound("route"))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow::anyhow!("a handler panicked")).into_response()
        }))
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_response(DefaultOnResponse::new().level(Level::INFO)),
        );
    if !config.cors_origins.is_empty() {
        router = router.layer(
            CorsLayer::new()
                .allow_origin(config.cors_origins.clone())
                .allow_methods([Method::GET, Method::POST])
                .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE]),
        );
    }
    router.with_state(state)
}

/// Records the route template, because the URL contains search text and barcodes.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn enforce_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| ApiError::Timeout)
}
