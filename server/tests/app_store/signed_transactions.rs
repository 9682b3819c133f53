use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    signer::{Signer, parse_date},
    support::{TestServer, get_start_error, insert_quota_uses, write_temporary_file},
};

/// Redeems each transaction in order as a new install, and returns the last entitlement.
async fn redeem_transactions(pool: &PgPool, transactions: &[Value]) -> Value {
    let signer = Signer::generate_chain();
    let server = signer.create_server(pool, &[]);
    let mut entitlement = Value::Null;
    for transaction in transactions {
        let receipt = signer.create_receipt(transaction.clone());
        entitlement = server.redeem_receipt(&receipt).await;
    }
    entitlement
}

/// Redeems a transaction that expired in 2025, with renewal info signed by `renewal_signer`.
async fn redeem_expired_transaction(
    pool: &PgPool,
    renewal_signer: Option<&Signer>,
    renewal_info: Value,
) -> Value {
    let signer = Signer::generate_chain();
    let mut receipt = signer.create_receipt(json!({"expiresDate": parse_date("2025-04-01")}));
    receipt["renewalInfo"] = json!(
        renewal_signer
            .unwrap_or(&signer)
            .sign_renewal_info(renewal_info)
    );
    signer
        .create_server(pool, &[])
        .redeem_receipt(&receipt)
        .await
}

#[sqlx::test]
async fn valid_transaction_grants_full_access_until_its_expiry(pool: PgPool) {
    let entitlement = redeem_transactions(&pool, &[json!({})]).await;

    assert_eq!(entitlement["fullAccess"], true);
    assert_eq!(entitlement["expiresAt"], "2100-01-01T00:00:00Z");
}

