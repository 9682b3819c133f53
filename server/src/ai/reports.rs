//! `POST /ai/reports`, which Google Play requires of an app that shows generated content.

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use axum::{
    extract::{DefaultBodyLimit, State},
    http::StatusCode,
};
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{AiServices, ask::MAX_MESSAGE_LENGTH, config::ReportConfig};
use crate::{
    error::{ApiError, ApiResult, ErrorBody},
    extract::JsonBody,
    installs::AuthenticatedInstall,
    state::AppState,
    text::validate_text,
};

const MAX_BODY_BYTES: usize = 64 * 1024;
const MAX_COMMENT_LENGTH: usize = 500;
const SMTP_TIMEOUT: Duration = Duration::from_secs(10);
const MAIL_UNAVAILABLE: ApiError = ApiError::Unavailable("report mail");

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(report_answer))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

pub struct ReportMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    recipient: Mailbox,
}

impl ReportMailer {
    /// Returns `None` when no SMTP server is configured.
    pub fn from_config(config: &ReportConfig) -> anyhow::Result<Option<Self>> {
        let (Some(url), Some(sender), Some(recipient)) = (
            &config.smtp_url,
            &config.report_sender,
            &config.report_recipient,
        ) else {
            return Ok(None);
        };
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(url).context("SMTP_URL is invalid")?;
        Ok(Some(Self {
            transport: builder.build(),
            sender: sender.clone(),
            recipient: recipient.clone(),
        }))
    }

    async fn send_report(&self, body: String) -> ApiResult<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(self.recipient.clone())
            .subject("Platenote: reported answer")
            .header(ContentType::TEXT_PLAIN)
            .body(body)
            .context("failed to build the report message")?;
        let result = tokio::time::timeout(SMTP_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| ApiError::Timeout)?;
        result.map(drop).map_err(|error| {
            // The server's reply can quote the message, so only its status code is logged.
            tracing::warn!(smtp_status = ?error.status(), "failed to send a report to SMTP_URL");
            MAIL_UNAVAILABLE
        })
    }
}

#[derive(Deserialize, ToSchema)]
struct ReportRequest {
    /// The answer that the user reports.
    #[schema(min_length = 1, max_length = 5000)]
    text: String,
    /// What the user finds wrong with it.
    #[schema(max_length = 500, nullable = false)]
    comment: Option<String>,
}

/// Mail one answer to the operator
///
/// Requires a token but no subscription, costs no quota and stores nothing.
#[utoipa::path(post, path = "/ai/reports", request_body = ReportRequest, security(("bearer" = [])), responses(
    (status = 204, description = "The SMTP server accepted the report"),
    (status = "default", description = "Error", body = ErrorBody),
))]
async fn report_answer(
    State(ai): State<Arc<AiServices>>,
    _install: AuthenticatedInstall,
    JsonBody(request): JsonBody<ReportRequest>,
) -> ApiResult<StatusCode> {
    let text = validate_text("text", &request.text, 1..=MAX_MESSAGE_LENGTH)?;
    let comment = request.comment.unwrap_or_default();
    let comment = validate_text("comment", &comment, 0..=MAX_COMMENT_LENGTH)?;
    let mailer = ai.report_mailer.as_ref().ok_or(MAIL_UNAVAILABLE)?;
    mailer
        .send_report(format!(
            "A user submitted the text below; the server has not verified it.\n\n\
             Answer:\n{text}\n\nComment:\n{comment}\n"
        ))
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
