//! Compares every number on every home with the rows of the list that it opens.

use rust_decimal::Decimal;
use serde_json::Value;
use sqlx::PgPool;

use super::fixture::create_populated_workshop;
use super::load_home;
use crate::support::{ApiClient, list_field_values};

const TODAY: &str = "from=2027-01-10&to=2027-01-10";
const STAGES: [&str; 5] = [
    "checked_in",
    "inspecting",
    "awaiting_approval",
    "in_progress",
    "ready",
];
const ORDER_VIEWS: [&str; 7] = [
    "delivered_today",
    "late",
    "awaiting_estimate",
    "stalled_estimate",
    "unassigned_tasks",
    "ready_to_invoice",
    "delivered_without_invoice",
];

struct HomeCheck {
    client: ApiClient,
    home: Value,
}

fn parse_decimal(value: &Value) -> Decimal {
    value.to_string().trim_matches('"').parse().unwrap()
}

impl HomeCheck {
    async fn new(pool: PgPool, role: &str) -> Self {
        let client = create_populated_workshop(pool).await;
        let home = load_home(&client, role).await;
        Self { client, home }
    }

    async fn list_values(&self, list_path: &str, field: &str) -> Vec<Value> {
        list_field_values(&self.client.get(list_path).await.expect_ok(), field)
    }

    async fn sum_field(&self, list_path: &str, field: &str) -> Decimal {
        self.list_values(list_path, field)
            .await
            .iter()
            .map(parse_decimal)
            .sum()
    }

    fn assert_figure(&self, pointer: &str, expected: Decimal) {
        assert!(!expected.is_zero(), "the fixture leaves {pointer} at zero");
        assert_eq!(
            parse_decimal(self.home.pointer(pointer).unwrap()),
            expected,
            "{pointer}"
        );
    }

    async fn assert_count(&self, pointer: &str, list_path: &str) {
        self.assert_figure(
            pointer,
            self.list_values(list_path, "id").await.len().into(),
        );
    }

    async fn assert_sum(&self, pointer: &str, list_path: &str, field: &str) {
        self.assert_figure(pointer, self.sum_field(list_path, field).await);
    }

    async fn assert_balance(&self, pointer: &str, list_path: &str, field: &str) {
        self.assert_count(&format!("{pointer}/count"), list_path)
            .await;
        self.assert_sum(&format!("{pointer}/amount"), list_path, field)
            .await;
    }

    async fn assert_order_views(&self, pointer: &str) {
        for view in ORDER_VIEWS {
            self.assert_count(
                &format!("{pointer}/{view}"),
                &format!("/work-orders?view={view}"),
            )
            .await;
        }
    }

    async fn assert_order_figures(&self) {
        for stage in STAGES {
            let list_path = format!("/work-orders?stage={stage}");
            self.assert_count(&format!("/orders/stages/{stage}"), &list_path)
                .await;
        }
        self.assert_order_views("/orders/views").await;
    }

    async fn assert_money_figures(&self) {
        self.assert_sum(
            "/money/collected_today",
            &format!("/payments?{TODAY}"),
            "amount",
        )
        .await;
        self.assert_sum(
            "/money/invoiced_today",
            &format!("/invoices?{TODAY}"),
            "billed_amount",
        )
        .await;
        self.assert_balance(
            "/money/unpaid_invoices",
            "/invoices?status=unpaid",
            "balance",
        )
        .await;
        self.assert_balance(
            "/money/overdue_invoices",
            "/invoices?status=overdue",
            "balance",
        )
        .await;
        self.assert_balance(
            "/money/overdue_bills",
            "/supplier-bills?status=overdue",
            "amount",
        )
        .await;
    }
}

#[sqlx::test]
async fn owner_figures_equal_their_lists(pool: PgPool) {
    let check = HomeCheck::new(pool, "owner").await;

    check.assert_order_figures().await;
    check.assert_money_figures().await;
    check
        .assert_count("/shortage_count", "/part-requests?short=true")
        .await;
    check
        .assert_count("/join_request_count", "/memberships?status=pending")
        .await;
}

#[sqlx::test]
async fn reception_figures_equal_their_lists(pool: PgPool) {
    let check = HomeCheck::new(pool, "reception").await;

    check.assert_order_figures().await;
    check
        .assert_count("/appointment_count", "/appointments?date=2027-01-10")
        .await;
}

#[sqlx::test]
async fn technician_figures_equal_their_lists(pool: PgPool) {
    let check = HomeCheck::new(pool, "technician").await;

    for status in ["todo", "started", "done"] {
        check
            .assert_count(
                &format!("/counts/{status}"),
                &format!("/assignments?status={status}"),
            )
            .await;
    }
}

#[sqlx::test]
async fn storekeeper_figures_equal_their_lists(pool: PgPool) {
    let check = HomeCheck::new(pool, "storekeeper").await;

    check
        .assert_count("/requested/total_count", "/part-requests?status=requested")
        .await;
    check
        .assert_count("/low_stock/total_count", "/parts?low_stock=true")
        .await;
    check
        .assert_count("/on_order/total_count", "/supplier-orders?status=ordered")
        .await;
}

#[sqlx::test]
async fn accountant_figures_equal_their_lists(pool: PgPool) {
    let check = HomeCheck::new(pool, "accountant").await;

    check.assert_money_figures().await;
    check.assert_order_views("/order_views").await;
    let ready_path = "/work-orders?view=ready_to_invoice";
    check
        .assert_sum("/ready_to_invoice_amount", ready_path, "uninvoiced_total")
        .await;
    check
        .assert_balance("/unpaid_bills", "/supplier-bills?status=unpaid", "amount")
        .await;
    check
        .assert_count("/payroll/unpaid_count", "/payroll?unpaid=true")
        .await;
    check
        .assert_sum("/payroll/unpaid_amount", "/payroll?unpaid=true", "net")
        .await;
    for (index, method) in ["cash", "card", "transfer"].iter().enumerate() {
        let list_path = format!("/payments?{TODAY}&method={method}");
        check
            .assert_sum(
                &format!("/collected_by_method/{index}/amount"),
                &list_path,
                "amount",
            )
            .await;
    }
}

#[sqlx::test]
async fn collections_chart_equals_its_lists(pool: PgPool) {
    let check = HomeCheck::new(pool, "accountant").await;

    let week_path = "/payments?from=2027-01-04&to=2027-01-10";
    check
        .assert_sum("/recent_collections/amount", week_path, "amount")
        .await;
    for (index, day) in (4..=10).enumerate() {
        let day_path = format!("/payments?from=2027-01-{day:02}&to=2027-01-{day:02}");
        let amount = &check.home["recent_collections"]["days"][index]["amount"];
        assert_eq!(
            parse_decimal(amount),
            check.sum_field(&day_path, "amount").await
        );
    }
}
