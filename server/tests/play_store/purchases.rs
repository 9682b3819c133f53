use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::{
    mock::{
        MockPlayStore, PURCHASES_PATH, create_linked_purchase, create_purchase, create_receipt,
        create_unacknowledged_purchase, start_with_subscriber,
    },
    support::{TestServer, insert_quota_uses},
};

#[sqlx::test]
async fn active_purchase_grants_full_access(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;

    let entitlement = store
        .redeem_purchase("abc.AO-J1O_x", &create_purchase("ACTIVE"))
        .await;

    let expected = json!({
        "fullAccess": true,
        "expiresAt": "2100-01-01T00:00:00Z",
        "willRenew": true,
        "usage": {
            "scans": {"used": 0, "limit": 30, "resetsOn": null},
            "asks": {"used": 0, "limit": 50, "resetsOn": null},
        },
    });
    assert_eq!(entitlement, expected);
}

#[sqlx::test]
async fn subscription_state_decides_access(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    for (state, expected) in [
        ("ACTIVE", true),
        ("IN_GRACE_PERIOD", true),
        ("CANCELED", true),
        ("ON_HOLD", false),
        ("PAUSED", false),
        ("EXPIRED", false),
        ("PENDING", false),
        ("PENDING_PURCHASE_CANCELED", false),
        ("UNSPECIFIED", false),
    ] {
        let entitlement = store.redeem_purchase(state, &create_purchase(state)).await;

        assert_eq!(entitlement["fullAccess"], expected, "{state}");
    }
}

#[sqlx::test]
async fn cancelled_purchase_grants_nothing_after_its_expiry(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    let mut purchase = create_purchase("CANCELED");
    purchase["lineItems"][0]["expiryTime"] = json!("2020-01-01T00:00:00.123Z");

    let entitlement = store.redeem_purchase("a", &purchase).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn omitted_auto_renew_flag_means_no_renewal(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    let mut purchase = create_purchase("CANCELED");
    purchase["lineItems"][0]["autoRenewingPlan"] = json!({});

    let entitlement = store.redeem_purchase("a", &purchase).await;

    assert_eq!(entitlement["willRenew"], false);
}

#[sqlx::test]
async fn another_product_grants_nothing(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    let mut purchase = create_purchase("ACTIVE");
    purchase["lineItems"][0]["productId"] = json!("another_product");

    let entitlement = store.redeem_purchase("a", &purchase).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn token_that_google_rejects_grants_nothing(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    for status in [400, 404, 410] {
        store.fail_once("/subscriptionsv2/", status).await;

        assert_eq!(
            store.redeem_token("a").await["fullAccess"],
            false,
            "{status}"
        );
    }
}

#[sqlx::test]
async fn url_variants_of_a_valid_token_grant_nothing(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    for token in ["a?1", "a#1", "x/../a", "a\n", "%61", "..", ""] {
        assert_eq!(
            store.redeem_token(token).await["fullAccess"],
            false,
            "{token:?}"
        );
    }
}

#[sqlx::test]
async fn unconfigured_store_grants_nothing(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);

    let entitlement = server.redeem_receipt(&create_receipt("a")).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn revocation_ends_access_for_tokens_already_issued(pool: PgPool) {
    let (store, token) = start_with_subscriber(&pool).await;
    store.reset_responses().await;

    store
        .redeem_purchase("a", &create_purchase("EXPIRED"))
        .await;

    assert_eq!(
        store.server.get_entitlement(&token).await.body["fullAccess"],
        false
    );
}

#[sqlx::test]
async fn new_install_with_the_same_receipt_shares_the_quota(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    insert_quota_uses(&pool, "scan", 30, TimeDelta::zero()).await;

    let entitlement = store.redeem_token("a").await;

    assert_eq!(entitlement["usage"]["scans"]["used"], 30);
}

#[sqlx::test]
async fn acknowledges_a_new_purchase(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;

    store
        .redeem_purchase("a", &create_unacknowledged_purchase("ACTIVE"))
        .await;

    let path = format!("{PURCHASES_PATH}/subscriptions/full_access_3_months/tokens/a:acknowledge");
    assert_eq!(store.find_requests(&path).await.len(), 1);
}

#[sqlx::test]
async fn does_not_acknowledge_twice(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;

    assert_eq!(store.find_requests(":acknowledge").await.len(), 0);
}

#[sqlx::test]
async fn does_not_acknowledge_an_unpaid_purchase(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;

    store
        .redeem_purchase("a", &create_unacknowledged_purchase("PENDING"))
        .await;

    assert_eq!(store.find_requests(":acknowledge").await.len(), 0);
}

#[sqlx::test]
async fn linked_purchase_inherits_the_quota_uses(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    insert_quota_uses(&pool, "scan", 12, TimeDelta::zero()).await;

    let entitlement = store
        .redeem_purchase("b", &create_linked_purchase("ACTIVE", "a"))
        .await;

    assert_eq!(entitlement["usage"]["scans"]["used"], 12);
}

#[sqlx::test]
async fn replaced_token_grants_nothing_even_if_reported_active(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    store
        .redeem_purchase("b", &create_linked_purchase("ACTIVE", "a"))
        .await;

    assert_eq!(store.redeem_token("a").await["fullAccess"], false);
}

#[sqlx::test]
async fn unpaid_replacement_leaves_the_linked_token_in_force(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    store
        .redeem_purchase("b", &create_linked_purchase("PENDING", "a"))
        .await;

    assert_eq!(store.redeem_token("a").await["fullAccess"], true);
}
