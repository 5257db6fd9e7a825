use serde::Serialize;
use serde_json::json;

use crate::api_client::{ApiClient, get_id};

const PASSWORD: &str = "miftah-dev";

#[derive(Clone, Copy, Serialize)]
pub struct Account {
    role: &'static str,
    email: &'static str,
    password: &'static str,
    display_name: &'static str,
}

const fn define_account(role: &'static str, email: &'static str, name: &'static str) -> Account {
    Account {
        role,
        email,
        password: PASSWORD,
        display_name: name,
    }
}

pub const ACCOUNTS: [Account; 6] = [
    define_account("owner", "owner@miftah.test", "Khalid Al Otaibi"),
    define_account("reception", "reception@miftah.test", "Noura Al Dosari"),
    define_account("technician", "technician@miftah.test", "Yusuf Khan"),
    define_account("storekeeper", "storekeeper@miftah.test", "Majed Al Shehri"),
    define_account("accountant", "accountant@miftah.test", "Sara Al Ghamdi"),
    define_account("customer", "customer@miftah.test", "Faisal Al Harbi"),
];

pub async fn create_team(client: &ApiClient) {
    let mut users = Vec::new();
    for account in ACCOUNTS {
        users.push(
            client
                .register_user(account.email, PASSWORD, account.display_name)
                .await,
        );
    }
    let details = json!({
        "name": "Al Noor Auto Care", "country": "SA", "tax_number": "310122393500003",
        "commercial_registration": "1010456789",
        "address": { "building_number": "7421", "street": "طريق الخرج", "district": "الصناعية",
            "city": "الرياض", "postal_code": "12843" },
    });
    let workshop = users[0].post("/workshops", details).await.expect_ok();
    let owner = users[0].with_workshop(&get_id(&workshop));
    for (account, user) in ACCOUNTS.iter().zip(&users).take(5).skip(1) {
        let request = user
            .post("/memberships", json!({ "code": workshop["code"] }))
            .await;
        let path = format!("/memberships/{}", get_id(&request.expect_ok()));
        owner
            .patch(path, json!({ "roles": [account.role], "status": "active" }))
            .await
            .expect_ok();
    }
}
