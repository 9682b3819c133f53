//! Validation, decoding and re-encoding of an uploaded photo, all in memory.

use std::{io::Cursor, num::NonZero, sync::Arc, thread::available_parallelism};

use anyhow::Context;
use axum::body::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageReader, ImageResult, RgbImage, codecs::jpeg::JpegEncoder,
};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

pub const MAX_PHOTO_BYTES: usize = 8 * 1024 * 1024;
const MAX_PIXEL_COUNT: u64 = 40_000_000;
/// In pixels. Bounds the context tokens that an image uses.
const MAX_MODEL_SIDE: u32 = 1280;
const MODEL_JPEG_QUALITY: u8 = 85;

/// An encoded image whose header is valid and within the limits.
pub struct Photo(Bytes);

impl Photo {
    /// Reads only the header, so an oversized image is refused before its pixels are allocated.
    pub fn new(bytes: Bytes) -> ApiResult<Self> {
        if bytes.len() > MAX_PHOTO_BYTES {
            return Err(create_size_error());
        }
        let (width, height) = create_decoder(&bytes)
            .map_err(|_| create_format_error())?
            .dimensions();
        if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
            return Err(ApiError::PayloadTooLarge(format!(
                "photo must have at most 40 megapixels, got {width}x{height}"
            )));
        }
        Ok(Self(bytes))
    }
}

pub fn create_size_error() -> ApiError {
    ApiError::PayloadTooLarge("photo must be at most 8 MB".into())
}

fn create_format_error() -> ApiError {
    ApiError::InvalidRequest("photo is not a valid JPEG, PNG or WebP image".into())
}

fn create_decoder(bytes: &[u8]) -> ImageResult<impl ImageDecoder> {
    ImageReader::new(Cursor::new(bytes))
        .with_guessed_format()?
        .into_decoder()
}

/// Runs image work off the async threads, one image a core, which bounds its peak memory.
pub struct PhotoProcessor {
    task_permits: Arc<Semaphore>,
}

impl PhotoProcessor {
    pub fn new() -> Self {
        let core_count = available_parallelism().map_or(1, NonZero::get);
        Self {
            task_permits: Arc::new(Semaphore::new(core_count)),
        }
    }

    /// Returns the image, rotated as its Exif orientation states.
    pub async fn decode_photo(&self, photo: Photo) -> ApiResult<Arc<DynamicImage>> {
        self.run_blocking(move || {
            let mut decoder = create_decoder(&photo.0)?;
            let orientation = decoder.orientation()?;
            let mut image = DynamicImage::from_decoder(decoder)?;
            image.apply_orientation(orientation);
            Ok(Arc::new(image))
        })
        .await
    }

    /// The result has no metadata, so a location in the upload does not reach the model.
    pub async fn encode_jpeg(&self, image: Arc<DynamicImage>) -> ApiResult<Vec<u8>> {
        self.run_blocking(move || {
            let mut jpeg = Vec::new();
            JpegEncoder::new_with_quality(&mut jpeg, MODEL_JPEG_QUALITY)
                .encode_image(&reduce_image(&image))?;
            Ok(jpeg)
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ImageResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        // The task owns the permit, because it continues after its request is cancelled.
        let permit = self.task_permits.clone().acquire_owned().await;
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await
        .context("the image task panicked")?
        .map_err(|_| create_format_error())
    }
}

fn reduce_image(image: &DynamicImage) -> RgbImage {
    if image.width().max(image.height()) > MAX_MODEL_SIDE {
        image.thumbnail(MAX_MODEL_SIDE, MAX_MODEL_SIDE).into_rgb8()
    } else {
        image.to_rgb8()
    }
}
