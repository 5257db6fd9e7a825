use serde_json::json;
use sqlx::PgPool;

use super::{list_row_values, load_report};
use crate::support::invoices::{create_test_invoice, pay_invoice};
use crate::support::{TestApp, TestWorkshop, create_test_workshop};

/// Pays 1, 2, 4 and 8 at the four `times`, so the sum on `date` tells which of them it includes.
async fn sum_payments_on_date(pool: PgPool, country: &str, date: &str, times: [&str; 4]) -> String {
    let details = json!({ "name": "Noor", "country": country });
    let workshop = TestWorkshop::create(&TestApp::new(pool), details).await;
    let invoice = create_test_invoice(&workshop.owner).await;
    for (time, amount) in times.into_iter().zip(["1", "2", "4", "8"]) {
        workshop.app.set_time(time);
        pay_invoice(&workshop.owner, &invoice, amount).await;
    }
    let report = load_report(&workshop.owner, date, date).await;
    report["collections"].as_str().unwrap().to_owned()
}

#[sqlx::test]
async fn payment_counts_on_workshop_date(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    let invoice = create_test_invoice(&owner).await;
    app.set_time("2027-01-31T21:30:00Z");
    pay_invoice(&owner, &invoice, "230").await;

    let report = load_report(&owner, "2027-01-31", "2027-02-01").await;

    assert_eq!(
        list_row_values(&report["series"], "collections"),
        ["0.00", "230.00"]
    );
}

#[sqlx::test]
async fn day_has_23_hours_when_daylight_saving_starts(pool: PgPool) {
    let times = [
        "2027-03-27T23:59:59Z",
        "2027-03-28T00:00:00Z",
        "2027-03-28T22:59:59Z",
        "2027-03-28T23:00:00Z",
    ];

    assert_eq!(
        sum_payments_on_date(pool, "GB", "2027-03-28", times).await,
        "6.00"
    );
}

#[sqlx::test]
async fn day_has_25_hours_when_daylight_saving_ends(pool: PgPool) {
    let times = [
        "2027-10-30T22:59:59Z",
        "2027-10-30T23:00:00Z",
        "2027-10-31T23:59:59Z",
        "2027-11-01T00:00:00Z",
    ];

    assert_eq!(
        sum_payments_on_date(pool, "GB", "2027-10-31", times).await,
        "6.00"
    );
}

#[sqlx::test]
async fn day_starts_at_one_when_midnight_is_skipped(pool: PgPool) {
    let times = [
        "2027-04-29T21:59:59Z",
        "2027-04-29T22:00:00Z",
        "2027-04-30T20:59:59Z",
        "2027-04-30T21:00:00Z",
    ];

    assert_eq!(
        sum_payments_on_date(pool, "EG", "2027-04-30", times).await,
        "6.00"
    );
}

#[sqlx::test]
async fn month_is_compared_with_previous_month(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_invoice(&owner).await;

    let previous = &load_report(&owner, "2027-02-01", "2027-02-28").await["previous"];

    assert_eq!(
        [&previous["from"], &previous["to"], &previous["revenue"]],
        ["2027-01-01", "2027-01-31", "200.00"]
    );
}

#[sqlx::test]
async fn year_is_charted_by_month(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_invoice(&owner).await;

    let report = load_report(&owner, "2026-02-01", "2027-01-31").await;

    let expected = [["0.00"; 11].as_slice(), &["200.00"]].concat();
    assert_eq!(list_row_values(&report["series"], "revenue"), expected);
}

#[sqlx::test]
async fn widest_period_is_charted_by_year(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let report = load_report(&owner, "1900-01-01", "2200-12-31").await;

    assert_eq!(report["interval"], "year");
}

#[sqlx::test]
async fn report_rejects_end_before_start(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner.get("/reports?from=2027-01-10&to=2027-01-09").await;

    response.expect_field_error("to", "out_of_range");
}
