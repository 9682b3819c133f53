use clap::value_parser;
use lettre::message::Mailbox;
use url::Url;

use crate::labels::LabelConfig;

#[derive(Clone, clap::Args)]
pub struct AiConfig {
    #[command(flatten)]
    pub inference: InferenceConfig,

    #[command(flatten)]
    pub labels: LabelConfig,

    #[command(flatten)]
    pub reports: ReportConfig,
}

#[derive(Clone, clap::Args)]
pub struct InferenceConfig {
    /// Base URL of an OpenAI-compatible API, such as http://127.0.0.1:11434/v1; no model when unset
    #[arg(long, env, hide_env_values = true, requires = "inference_model")]
    pub inference_url: Option<Url>,

    /// Model name to send in each inference request
    #[arg(long, env, requires = "inference_url")]
    pub inference_model: Option<String>,

    /// Bearer token for the inference server
    #[arg(long, env, hide_env_values = true)]
    pub inference_api_key: Option<String>,

    /// Value of `reasoning_effort`, such as `none`; omitted when unset, as older servers reject it
    #[arg(long, env)]
    pub inference_reasoning_effort: Option<String>,

    /// Timeout of one inference request, including its time in the queue
    #[arg(long, env, default_value_t = 60, value_parser = value_parser!(u64).range(1..=75))]
    pub inference_timeout_seconds: u64,

    /// Maximum number of inference requests in flight from this process
    #[arg(long, env, default_value_t = 4, value_parser = value_parser!(u16).range(1..))]
    pub inference_concurrency: u16,
}

#[derive(Clone, clap::Args)]
pub struct ReportConfig {
    /// SMTP server for answer reports, such as smtps://user:password@mail.example.com
    #[arg(long, env, hide_env_values = true, requires_all = ["report_sender", "report_recipient"])]
    pub smtp_url: Option<String>,

    /// From address of report mail
    #[arg(long, env, requires = "smtp_url")]
    pub report_sender: Option<Mailbox>,

    /// Address that receives report mail
    #[arg(long, env, requires = "smtp_url")]
    pub report_recipient: Option<Mailbox>,
}
