use std::time::Duration;

use serde_json::{Value, json};
use sqlx::{PgPool, PgTransaction};
use tokio::task::JoinHandle;
use tokio::time::{sleep, timeout};

use crate::support::spreadsheets::import_file;
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop, list_field_values};

const POLL_INTERVAL: Duration = Duration::from_millis(20);
const POLL_TIMEOUT: Duration = Duration::from_secs(120);

/// An import of 1,001 rows that has saved 1,000 and waits for a row lock to save the last.
struct BlockedImport {
    row_lock: PgTransaction<'static>,
    request: JoinHandle<Value>,
}

async fn get_progress(client: &ApiClient, progress_key: &str) -> Value {
    let path = format!("/imports/progress?progress_key={progress_key}");
    client.get(path).await.expect_ok()
}

async fn start_blocked_import(workshop: &TestWorkshop) -> BlockedImport {
    import_file(&workshop.owner, "customers", "Name\nOmar").await;
    let mut row_lock = workshop.app.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM customers FOR UPDATE")
        .execute(&mut *row_lock)
        .await
        .unwrap();

    let new_rows: String = (0..1000).map(|index| format!("Maha {index},\n")).collect();
    let file = format!("Name,Plate\n{new_rows}Omar,77 BTN");
    let owner = workshop.owner.clone();
    let request =
        tokio::spawn(async move { import_file(&owner, "customers?progress_key=a", file).await });
    let first_batch = async {
        while get_progress(&workshop.owner, "a").await["processed_row_count"] == 0 {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(POLL_TIMEOUT, first_batch).await.unwrap();
    BlockedImport { row_lock, request }
}

impl BlockedImport {
    async fn finish(self) {
        self.row_lock.rollback().await.unwrap();
        self.request.await.unwrap();
    }
}

#[sqlx::test]
async fn another_instance_reports_the_saved_rows_of_a_running_import(pool: PgPool) {
    let workshop = create_test_workshop(pool.clone()).await;
    let tokens = json!({ "access_token": workshop.owner.issue_access_token() });
    let other_instance = TestApp::new(pool).anonymous.with_session(&tokens);
    let import = start_blocked_import(&workshop).await;

    let progress = get_progress(&other_instance.with_workshop(&workshop.id), "a").await;

    import.finish().await;
    assert_eq!(
        progress,
        json!({ "processed_row_count": 1000, "total_row_count": 1001 })
    );
}

#[sqlx::test]
async fn saved_rows_are_invisible_until_the_import_commits(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let import = start_blocked_import(&workshop).await;

    let page = workshop.owner.get("/customers").await.expect_ok();

    import.finish().await;
    assert_eq!(list_field_values(&page, "name"), ["Omar"]);
}

#[sqlx::test]
async fn cancelled_import_stores_none_of_its_saved_rows(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let import = start_blocked_import(&workshop).await;

    import.request.abort();
    import.row_lock.rollback().await.unwrap();

    let result = import_file(&workshop.owner, "customers", "Name\nMaha 0").await;
    assert_eq!(result["created_count"], 1);
}

#[sqlx::test]
async fn row_with_an_error_counts_as_processed(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "parts?progress_key=a", "SKU,Name\nA,Oil\nB,").await;

    assert_eq!(
        get_progress(&owner, "a").await,
        json!({ "processed_row_count": 2, "total_row_count": 2 })
    );
}

#[sqlx::test]
async fn earlier_import_is_not_reported_for_a_new_key(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "parts?progress_key=a", "SKU,Name\nA,Oil").await;

    assert_eq!(get_progress(&owner, "b").await["processed_row_count"], 0);
}

#[sqlx::test]
async fn import_of_another_workshop_is_not_reported(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_owner = TestWorkshop::create_saudi(&workshop.app).await.owner;

    import_file(&other_owner, "parts?progress_key=a", "SKU,Name\nA,Oil").await;

    let progress = get_progress(&workshop.owner, "a").await;
    assert_eq!(progress["processed_row_count"], 0);
}
