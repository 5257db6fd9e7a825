//! Delivery by the production mailer, to an SMTP listener on a loopback port.

use std::io::{BufRead, BufReader, Write};
use std::net::TcpListener;
use std::sync::Arc;

use miftah_server::infra::background_jobs::run_due_jobs;
use miftah_server::infra::mail::SmtpMailer;
use miftah_server::state::{AppState, Services};
use serde_json::json;
use sqlx::PgPool;

use crate::support::TestApp;
use crate::support::accounts::{TEST_EMAIL, register_email};

/// Accepts one message and returns every line that the client sent.
fn receive_message(listener: &TcpListener) -> Vec<String> {
    let (mut stream, _) = listener.accept().unwrap();
    stream.write_all(b"220 localhost\r\n").unwrap();
    let mut transcript: Vec<String> = Vec::new();
    for line in BufReader::new(stream.try_clone().unwrap()).lines() {
        let line = line.unwrap();
        let is_in_message = transcript.iter().any(|line| line == "DATA");
        match line.as_str() {
            "." => break,
            _ if is_in_message => {}
            "DATA" => stream.write_all(b"354 Send the message\r\n").unwrap(),
            _ => stream.write_all(b"250 OK\r\n").unwrap(),
        }
        transcript.push(line);
    }
    stream.write_all(b"250 Queued\r\n").unwrap();
    transcript
}

#[sqlx::test]
async fn reset_code_is_delivered_over_smtp(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    register_email(&app, TEST_EMAIL).await;
    let request = json!({ "email": TEST_EMAIL });
    app.anonymous
        .post("/auth/password-reset/code", request)
        .await
        .expect_ok();
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    let receiver = std::thread::spawn(move || receive_message(&listener));
    let services = Services {
        clock: app.clock.clone(),
        mailer: Arc::new(SmtpMailer::new(&smtp_url, "Miftah <mail@miftah.test>").unwrap()),
        media_store: app.stand_ins.media_store.clone(),
    };

    let worker_state = AppState::new(pool, app.stand_ins.build_settings(), services).unwrap();
    run_due_jobs(&worker_state).await.unwrap();

    let transcript = receiver.join().unwrap();
    assert!(transcript.contains(&format!("RCPT TO:<{TEST_EMAIL}>")));
    let code = transcript.iter().find(|line| line.parse::<u32>().is_ok());
    let reset = json!({ "email": TEST_EMAIL, "code": code, "password": "a new password" });
    app.anonymous
        .post("/auth/password-reset", reset)
        .await
        .expect_ok();
}
