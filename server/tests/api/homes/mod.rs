mod figures;
mod fixture;

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_test_order, create_test_vehicle};
use crate::support::invoices::{
    create_priced_order, create_test_invoice, issue_invoice, pay_invoice,
};
use crate::support::store::create_part;
use crate::support::work_orders::{create_ready_order, deliver_order};
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop};

async fn load_home(client: &ApiClient, role: &str) -> Value {
    client.get(format!("/home?role={role}")).await.expect_ok()
}

#[sqlx::test]
async fn role_parameter_grants_no_role(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;

    for role in ["owner", "technician", "storekeeper", "accountant"] {
        let response = reception.get(format!("/home?role={role}")).await;
        response.expect_error(403, "forbidden");
    }
}

#[sqlx::test]
async fn each_member_loads_home_of_own_role(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    for role in ["reception", "technician", "storekeeper", "accountant"] {
        let member = workshop.add_member(role).await.client;
        assert_eq!(load_home(&member, role).await["role"], role);
    }
}

#[sqlx::test]
async fn getting_started_tracks_finished_steps(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_part(&workshop.owner, json!({})).await;

    let home = load_home(&workshop.owner, "owner").await;

    let expected = json!({ "has_team": false, "has_parts": true, "has_customers": false });
    assert_eq!(home["getting_started"], expected);
}

#[sqlx::test]
async fn getting_started_ends_with_first_check_in(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    create_test_order(&owner).await;

    assert_eq!(
        load_home(&owner, "owner").await["getting_started"],
        Value::Null
    );
}

#[sqlx::test]
async fn only_saudi_workshop_is_asked_for_missing_tax_details(pool: PgPool) {
    let app = TestApp::new(pool);

    for (country, expected) in [("SA", true), ("GB", false)] {
        let workshop =
            TestWorkshop::create(&app, json!({ "name": "Noor", "country": country })).await;
        let home = load_home(&workshop.owner, "owner").await;
        assert_eq!(home["is_tax_profile_incomplete"], expected, "{country}");
    }
}

#[sqlx::test]
async fn partial_payment_counts_as_collected_and_leaves_rest_unpaid(pool: PgPool) {
    let details = json!({ "name": "Noor", "country": "GB", "tax_rate": "0" });
    let owner = TestWorkshop::create(&TestApp::new(pool), details)
        .await
        .owner;
    let invoice = issue_invoice(&owner, &create_priced_order(&owner, &["450"]).await).await;

    pay_invoice(&owner, &invoice, "20").await;

    let money = &load_home(&owner, "owner").await["money"];
    assert_eq!(money["collected_today"], "20.00");
    assert_eq!(money["unpaid_invoices"]["amount"], "430.00");
}

#[sqlx::test]
async fn invoice_becomes_overdue_at_workshop_midnight(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    workshop.app.set_time("2027-01-31T09:00:00Z");
    create_test_invoice(&workshop.owner).await;

    for (time, expected_count) in [("2027-01-31T20:59:59Z", 0), ("2027-01-31T21:00:00Z", 1)] {
        workshop.app.set_time(time);
        let home = load_home(&workshop.owner, "accountant").await;
        assert_eq!(
            home["money"]["overdue_invoices"]["count"], expected_count,
            "{time}"
        );
    }
}

#[sqlx::test]
async fn delivered_count_resets_at_workshop_midnight(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    deliver_order(&owner, &create_ready_order(&owner).await).await;

    for (time, expected_count) in [("2027-01-10T20:59:59Z", 1), ("2027-01-10T21:00:00Z", 0)] {
        app.set_time(time);
        let home = load_home(&owner, "owner").await;
        assert_eq!(
            home["orders"]["views"]["delivered_today"], expected_count,
            "{time}"
        );
    }
}

#[sqlx::test]
async fn most_delayed_order_has_earliest_promised_time(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    for promised_at in [
        "2027-01-10T12:00:00Z",
        "2027-01-10T10:00:00Z",
        "2027-01-10T11:00:00Z",
    ] {
        let vehicle = create_test_vehicle(&owner).await;
        check_in_vehicle(&owner, &vehicle, json!({ "promised_at": promised_at })).await;
    }
    app.set_time("2027-01-10T13:00:00Z");

    let home = load_home(&owner, "owner").await;

    assert_eq!(
        home["orders"]["most_delayed"]["promised_at"],
        "2027-01-10T10:00:00Z"
    );
}
