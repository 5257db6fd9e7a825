use serde_json::{Value, json};
use sqlx::PgPool;

use super::{list_row_values, load_january_report};
use crate::support::invoices::{
    create_priced_order, create_test_invoice, issue_invoice, pay_invoice, record_prepayment,
    void_invoice,
};
use crate::support::{TestWorkshop, create_test_workshop, list_field_values};

fn get_main_figures(report: &Value) -> [&Value; 3] {
    [
        &report["revenue"],
        &report["tax_collected"],
        &report["collections"],
    ]
}

#[sqlx::test]
async fn collections_are_split_by_method(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_priced_order(&owner, &["200"]).await;
    record_prepayment(&owner, &order, "50").await;
    pay_invoice(&owner, &issue_invoice(&owner, &order).await, "20").await;

    let report = load_january_report(&owner).await;

    let expected = json!([
        { "method": "cash", "amount": "20.00" },
        { "method": "card", "amount": "50.00" },
        { "method": "transfer", "amount": "0.00" },
    ]);
    assert_eq!(report["collections_by_method"], expected);
}

#[sqlx::test]
async fn average_invoice_leaves_out_voided_invoice(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    void_invoice(&owner, &create_test_invoice(&owner).await).await;
    for price in ["100", "150"] {
        issue_invoice(&owner, &create_priced_order(&owner, &[price]).await).await;
    }

    assert_eq!(
        load_january_report(&owner).await["average_invoice"],
        "125.00"
    );
}

#[sqlx::test]
async fn receivables_are_grouped_by_days_overdue(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    for date in [
        "2027-01-10",
        "2027-03-11",
        "2027-03-12",
        "2027-04-10",
        "2027-04-11",
    ] {
        app.set_time(&format!("{date}T09:00:00Z"));
        create_test_invoice(&owner).await;
    }

    let report = load_january_report(&owner).await;

    let amounts = list_row_values(&report["receivables"], "amount");
    assert_eq!(amounts, ["230.00", "460.00", "230.00", "0.00", "230.00"]);
}

#[sqlx::test]
async fn documents_add_up_to_their_figure(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_priced_order(&owner, &["400"]).await;
    record_prepayment(&owner, &order, "115").await;
    issue_invoice(&owner, &order).await;
    void_invoice(&owner, &create_test_invoice(&owner).await).await;
    let report = load_january_report(&owner).await;

    for (metric, expected) in [
        ("revenue", vec!["-200.00", "200.00", "400.00"]),
        ("tax_collected", vec!["-30.00", "30.00", "45.00", "15.00"]),
    ] {
        let path = format!("/reports/documents?from=2027-01-01&to=2027-01-31&metric={metric}");
        let page = owner.get(path).await.expect_ok();
        assert_eq!(list_field_values(&page, "amount"), expected);
        assert_eq!(page["total_amount"], report[metric]);
    }
}

#[sqlx::test]
async fn documents_continue_after_cursor(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_invoice(&owner).await;
    create_test_invoice(&owner).await;
    let path = "/reports/documents?from=2027-01-10&to=2027-01-10&metric=revenue&limit=1";
    let first_page = owner.get(path).await.expect_ok();

    let cursor = first_page["next_cursor"].as_str().unwrap();
    let second_page = owner
        .get(format!("{path}&cursor={cursor}"))
        .await
        .expect_ok();

    assert_eq!(list_field_values(&second_page, "number"), ["INV-000001"]);
}

#[sqlx::test]
async fn report_leaves_out_other_workshops(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_owner = TestWorkshop::create_saudi(&workshop.app).await.owner;
    pay_invoice(&other_owner, &create_test_invoice(&other_owner).await, "20").await;

    let report = load_january_report(&workshop.owner).await;

    assert_eq!(get_main_figures(&report), ["0.00", "0.00", "0.00"]);
}
