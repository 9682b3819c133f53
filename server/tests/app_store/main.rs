mod live_status;
mod signed_transactions;
mod signer;
#[path = "../support/mod.rs"]
mod support;
