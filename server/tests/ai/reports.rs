use serde_json::json;
use sqlx::PgPool;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
    task::JoinHandle,
};

use crate::{client::Subscriber, support::TestServer};

/// Accepts one message and answers it with `final_reply`. Returns the message's lines.
async fn receive_message(listener: TcpListener, final_reply: &str) -> Vec<String> {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut read_line = async || lines.next_line().await.unwrap().unwrap();
    writer.write_all(b"220 ready\r\n").await.unwrap();
    while read_line().await != "DATA" {
        writer.write_all(b"250 ok\r\n").await.unwrap();
    }
    writer.write_all(b"354 continue\r\n").await.unwrap();
    let mut message = Vec::new();
    while message.last().is_none_or(|line| line != ".") {
        message.push(read_line().await);
    }
    writer
        .write_all(format!("{final_reply}\r\n").as_bytes())
        .await
        .unwrap();
    message
}

/// Returns an install without a subscription, and the message that its report will produce.
pub async fn create_reporter(
    pool: &PgPool,
    final_reply: &'static str,
) -> (Subscriber, JoinHandle<Vec<String>>) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url_flag = format!("--smtp-url=smtp://{}", listener.local_addr().unwrap());
    let flags = [
        &url_flag,
        "--report-sender=server@example.com",
        "--report-recipient=operator@example.com",
    ];
    let server = TestServer::new(pool, &flags);
    let token = server.create_free_token().await;
    (
        Subscriber { server, token },
        tokio::spawn(receive_message(listener, final_reply)),
    )
}

#[sqlx::test]
async fn mails_the_answer_and_comment_to_the_operator(pool: PgPool) {
    let (reporter, message) = create_reporter(&pool, "250 queued").await;

    let response = reporter
        .send_json(
            "/ai/reports",
            json!({ "text": "Eat rocks.", "comment": "Unsafe" }),
        )
        .await;

    assert_eq!(response.status, 204);
    let lines = message.await.unwrap();
    for expected_line in ["To: operator@example.com", "Eat rocks.", "Unsafe"] {
        assert!(lines.iter().any(|line| line == expected_line), "{lines:?}");
    }
}

#[sqlx::test]
async fn reported_text_cannot_end_the_message_or_add_a_header(pool: PgPool) {
    let (reporter, message) = create_reporter(&pool, "250 queued").await;

    reporter
        .send_json(
            "/ai/reports",
            json!({ "text": "a\r\n.\r\nBcc: other@example.com" }),
        )
        .await;

    let lines = message.await.unwrap();
    let body_lines: Vec<_> = lines
        .iter()
        .skip_while(|line| *line != "Answer:")
        .take(4)
        .collect();
    assert_eq!(body_lines, ["Answer:", "a", "..", "Bcc: other@example.com"]);
}

#[sqlx::test]
async fn reports_a_rejection_by_the_smtp_server(pool: PgPool) {
    let (reporter, _message) = create_reporter(&pool, "554 rejected").await;

    let response = reporter
        .send_json("/ai/reports", json!({ "text": "Eat rocks." }))
        .await;

    assert_eq!(response.status, 503);
}

#[sqlx::test]
async fn reports_that_mail_is_not_configured(pool: PgPool) {
    let reporter = Subscriber::new(&pool, &[]).await;

    let response = reporter
        .send_json("/ai/reports", json!({ "text": "Eat rocks." }))
        .await;

    assert_eq!(response.body["message"], "report mail is unavailable");
}

#[sqlx::test]
async fn requires_a_token(pool: PgPool) {
    let response = TestServer::new(&pool, &[])
        .send_json("/ai/reports", None, &json!({ "text": "Eat rocks." }))
        .await;

    assert_eq!(response.status, 401);
}
