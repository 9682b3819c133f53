//! The multipart body of a scan.

use axum::{
    body::Bytes,
    extract::{FromRequest, Multipart, Request, multipart::MultipartError},
    http::StatusCode,
};
use serde::{Deserialize, de::IntoDeserializer, de::value::Error as ValueError};
use utoipa::ToSchema;

use super::photo::{MAX_PHOTO_BYTES, Photo, create_size_error};
use crate::{
    error::{ApiError, ApiResult},
    text::validate_text,
};

/// Leaves room for the text fields and the multipart boundaries.
pub const MAX_FORM_BYTES: usize = MAX_PHOTO_BYTES + 16 * 1024;
const MAX_TEXT_LENGTH: usize = 500;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ScanKind {
    Meal,
    Label,
    Describe,
}

#[derive(Default, ToSchema)]
pub struct ScanForm {
    #[schema(value_type = ScanKind)]
    kind: String,
    /// Required for `meal` and `label`: a JPEG, PNG or WebP of at most 8 MB and 40 megapixels.
    #[schema(value_type = Option<String>, format = Binary, nullable = false)]
    photo: Option<Bytes>,
    /// The description for `describe`, or an optional note for `meal`.
    #[schema(max_length = 500, required = false)]
    text: String,
}

/// A validated `ScanForm`.
pub enum ScanRequest {
    Describe { text: String },
    Meal { photo: Photo, note: String },
    Label { photo: Photo },
}

impl ScanForm {
    async fn read_fields(mut multipart: Multipart) -> Result<Self, MultipartError> {
        let mut form = Self::default();
        while let Some(field) = multipart.next_field().await? {
            match field.name() {
                Some("kind") => form.kind = field.text().await?,
                Some("text") => form.text = field.text().await?,
                Some("photo") => form.photo = Some(field.bytes().await?),
                _ => {}
            }
        }
        Ok(form)
    }

    fn into_request(self) -> ApiResult<ScanRequest> {
        let kind =
            ScanKind::deserialize(self.kind.into_deserializer()).map_err(|_: ValueError| {
                ApiError::InvalidRequest("kind must be meal, label or describe".into())
            })?;
        let validate_photo = || {
            Photo::new(self.photo.ok_or_else(|| {
                ApiError::InvalidRequest("photo is required when kind is meal or label".into())
            })?)
        };
        Ok(match kind {
            ScanKind::Describe => ScanRequest::Describe {
                text: validate_text("text", &self.text, 1..=MAX_TEXT_LENGTH)?.to_owned(),
            },
            ScanKind::Meal => ScanRequest::Meal {
                photo: validate_photo()?,
                note: validate_text("text", &self.text, 0..=MAX_TEXT_LENGTH)?.to_owned(),
            },
            ScanKind::Label => ScanRequest::Label {
                photo: validate_photo()?,
            },
        })
    }
}

impl<S: Send + Sync> FromRequest<S> for ScanRequest {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| ApiError::InvalidRequest(rejection.body_text()))?;
        let form =
            ScanForm::read_fields(multipart)
                .await
                .map_err(|error| match error.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => create_size_error(),
                    _ => ApiError::InvalidRequest(error.body_text()),
                })?;
        form.into_request()
    }
}
