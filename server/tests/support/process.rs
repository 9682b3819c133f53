//! Runs the server binary on a loopback port, against a per-test database.

use std::process::{ExitStatus, Stdio};

use sqlx::PgPool;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
    task::JoinHandle,
};
use url::Url;

use super::DEFAULT_FLAGS;

/// The `application_name` of the process's PostgreSQL connections.
pub const APPLICATION_NAME: &str = "server_process";

pub struct ServerProcess {
    /// The socket address that the process listens on.
    pub address: String,
    child: Child,
    log: JoinHandle<String>,
}

impl ServerProcess {
    /// Returns once the process listens. It accepts the tokens that a `TestServer` issues.
    pub async fn start_server(pool: &PgPool, flags: &[&str]) -> Self {
        let mut database_url = Url::parse(&std::env::var("DATABASE_URL").unwrap()).unwrap();
        database_url.set_path(pool.connect_options().get_database().unwrap());
        let mut child = Command::new(env!("CARGO_BIN_EXE_platenote-server"))
            .args(DEFAULT_FLAGS)
            .args(["--listen-address=127.0.0.1:0"].iter().chain(flags))
            .env("DATABASE_URL", database_url.as_str())
            .env("PGAPPNAME", APPLICATION_NAME)
            .env_remove("RUST_LOG")
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();

        let mut lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let mut log = String::new();
        let address = loop {
            let line = lines.next_line().await.unwrap();
            let line = line.unwrap_or_else(|| panic!("the server exited at start: {log}"));
            match line.split_once("listening on ") {
                Some((_, address)) => break address.to_owned(),
                None => log += &line,
            }
        };
        let log = tokio::spawn(async move {
            while let Some(line) = lines.next_line().await.unwrap() {
                log += &line;
            }
            log
        });
        Self {
            address,
            child,
            log,
        }
    }

    pub fn create_url(&self, path: &str) -> String {
        format!("http://{}{path}", self.address)
    }

    pub async fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &command]).status().await;
        assert!(status.unwrap().success());
    }

    /// Returns the exit status and everything that the process logged.
    pub async fn wait_for_exit(mut self) -> (ExitStatus, String) {
        (self.child.wait().await.unwrap(), self.log.await.unwrap())
    }
}
