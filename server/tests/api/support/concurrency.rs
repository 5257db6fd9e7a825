//! Runs two requests in a chosen interleaving, on separate connections.

use std::time::Duration;

use miftah_dev::api_client::ApiResponse;
use sqlx::{AssertSqlSafe, PgPool};
use tokio::sync::oneshot;

use super::TestApp;

const POLL_INTERVAL: Duration = Duration::from_millis(5);

/// Suspends `first` at its first write to `table`, and resumes it once `second` has finished or
/// waits for a lock.
pub async fn interleave_requests(
    app: &TestApp,
    table: &'static str,
    first: impl Future<Output = ApiResponse>,
    second: impl Future<Output = ApiResponse>,
) -> (ApiResponse, ApiResponse) {
    let pool = &app.state.pool;
    let mut blocker = pool.begin().await.unwrap();
    let statement = AssertSqlSafe(format!("LOCK TABLE {table} IN SHARE MODE"));
    sqlx::query(statement).execute(&mut *blocker).await.unwrap();
    let (finish_sender, finish_receiver) = oneshot::channel();

    let run_second = async {
        wait_for_blocked_connections(pool, 1).await;
        let response = second.await;
        finish_sender.send(()).ok();
        response
    };
    let resume_first = async {
        tokio::select! {
            _ = finish_receiver => {}
            () = wait_for_blocked_connections(pool, 2) => {}
        }
        blocker.rollback().await.unwrap();
    };
    let (first_response, second_response, ()) = tokio::join!(first, run_second, resume_first);
    (first_response, second_response)
}

async fn wait_for_blocked_connections(pool: &PgPool, expected_count: i64) {
    let query = "SELECT count(*) FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let poll = async {
        while sqlx::query_scalar::<_, i64>(query)
            .fetch_one(pool)
            .await
            .unwrap()
            < expected_count
        {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(60), poll)
        .await
        .expect("a request waits for a lock");
}
