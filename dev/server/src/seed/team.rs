use serde::Serialize;
use serde_json::{Value, json};

use crate::api_client::{ApiClient, get_id};

const PASSWORD: &str = "miftah-dev";

#[derive(Clone, Copy, Serialize)]
pub struct Account {
    role: &'static str,
    email: &'static str,
    password: &'static str,
    display_name: &'static str,
}

pub struct Member {
    pub membership_id: String,
    pub client: ApiClient,
}

pub struct Team {
    pub owner: ApiClient,
    pub reception: ApiClient,
    pub technicians: [Member; 2],
    pub storekeeper: ApiClient,
    pub accountant: ApiClient,
    pub customer: ApiClient,
    workshop: Value,
}

const fn define_account(role: &'static str, email: &'static str, name: &'static str) -> Account {
    Account {
        role,
        email,
        password: PASSWORD,
        display_name: name,
    }
}

const OWNER: Account = define_account("owner", "owner@miftah.test", "Khalid Al Otaibi");
const RECEPTION: Account = define_account("reception", "reception@miftah.test", "Noura Al Dosari");
const TECHNICIAN: Account = define_account("technician", "technician@miftah.test", "Yusuf Khan");
const STOREKEEPER: Account =
    define_account("storekeeper", "storekeeper@miftah.test", "Majed Al Shehri");
const ACCOUNTANT: Account =
    define_account("accountant", "accountant@miftah.test", "Sara Al Ghamdi");
pub const CUSTOMER_EMAIL: &str = "customer@miftah.test";
const CUSTOMER: Account = define_account("customer", CUSTOMER_EMAIL, "Faisal Al Harbi");
const SECOND_TECHNICIAN: Account = define_account("technician", "rami@miftah.test", "رامي حداد");
const APPLICANT: Account = define_account("technician", "anas@miftah.test", "Anas Al Zahrani");

/// One login per role, as the preview's dev panel lists them.
pub const ACCOUNTS: [Account; 6] = [
    OWNER,
    RECEPTION,
    TECHNICIAN,
    STOREKEEPER,
    ACCOUNTANT,
    CUSTOMER,
];

pub async fn create_team(client: &ApiClient) -> Team {
    let details = json!({
        "name": "Al Noor Auto Care", "country": "SA", "phone": "0114567890",
        "tax_number": "310122393500003", "commercial_registration": "1010456789",
        "address": { "building_number": "7421", "street": "طريق الخرج", "district": "الصناعية",
            "city": "الرياض", "postal_code": "12843" },
    });
    let owner = register_account(client, OWNER).await;
    let workshop = owner.post("/workshops", details).await.expect_ok();
    let owner = owner.with_workshop(&get_id(&workshop));

    let add_member = async |account: Account, monthly_base: &str| {
        let member = join_workshop(client, &workshop, account).await;
        let update =
            json!({ "roles": [account.role], "status": "active", "monthly_base": monthly_base });
        owner
            .patch(format!("/memberships/{}", member.membership_id), update)
            .await
            .expect_ok();
        member
    };
    Team {
        reception: add_member(RECEPTION, "4800").await.client,
        technicians: [
            add_member(TECHNICIAN, "5500").await,
            add_member(SECOND_TECHNICIAN, "5000").await,
        ],
        storekeeper: add_member(STOREKEEPER, "4200").await.client,
        accountant: add_member(ACCOUNTANT, "6500").await.client,
        customer: register_account(client, CUSTOMER).await,
        owner,
        workshop,
    }
}

impl Team {
    pub async fn mark_notifications_read(&self) {
        let technicians = self.technicians.iter().map(|member| &member.client);
        let others = [
            &self.owner,
            &self.reception,
            &self.storekeeper,
            &self.accountant,
            &self.customer,
        ];
        for client in technicians.chain(others) {
            client
                .post("/notifications/read", json!({}))
                .await
                .expect_ok();
        }
    }
}

pub async fn request_to_join(client: &ApiClient, team: &Team) {
    join_workshop(client, &team.workshop, APPLICANT).await;
}

async fn register_account(client: &ApiClient, account: Account) -> ApiClient {
    client
        .register_user(account.email, account.password, account.display_name)
        .await
}

async fn join_workshop(client: &ApiClient, workshop: &Value, account: Account) -> Member {
    let user = register_account(client, account).await;
    let membership = user
        .post("/memberships", json!({ "code": workshop["code"] }))
        .await
        .expect_ok();
    Member {
        membership_id: get_id(&membership),
        client: user.with_workshop(&get_id(workshop)),
    }
}
