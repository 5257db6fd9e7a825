use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

/// An accountant with a base pay of 4000, in a workshop whose owner has none.
struct Fixture {
    workshop: TestWorkshop,
    accountant: ApiClient,
    membership_id: String,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let workshop = create_test_workshop(pool).await;
        let member = workshop.add_member("accountant").await;
        let fixture = Self {
            workshop,
            accountant: member.client,
            membership_id: member.membership_id,
        };
        fixture.set_base_pay(&fixture.membership_id, "4000").await;
        fixture
    }

    async fn set_base_pay(&self, membership_id: &str, amount: &str) {
        let path = format!("/memberships/{membership_id}");
        self.workshop
            .owner
            .patch(path, json!({ "monthly_base": amount }))
            .await
            .expect_ok();
    }

    async fn generate_payroll(&self, month: &str) -> Value {
        self.accountant
            .post("/payroll/generate", json!({ "month": month }))
            .await
            .expect_ok()
    }

    /// Generates January and returns the path of its first entry.
    async fn generate_entry(&self) -> String {
        format!(
            "/payroll/{}",
            get_id(&self.generate_payroll("2027-01").await["items"][0])
        )
    }

    async fn render_payslip(&self, update: Value) -> String {
        let path = self.generate_entry().await;
        self.accountant.patch(&path, update).await.expect_ok();
        self.accountant
            .get(format!("{path}/document"))
            .await
            .get_text()
    }

    async fn generate_paid_entry(&self) -> String {
        let path = self.generate_entry().await;
        self.accountant
            .post(format!("{path}/pay"), json!({}))
            .await
            .expect_ok();
        path
    }
}

#[sqlx::test]
async fn generate_skips_and_counts_staff_without_base_pay(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.workshop.add_member("technician").await;

    let payroll = fixture.generate_payroll("2027-01").await;

    assert_eq!(list_field_values(&payroll, "net"), ["4000.00"]);
    assert_eq!(payroll["missing_base_count"], 1);
}

#[sqlx::test]
async fn generate_includes_removed_member_through_the_month_of_removal(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let membership_id = fixture
        .workshop
        .add_member("technician")
        .await
        .membership_id;
    fixture.set_base_pay(&membership_id, "3000").await;
    fixture
        .workshop
        .remove_member(&membership_id)
        .await
        .expect_ok();

    let january = fixture.generate_payroll("2027-01").await;
    let february = fixture.generate_payroll("2027-02").await;

    assert_eq!(
        [&january["total_amount"], &february["total_amount"]],
        ["7000.00", "4000.00"]
    );
}

#[sqlx::test]
async fn concurrent_generation_creates_one_entry_per_member(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let pages = join_all([0; 3].map(|_| fixture.generate_payroll("2027-01"))).await;

    assert!(pages.iter().all(|page| page["total_count"] == 1));
}

#[sqlx::test]
async fn entry_keeps_the_base_pay_it_was_generated_with(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.generate_payroll("2027-01").await;

    fixture.set_base_pay(&fixture.membership_id, "5000").await;

    assert_eq!(
        fixture.generate_payroll("2027-01").await["items"][0]["base"],
        "4000.00"
    );
    assert_eq!(
        fixture.generate_payroll("2027-02").await["items"][0]["base"],
        "5000.00"
    );
}

#[sqlx::test]
async fn deleted_entry_is_generated_again_at_current_base_pay(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = fixture.generate_entry().await;
    fixture.set_base_pay(&fixture.membership_id, "5000").await;

    fixture.accountant.delete(path).await.expect_ok();

    assert_eq!(
        fixture.generate_payroll("2027-01").await["total_amount"],
        "5000.00"
    );
}

#[sqlx::test]
async fn generate_rejects_malformed_month(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    for month in ["2027-13", "2027-1", "202701", "2027-01-01", ""] {
        let response = fixture
            .accountant
            .post("/payroll/generate", json!({ "month": month }))
            .await;
        response.expect_field_error("month", "invalid_format");
    }
}

#[sqlx::test]
async fn net_is_base_plus_additions_less_deductions(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let update = json!({ "additions": "250", "deductions": "133.33" });

    let entry = fixture
        .accountant
        .patch(fixture.generate_entry().await, update)
        .await
        .expect_ok();

    assert_eq!(entry["net"], "4116.67");
}

#[sqlx::test]
async fn update_rejects_negative_net(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let update = json!({ "deductions": "4000.01" });

    let response = fixture
        .accountant
        .patch(fixture.generate_entry().await, update)
        .await;

    response.expect_field_error("deductions", "out_of_range");
}

#[sqlx::test]
async fn paid_entry_cannot_be_edited_or_deleted(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = fixture.generate_paid_entry().await;

    let update_response = fixture
        .accountant
        .patch(&path, json!({ "additions": "1" }))
        .await;
    let delete_response = fixture.accountant.delete(&path).await;

    update_response.expect_error(409, "payroll_entry_paid");
    delete_response.expect_error(409, "payroll_entry_paid");
}

#[sqlx::test]
async fn only_owner_reopens_entry(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = format!("{}/reopen", fixture.generate_paid_entry().await);

    fixture
        .accountant
        .post(&path, json!({}))
        .await
        .expect_error(403, "forbidden");
    let entry = fixture
        .workshop
        .owner
        .post(&path, json!({}))
        .await
        .expect_ok();

    assert_eq!(entry["paid_at"], Value::Null);
}

#[sqlx::test]
async fn pay_payroll_pays_that_month_only(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.generate_payroll("2027-01").await;
    fixture.generate_payroll("2026-12").await;

    let response = fixture
        .accountant
        .post("/payroll/pay", json!({ "month": "2026-12" }))
        .await;

    assert_eq!(response.expect_ok()["unpaid_count"], 0);
    assert_eq!(fixture.generate_payroll("2027-01").await["unpaid_count"], 1);
}

#[sqlx::test]
async fn unpaid_filter_totals_only_its_entries(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let membership_id = fixture
        .workshop
        .add_member("technician")
        .await
        .membership_id;
    fixture.set_base_pay(&membership_id, "3000").await;
    fixture.generate_paid_entry().await;

    let page = fixture
        .accountant
        .get("/payroll?unpaid=true")
        .await
        .expect_ok();

    assert_eq!(list_field_values(&page, "net"), ["3000.00"]);
    assert_eq!(
        [&page["total_amount"], &page["month_amount"]],
        ["3000.00", "7000.00"]
    );
}

#[sqlx::test]
async fn default_month_follows_the_workshop_time_zone(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.workshop.app.set_time("2027-01-31T21:30:00Z");

    let page = fixture.accountant.get("/payroll").await.expect_ok();

    assert_eq!(page["month"], "2027-02");
}

#[sqlx::test]
async fn payslip_shows_period_and_net_pay(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let html = fixture.render_payslip(json!({ "additions": "250" })).await;

    for expected in ["2027-01-31", "4,250.00", "صافي الراتب", "Not paid yet"] {
        assert!(html.contains(expected), "payslip lacks {expected}");
    }
}

#[sqlx::test]
async fn payslip_shows_note_as_text(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    let html = fixture
        .render_payslip(json!({ "note": "<b>Overtime" }))
        .await;

    assert!(html.contains("Overtime") && !html.contains("<b>Overtime"));
}
