//! Length limits for text, counted in characters.

use std::ops::RangeInclusive;

use crate::error::{ApiError, ApiResult};

/// Returns `text` without surrounding whitespace, if its character count is then within `limits`.
pub fn validate_text<'a>(
    field_name: &str,
    text: &'a str,
    limits: RangeInclusive<usize>,
) -> ApiResult<&'a str> {
    let text = text.trim();
    let character_count = text.chars().count();
    if !limits.contains(&character_count) {
        return Err(ApiError::InvalidRequest(format!(
            "{field_name} must have {} to {} characters, got {character_count}",
            limits.start(),
            limits.end()
        )));
    }
    Ok(text)
}

/// Truncates `text` to `max_length` characters, at a word boundary if it has one.
pub fn truncate_at_word(text: &str, max_length: usize) -> &str {
    match text.char_indices().nth(max_length) {
        None => text,
        Some((end, ' ')) => &text[..end],
        Some((end, _)) => &text[..text[..end].rfind(' ').unwrap_or(end)],
    }
}
