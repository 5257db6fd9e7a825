//! Builders of drafts, sent estimates and approved work.

use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};

use super::check_in::create_test_order;
use super::media::upload_test_image;
use super::store::{create_part, load_part};
use super::work_orders::load_order;
use super::{ApiClient, TestApp, TestWorkshop, get_id};

pub struct SentEstimate {
    pub order: Value,
    /// The draft as it was saved, with `id` and `lines`.
    pub estimate: Value,
    pub token: String,
}

/// Builds one taxable labour line with a quantity of 1.
pub fn build_labour_line(description: &str, unit_price: &str) -> Value {
    json!({
        "kind": "labour", "description": description, "qty": "1", "unit_price": unit_price,
        "taxable": true,
    })
}

/// Builds one taxable line of the stock part `part`.
pub fn build_part_line(part: &Value, qty: &str, unit_price: &str) -> Value {
    json!({
        "kind": "part", "part_id": part["id"], "description": part["name"], "qty": qty,
        "unit_price": unit_price, "taxable": true,
    })
}

/// Creates a part with 5 in stock, and builds a line for 2 of it at 50.00 each.
pub async fn create_stock_line(client: &ApiClient) -> Value {
    let part_id = create_part(client, json!({ "on_hand": "5" })).await;
    build_part_line(&load_part(client, &part_id).await, "2", "50")
}

pub fn build_estimates_path(order: &Value) -> String {
    format!("/work-orders/{}/estimates", get_id(order))
}

pub async fn save_draft(client: &ApiClient, order: &Value, lines: Value) -> Value {
    let body = json!({ "lines": lines });
    client
        .post(build_estimates_path(order), body)
        .await
        .expect_ok()
}

/// Saves a draft of one labour line.
pub async fn save_labour_draft(
    client: &ApiClient,
    order: &Value,
    description: &str,
    price: &str,
) -> Value {
    save_draft(
        client,
        order,
        json!([build_labour_line(description, price)]),
    )
    .await
}

/// Saves `lines` as an estimate of `order` and sends it without an email.
pub async fn send_estimate(client: &ApiClient, order: &Value, lines: Value) -> SentEstimate {
    let estimate = save_draft(client, order, lines).await;
    let path = format!("{}/{}/send", build_estimates_path(order), get_id(&estimate));
    let link = client
        .post(path, json!({ "send_email": false }))
        .await
        .expect_ok();
    let token = link["token"].as_str().unwrap().to_owned();
    SentEstimate {
        order: order.clone(),
        estimate,
        token,
    }
}

/// Checks in a vehicle and sends an estimate of two labour lines, of 100.00 and 200.00.
pub async fn create_sent_estimate(client: &ApiClient) -> SentEstimate {
    let lines = json!([
        build_labour_line("Wheel alignment", "100"),
        build_labour_line("Replace brake pads", "200"),
    ]);
    send_estimate(client, &create_test_order(client).await, lines).await
}

/// Sends `lines` as an estimate of `order` and approves them all. Returns the answered estimate.
pub async fn approve_lines(client: &ApiClient, order: &Value, lines: Value) -> Value {
    let indexes: Vec<usize> = (0..lines.as_array().unwrap().len()).collect();
    send_estimate(client, order, lines)
        .await
        .respond(client, &indexes)
        .await
}

/// Checks in a vehicle and approves `lines` for it. Returns the order as it was checked in.
pub async fn create_approved_order(client: &ApiClient, lines: Value) -> Value {
    let order = create_test_order(client).await;
    approve_lines(client, &order, lines).await;
    order
}

impl SentEstimate {
    /// Returns the path of a staff action, such as `send` or `withdraw`.
    pub fn build_staff_path(&self, action: &str) -> String {
        format!(
            "{}/{}/{action}",
            build_estimates_path(&self.order),
            get_id(&self.estimate)
        )
    }

    /// Returns the path of the link's JSON, followed by `suffix`, such as `/respond`.
    pub fn build_token_path(&self, suffix: &str) -> String {
        format!("/estimates/{}{suffix}", self.token)
    }

    pub async fn request_approval(&self, app: &TestApp) -> ApiResponse {
        app.anonymous.get(self.build_token_path("")).await
    }

    /// Opens the link in the app as `user`, and returns the access that it grants.
    pub async fn open_link(&self, user: &ApiClient) -> Value {
        let response = user.post(self.build_token_path("/link"), json!({})).await;
        response.expect_ok()["access"].clone()
    }

    /// Builds an answer that approves the lines at `line_indexes`.
    pub fn build_response(&self, line_indexes: &[usize]) -> Value {
        let ids: Vec<&Value> = line_indexes
            .iter()
            .map(|index| &self.estimate["lines"][index]["id"])
            .collect();
        json!({ "signer_name": "Faisal", "approved_line_ids": ids })
    }

    pub async fn respond(&self, client: &ApiClient, line_indexes: &[usize]) -> Value {
        let path = self.build_token_path("/respond");
        client
            .post(path, self.build_response(line_indexes))
            .await
            .expect_ok()
    }
}

pub async fn load_estimate_overview(client: &ApiClient, order: &Value) -> Value {
    client.get(build_estimates_path(order)).await.expect_ok()
}

/// Rates a finding of `order` urgent and attaches one photo. Returns the inspection item.
pub async fn create_urgent_finding(client: &ApiClient, order: &Value) -> Value {
    let order_path = format!("/work-orders/{}", get_id(order));
    let ratings =
        json!({ "items": [{ "name": "Front pads", "rating": "urgent", "note": "2 mm left" }] });
    let inspection = client
        .post(format!("{order_path}/inspection-items"), ratings)
        .await
        .expect_ok();
    let item = inspection["items"][0].clone();
    let media = upload_test_image(client).await;
    let photo = json!({ "media_id": media["id"], "inspection_item_id": item["id"] });
    client
        .post(format!("{order_path}/photos"), photo)
        .await
        .expect_ok();
    item
}

/// Links `user` to the customer with a link code that `staff` shares.
pub async fn redeem_link_code(staff: &ApiClient, customer_id: &Value, user: &ApiClient) {
    let path = format!("/customers/{}/link-code", customer_id.as_str().unwrap());
    let link_code = staff.post(path, json!({})).await.expect_ok();
    user.post("/memberships", json!({ "code": link_code["code"] }))
        .await
        .expect_ok();
}

/// Registers an account and links it to the customer of `order`.
pub async fn link_customer_account(workshop: &TestWorkshop, order: &Value) -> ApiClient {
    let user = workshop.app.create_user("Faisal").await;
    let detail = load_order(&workshop.owner, order).await;
    redeem_link_code(&workshop.owner, &detail["customer_id"], &user).await;
    user
}