#[sqlx::test]
async fn unconfigured_store_grants_nothing(pool: PgPool) {
    let receipt = Signer::generate_chain().create_receipt(json!({}));

    let entitlement = TestServer::new(&pool, &[]).redeem_receipt(&receipt).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn chain_to_another_root_grants_nothing(pool: PgPool) {
    let server = Signer::generate_chain().create_server(&pool, &[]);
    let receipt = Signer::generate_chain().create_receipt(json!({}));

    assert_eq!(server.redeem_receipt(&receipt).await["fullAccess"], false);
}

#[sqlx::test]
async fn leaf_without_the_receipt_signer_oid_grants_nothing(pool: PgPool) {
    let signer = Signer::generate_with_leaf_oid(None);
    let server = signer.create_server(&pool, &[]);

    let entitlement = server
        .redeem_receipt(&signer.create_receipt(json!({})))
        .await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn payload_with_the_signature_of_another_payload_grants_nothing(pool: PgPool) {
    let signer = Signer::generate_chain();
    let server = signer.create_server(&pool, &[]);
    let expired = signer.sign_transaction(json!({"expiresDate": parse_date("2025-04-01")}));
    let active = signer.sign_transaction(json!({}));
    let (signing_input, _) = active.rsplit_once('.').unwrap();
    let (_, signature) = expired.rsplit_once('.').unwrap();
    let receipt = json!({"store": "app_store", "token": format!("{signing_input}.{signature}")});

    assert_eq!(server.redeem_receipt(&receipt).await["fullAccess"], false);
}

#[sqlx::test]
async fn unsigned_or_malformed_token_grants_nothing(pool: PgPool) {
    let signer = Signer::generate_chain();
    let server = signer.create_server(&pool, &[]);
    let transaction = signer.sign_transaction(json!({}));
    let payload = transaction.split('.').nth(1).unwrap();
    let unsigned = format!("{}.{payload}.", URL_SAFE_NO_PAD.encode(r#"{"alg":"none"}"#));
    for token in [&unsigned, "", "a.b.c", "\u{0}"] {
        let receipt = json!({"store": "app_store", "token": token});

        assert_eq!(
            server.redeem_receipt(&receipt).await["fullAccess"],
            false,
            "{token:?}"
        );
    }
}

#[sqlx::test]
async fn transaction_for_another_app_product_or_environment_grants_nothing(pool: PgPool) {
    for overrides in [
        json!({"bundleId": "com.example.other"}),
        json!({"productId": "another_product"}),
        json!({"environment": "Sandbox"}),
        json!({"environment": "Xcode"}),
        json!({"environment": "LocalTesting"}),
    ] {
        let entitlement = redeem_transactions(&pool, std::slice::from_ref(&overrides)).await;

        assert_eq!(entitlement["fullAccess"], false, "{overrides}");
    }
}

#[sqlx::test]
async fn sandbox_transaction_grants_full_access_when_enabled(pool: PgPool) {
    let signer = Signer::generate_chain();
    let server = signer.create_server(&pool, &["--app-store-allow-sandbox"]);
    let receipt = signer.create_receipt(json!({"environment": "Sandbox"}));

    assert_eq!(server.redeem_receipt(&receipt).await["fullAccess"], true);
}

#[sqlx::test]
async fn expired_transaction_grants_nothing(pool: PgPool) {
    let expired = json!({"expiresDate": parse_date("2025-04-01")});

    assert_eq!(
        redeem_transactions(&pool, &[expired]).await["fullAccess"],
        false
    );
}

#[sqlx::test]
async fn revoked_transaction_grants_nothing(pool: PgPool) {
    let revoked = json!({"revocationDate": parse_date("2025-02-01")});

    assert_eq!(
        redeem_transactions(&pool, &[revoked]).await["fullAccess"],
        false
    );
}

#[sqlx::test]
async fn replaying_a_transaction_signed_before_the_refund_grants_nothing(pool: PgPool) {
    let revoked = json!({"revocationDate": parse_date("2025-02-01")});
    let original = json!({"signedDate": parse_date("2025-01-01")});

    let entitlement = redeem_transactions(&pool, &[revoked, original]).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn renewal_extends_an_expired_subscription(pool: PgPool) {
    let expired = json!({"expiresDate": parse_date("2025-04-01")});
    let renewal = json!({"purchaseDate": parse_date("2025-04-01")});

    let entitlement = redeem_transactions(&pool, &[expired, renewal]).await;

    assert_eq!(entitlement["fullAccess"], true);
}

#[sqlx::test]
async fn transaction_of_an_earlier_period_does_not_undo_a_renewal(pool: PgPool) {
    let renewal = json!({"purchaseDate": parse_date("2025-04-01")});
    let expired =
        json!({"expiresDate": parse_date("2025-04-01"), "signedDate": parse_date("2025-07-01")});

    let entitlement = redeem_transactions(&pool, &[renewal, expired]).await;

    assert_eq!(entitlement["fullAccess"], true);
}

#[sqlx::test]
async fn renewal_keeps_the_quota_uses(pool: PgPool) {
    redeem_transactions(&pool, &[json!({})]).await;
    insert_quota_uses(&pool, "ask", 50, TimeDelta::zero()).await;
    let renewal = json!({"transactionId": "2000000003", "purchaseDate": parse_date("2025-04-01")});

    let entitlement = redeem_transactions(&pool, &[renewal]).await;

    assert_eq!(entitlement["usage"]["asks"]["used"], 50);
}

#[sqlx::test]
async fn grace_period_extends_access(pool: PgPool) {
    let renewal_info = json!({"gracePeriodExpiresDate": parse_date("2099-01-01")});

    let entitlement = redeem_expired_transaction(&pool, None, renewal_info).await;

    assert_eq!(entitlement["fullAccess"], true);
    assert_eq!(entitlement["expiresAt"], "2099-01-01T00:00:00Z");
}

#[sqlx::test]
async fn grace_period_of_another_subscription_grants_nothing(pool: PgPool) {
    let renewal_info =
        json!({"gracePeriodExpiresDate": parse_date("2099-01-01"), "originalTransactionId": "9"});

    let entitlement = redeem_expired_transaction(&pool, None, renewal_info).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn forged_grace_period_grants_nothing(pool: PgPool) {
    let renewal_info = json!({"gracePeriodExpiresDate": parse_date("2099-01-01")});

    let entitlement =
        redeem_expired_transaction(&pool, Some(&Signer::generate_chain()), renewal_info).await;

    assert_eq!(entitlement["fullAccess"], false);
}

#[sqlx::test]
async fn renewal_info_states_whether_the_subscription_renews(pool: PgPool) {
    for (status, expected) in [(0, false), (1, true)] {
        let renewal_info = json!({"autoRenewStatus": status});

        let entitlement = redeem_expired_transaction(&pool, None, renewal_info).await;

        assert_eq!(entitlement["willRenew"], expected);
    }
}

#[sqlx::test]
async fn refuses_to_start_with_a_root_certificate_that_is_not_der(pool: PgPool) {
    let file = write_temporary_file("-----BEGIN CERTIFICATE-----");
    let flags = [
        "--app-store-app-id=1",
        "--app-store-root-certificate-file",
        file.path().to_str().unwrap(),
    ];

    assert_eq!(
        get_start_error(&pool, &flags),
        "APP_STORE_ROOT_CERTIFICATE_FILE is not a DER certificate"
    );
}
