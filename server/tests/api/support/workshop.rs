use miftah_dev::api_client::{ApiClient, ApiResponse, get_id};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::TestApp;

pub struct TestWorkshop {
    pub app: TestApp,
    pub id: String,
    pub code: String,
    pub owner: ApiClient,
}

pub struct TestMember {
    pub membership_id: String,
    pub client: ApiClient,
}

/// Creates a Riyadh workshop with complete tax details, whose only member is its owner.
pub async fn create_test_workshop(pool: PgPool) -> TestWorkshop {
    TestWorkshop::create_saudi(&TestApp::new(pool)).await
}

impl TestWorkshop {
    pub async fn create(app: &TestApp, details: Value) -> Self {
        let user = app.create_user("Khalid").await;
        let workshop = user.post("/workshops", details).await.expect_ok();
        let id = get_id(&workshop);
        let code = workshop["code"].as_str().unwrap().to_owned();
        Self {
            app: app.clone(),
            owner: user.with_workshop(&id),
            id,
            code,
        }
    }

    pub async fn create_saudi(app: &TestApp) -> Self {
        let details = json!({
            "name": "ورشة النور", "country": "SA", "tax_number": "310122393500003",
            "commercial_registration": "1010456789",
            "address": { "building_number": "7421", "street": "Al Kharj Road",
                "district": "Industrial", "city": "Riyadh", "postal_code": "12843" },
        });
        Self::create(app, details).await
    }

    pub async fn add_pending_member(&self, display_name: &str) -> TestMember {
        let user = self.app.create_user(display_name).await;
        let membership = user
            .post("/memberships", json!({ "code": self.code }))
            .await
            .expect_ok();
        TestMember {
            membership_id: get_id(&membership),
            client: user.with_workshop(&self.id),
        }
    }

    pub async fn update_member(&self, membership_id: &str, update: Value) -> ApiResponse {
        self.owner
            .patch(format!("/memberships/{membership_id}"), update)
            .await
    }

    pub async fn remove_member(&self, membership_id: &str) -> ApiResponse {
        self.update_member(membership_id, json!({ "status": "removed" }))
            .await
    }

    /// Adds an active member whose display name is `role`.
    pub async fn add_member(&self, role: &str) -> TestMember {
        let member = self.add_pending_member(role).await;
        self.update_member(&member.membership_id, json!({ "roles": [role] }))
            .await
            .expect_ok();
        member
    }
}
