//! Per-client request throttling, counted in the memory of each replica.

use std::{
    net::{IpAddr, Ipv6Addr, SocketAddr},
    num::NonZeroU32,
    sync::Arc,
    time::Duration,
};

use axum::{
    extract::ConnectInfo,
    http::{Request, header},
    response::{IntoResponse, Response},
};
use ipnet::IpNet;
use tower_governor::{
    GovernorError, GovernorLayer, governor::GovernorConfigBuilder, key_extractor::KeyExtractor,
};
use utoipa_axum::router::OpenApiRouter;

use crate::{error::ApiError, state::AppState};

const ONE_MINUTE: Duration = Duration::from_mins(1);
const ONE_HOUR: Duration = Duration::from_hours(1);
/// One IPv6 client controls a whole /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

#[derive(Clone, clap::Args)]
pub struct ThrottleConfig {
    /// Requests per minute and client to /foods
    #[arg(long, env, default_value = "600")]
    food_requests_per_minute: NonZeroU32,

    /// Requests per minute and client to /installs, /entitlement, /ai/scan and /ai/ask together
    #[arg(long, env, default_value = "120")]
    access_requests_per_minute: NonZeroU32,

    /// Requests per hour and client to /ai/reports, each of which sends a mail
    #[arg(long, env, default_value = "10")]
    report_requests_per_hour: NonZeroU32,

    /// Comma-separated CIDR ranges of the reverse proxies whose X-Forwarded-For is trusted
    #[arg(long, env, value_delimiter = ',')]
    trusted_proxies: Vec<IpNet>,
}

/// Routes that share one rate limit.
pub enum RouteGroup {
    Food,
    Access,
    Report,
}

/// Applies the group's limit as a token bucket that holds the requests of one interval.
pub fn apply_throttle(
    config: &ThrottleConfig,
    group: RouteGroup,
    router: OpenApiRouter<AppState>,
) -> OpenApiRouter<AppState> {
    let (request_count, interval) = match group {
        RouteGroup::Food => (config.food_requests_per_minute, ONE_MINUTE),
        RouteGroup::Access => (config.access_requests_per_minute, ONE_MINUTE),
        RouteGroup::Report => (config.report_requests_per_hour, ONE_HOUR),
    };
    let governor_config = GovernorConfigBuilder::default()
        .period(interval / request_count.get())
        .burst_size(request_count.get())
        .key_extractor(ClientAddressExtractor {
            trusted_proxies: config.trusted_proxies.as_slice().into(),
        })
        .finish()
        .expect("period and burst_size are nonzero");

    // The limiter keeps an entry for every client address until it is evicted.
    let weak_limiter = Arc::downgrade(governor_config.limiter());
    tokio::spawn(async move {
        while let Some(limiter) = weak_limiter.upgrade() {
            limiter.retain_recent();
            limiter.shrink_to_fit();
            tokio::time::sleep(ONE_MINUTE).await;
        }
    });
    router.layer(GovernorLayer::new(governor_config).error_handler(create_error_response))
}

fn create_error_response(error: GovernorError) -> Response {
    match error {
        GovernorError::TooManyRequests { wait_time, .. } => {
            // `wait_time` is rounded down to whole seconds.
            let headers = [(header::RETRY_AFTER, wait_time + 1)];
            (headers, ApiError::RateLimited).into_response()
        }
        error => ApiError::Internal(error.into()).into_response(),
    }
}

#[derive(Clone)]
struct ClientAddressExtractor {
    trusted_proxies: Arc<[IpNet]>,
}

impl ClientAddressExtractor {
    fn is_trusted_proxy(&self, address: IpAddr) -> bool {
        let mut ranges = self.trusted_proxies.iter();
        ranges.any(|range| range.contains(&address))
    }
}

impl KeyExtractor for ClientAddressExtractor {
    type Key = IpAddr;

    /// Reads X-Forwarded-For from the right, because the client can forge the entries on the left.
    fn extract<T>(&self, request: &Request<T>) -> Result<IpAddr, GovernorError> {
        let ConnectInfo(peer) = request
            .extensions()
            .get::<ConnectInfo<SocketAddr>>()
            .ok_or(GovernorError::UnableToExtractKey)?;
        let header_values = request.headers().get_all("x-forwarded-for").iter();
        let mut forwarded_addresses = header_values
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
            .rev()
            .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

        let mut address = peer.ip().to_canonical();
        while self.is_trusted_proxy(address)
            && let Some(forwarded_address) = forwarded_addresses.next()
        {
            address = forwarded_address.to_canonical();
        }
        Ok(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).into(),
        })
    }
}
