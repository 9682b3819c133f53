//! A generated certificate chain with the App Store's structure, and the payloads that it signs.

use base64::{Engine, engine::general_purpose::STANDARD};
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    KeyUsagePurpose, PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384,
};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestServer, write_temporary_file};

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const RECEIPT_SIGNER_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [5, 0];

pub struct Signer {
    root_certificate: Vec<u8>,
    header: Header,
    leaf_key: EncodingKey,
}

fn create_certificate_params(common_name: &str, oid: Option<&[u64]>) -> CertificateParams {
    let mut params = CertificateParams::default();
    params
        .distinguished_name
        .push(DnType::CommonName, common_name);
    let extension = oid.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.into()));
    params.custom_extensions.extend(extension);
    params
}

fn create_authority_params(common_name: &str, oid: Option<&[u64]>) -> CertificateParams {
    let mut params = create_certificate_params(common_name, oid);
    params.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
    params.key_usages = vec![KeyUsagePurpose::KeyCertSign];
    params
}

impl Signer {
    pub fn generate_chain() -> Self {
        Self::generate_with_leaf_oid(Some(RECEIPT_SIGNER_OID))
    }

    pub fn generate_with_leaf_oid(leaf_oid: Option<&[u64]>) -> Self {
        let generate_key = || KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let root_params = create_authority_params("Root", None);
        let root = CertifiedIssuer::self_signed(root_params, generate_key()).unwrap();
        let params = create_authority_params("Intermediate", Some(INTERMEDIATE_OID));
        let intermediate = CertifiedIssuer::signed_by(params, generate_key(), &root).unwrap();
        let leaf_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let leaf = create_certificate_params("Leaf", leaf_oid)
            .signed_by(&leaf_key, &intermediate)
            .unwrap();

        let mut header = Header::new(Algorithm::ES256);
        let chain = [leaf.der(), intermediate.der(), root.der()];
        header.x5c = Some(chain.map(|der| STANDARD.encode(der)).into());
        Self {
            root_certificate: root.der().to_vec(),
            header,
            leaf_key: EncodingKey::from_ec_der(&leaf_key.serialize_der()),
        }
    }

    /// Starts a server that trusts this signer's root.
    pub fn create_server(&self, pool: &PgPool, extra_flags: &[&str]) -> TestServer {
        let file = write_temporary_file(&self.root_certificate);
        let flags = [
            "--app-store-root-certificate-file",
            file.path().to_str().unwrap(),
            "--app-store-app-id=1234567890",
        ];
        TestServer::new(pool, &[&flags, extra_flags].concat())
    }

    /// Signs a transaction that expires in 2100, with the fields of `overrides` replaced.
    pub fn sign_transaction(&self, overrides: Value) -> String {
        let transaction = json!({
            "transactionId": "2000000002",
            "bundleId": "app.platenote.journal",
            "productId": "full_access_3_months",
            "purchaseDate": parse_date("2025-01-01"),
            "expiresDate": parse_date("2100-01-01"),
        });
        self.sign_payload(transaction, overrides)
    }

    pub fn sign_renewal_info(&self, overrides: Value) -> String {
        self.sign_payload(json!({"autoRenewStatus": 1}), overrides)
    }

    pub fn create_receipt(&self, overrides: Value) -> Value {
        json!({"store": "app_store", "token": self.sign_transaction(overrides)})
    }

    fn sign_payload(&self, mut payload: Value, overrides: Value) -> String {
        payload["originalTransactionId"] = json!("2000000001");
        payload["environment"] = json!("Production");
        payload["signedDate"] = json!(parse_date("2025-06-01"));
        for (name, value) in overrides.as_object().unwrap() {
            payload[name] = value.clone();
        }
        jsonwebtoken::encode(&self.header, &payload, &self.leaf_key).unwrap()
    }
}

/// Returns midnight UTC of `date` in Unix milliseconds, the App Store's date format.
pub fn parse_date(date: &str) -> i64 {
    let instant: DateTime<Utc> = format!("{date}T00:00:00Z").parse().unwrap();
    instant.timestamp_millis()
}
