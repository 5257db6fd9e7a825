use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id};

struct LinkFixture {
    workshop: TestWorkshop,
    order: Value,
    customer_path: String,
}

impl LinkFixture {
    async fn create(pool: PgPool) -> Self {
        let workshop = create_test_workshop(pool).await;
        let order = create_test_order(&workshop.owner).await;
        let customer_path = format!("/customers/{}", order["customer_id"].as_str().unwrap());
        Self {
            workshop,
            order,
            customer_path,
        }
    }

    async fn create_link_code(&self) -> Value {
        let path = format!("{}/link-code", self.customer_path);
        let link_code = self.workshop.owner.post(path, json!({})).await.expect_ok();
        json!({ "code": link_code["code"] })
    }

    async fn load_customer(&self) -> Value {
        self.workshop
            .owner
            .get(&self.customer_path)
            .await
            .expect_ok()
    }

    async fn build_account_path(&self, user: &ApiClient) -> String {
        let user_id = get_id(&user.get("/me").await.expect_ok());
        format!("{}/accounts/{user_id}", self.customer_path)
    }

    /// Sends an estimate, opens its link as a new user, and returns that account's path.
    async fn open_approval_link(&self, display_name: &str) -> String {
        let owner = &self.workshop.owner;
        let path = format!("/work-orders/{}/estimates", get_id(&self.order));
        let line = json!({
            "kind": "labour", "description": "Brakes", "qty": "1", "unit_price": "100", "taxable": true,
        });
        let estimate = owner
            .post(&path, json!({ "lines": [line] }))
            .await
            .expect_ok();
        let sent = owner
            .post(format!("{path}/{}/send", get_id(&estimate)), json!({}))
            .await
            .expect_ok();
        let user = self.workshop.app.create_user(display_name).await;
        let link_path = format!("/estimates/{}/link", sent["token"].as_str().unwrap());
        user.post(link_path, json!({})).await.expect_ok();
        self.build_account_path(&user).await
    }

    async fn link_by_code(&self, display_name: &str) -> ApiClient {
        let user = self.workshop.app.create_user(display_name).await;
        user.post("/memberships", self.create_link_code().await)
            .await
            .expect_ok();
        user
    }
}

#[sqlx::test]
async fn link_code_links_account(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;

    fixture.link_by_code("Faisal").await;

    assert_eq!(
        fixture.load_customer().await["linked_account"]["display_name"],
        "Faisal"
    );
}

#[sqlx::test]
async fn link_code_works_once(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    let code = fixture.create_link_code().await;
    let user = fixture.workshop.app.create_user("Faisal").await;
    user.post("/memberships", code.clone()).await.expect_ok();
    fixture
        .workshop
        .owner
        .delete(fixture.build_account_path(&user).await)
        .await
        .expect_ok();

    let response = user.post("/memberships", code).await;

    response.expect_error(409, "invalid_join_code");
}

#[sqlx::test]
async fn link_code_expires_after_seven_days(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    let code = fixture.create_link_code().await;
    fixture.workshop.app.set_time("2027-01-17T09:30:00Z");
    let user = fixture.workshop.app.create_user("Faisal").await;

    let response = user.post("/memberships", code).await;

    response.expect_error(409, "invalid_join_code");
}

#[sqlx::test]
async fn create_link_code_refuses_linked_customer(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    fixture.link_by_code("Faisal").await;

    let path = format!("{}/link-code", fixture.customer_path);
    let response = fixture.workshop.owner.post(path, json!({})).await;

    response.expect_error(409, "customer_already_linked");
}

#[sqlx::test]
async fn confirm_links_account_that_opened_approval_link(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    let account_path = fixture.open_approval_link("Faisal").await;

    let customer = fixture
        .workshop
        .owner
        .put(account_path, json!({}))
        .await
        .expect_ok();

    assert_eq!(customer["linked_account"]["display_name"], "Faisal");
    assert_eq!(customer["unconfirmed_accounts"], json!([]));
}

#[sqlx::test]
async fn confirm_rejects_account_that_opened_no_link(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    let stranger = fixture.workshop.app.create_user("Stranger").await;

    let response = fixture
        .workshop
        .owner
        .put(fixture.build_account_path(&stranger).await, json!({}))
        .await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn confirm_never_overwrites_linked_account(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    let account_path = fixture.open_approval_link("Brother").await;
    fixture.link_by_code("Faisal").await;

    let response = fixture.workshop.owner.put(account_path, json!({})).await;

    response.expect_error(409, "customer_already_linked");
}

#[sqlx::test]
async fn unlink_also_revokes_access_to_single_orders(pool: PgPool) {
    let fixture = LinkFixture::create(pool).await;
    let account_path = fixture.open_approval_link("Faisal").await;
    fixture
        .workshop
        .owner
        .put(&account_path, json!({}))
        .await
        .expect_ok();

    let customer = fixture
        .workshop
        .owner
        .delete(account_path)
        .await
        .expect_ok();

    assert_eq!(customer["linked_account"], Value::Null);
    assert_eq!(customer["unconfirmed_accounts"], json!([]));
}
