mod api_client;
mod mock;
mod purchases;
#[path = "../support/mod.rs"]
mod support;
