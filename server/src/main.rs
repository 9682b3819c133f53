use std::io::IsTerminal;

use clap::{Parser, Subcommand};
use platenote_server::{
    config::{DatabaseConfig, ServeConfig},
    database,
    foods::import::{self, ImportArguments},
    router, serve,
};
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about = "The Platenote API server")]
struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations and serve the HTTP API
    Serve(Box<ServeConfig>),
    /// Load a file into the food catalog
    ImportFoods {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        arguments: ImportArguments,
    },
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| "info,sqlx=error,tokio_cron_scheduler=warn".into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();

    match Cli::parse().command {
        Command::Serve(config) => serve::run_server(*config).await,
        Command::ImportFoods {
            database,
            arguments,
        } => {
            let pool = database::open_database(&database).await?;
            println!("{}", import::import_foods(&pool, &arguments).await?);
            Ok(())
        }
        Command::Openapi => {
            println!("{}", router::create_openapi_document().to_pretty_json()?);
            Ok(())
        }
    }
}
