use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    text::validate_text,
};

pub const MAX_MESSAGE_LENGTH: usize = 5000;
const MAX_QUESTION_LENGTH: usize = 1000;
const MAX_HISTORY_LENGTH: usize = 6;

#[derive(Deserialize, ToSchema)]
pub struct AskRequest {
    #[schema(min_length = 1, max_length = 1000)]
    pub text: String,
    #[schema(nullable = false)]
    pub context: Option<DayTotals>,
    /// The messages before `text`, oldest first.
    #[serde(default)]
    #[schema(max_items = 6)]
    pub history: Vec<HistoryMessage>,
}

/// Today's totals and the daily targets, sent only when the user attaches them.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayTotals {
    #[schema(minimum = 0)]
    pub kcal: f64,
    #[schema(minimum = 0)]
    pub protein_g: f64,
    #[schema(minimum = 0)]
    pub carbs_g: f64,
    #[schema(minimum = 0)]
    pub fat_g: f64,
    #[schema(minimum = 0)]
    pub water_ml: Option<f64>,
    #[schema(minimum = 0)]
    pub kcal_target: Option<f64>,
    #[schema(minimum = 0)]
    pub protein_target_g: Option<f64>,
    #[schema(minimum = 0)]
    pub carbs_target_g: Option<f64>,
    #[schema(minimum = 0)]
    pub fat_target_g: Option<f64>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum MessageRole {
    User,
    Assistant,
}

#[derive(Deserialize, ToSchema)]
pub struct HistoryMessage {
    pub role: MessageRole,
    #[schema(min_length = 1, max_length = 5000)]
    pub text: String,
}

impl DayTotals {
    /// Returns each supplied value with its description.
    pub fn list_values(&self) -> impl Iterator<Item = (f64, &'static str)> {
        [
            (Some(self.kcal), "kcal eaten"),
            (Some(self.protein_g), "g protein"),
            (Some(self.carbs_g), "g carbohydrate"),
            (Some(self.fat_g), "g fat"),
            (self.water_ml, "ml water"),
            (self.kcal_target, "kcal daily target"),
            (self.protein_target_g, "g daily protein target"),
            (self.carbs_target_g, "g daily carbohydrate target"),
            (self.fat_target_g, "g daily fat target"),
        ]
        .into_iter()
        .filter_map(|(value, description)| Some((value?, description)))
    }
}

impl AskRequest {
    pub fn validate_limits(&self) -> ApiResult<()> {
        validate_text("text", &self.text, 1..=MAX_QUESTION_LENGTH)?;
        if self.history.len() > MAX_HISTORY_LENGTH {
            return Err(ApiError::InvalidRequest(format!(
                "history must have at most {MAX_HISTORY_LENGTH} messages, got {}",
                self.history.len()
            )));
        }
        for message in &self.history {
            validate_text("history[].text", &message.text, 1..=MAX_MESSAGE_LENGTH)?;
        }
        let mut totals = self.context.iter().flat_map(DayTotals::list_values);
        if totals.any(|(value, _)| value < 0.0) {
            return Err(ApiError::InvalidRequest(
                "context values must not be negative".into(),
            ));
        }
        Ok(())
    }
}
