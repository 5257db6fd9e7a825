//! One record of every kind in a workshop, by the names of the id slots that take it.

use std::collections::HashMap;

use serde_json::{Value, json};

use crate::support::check_in::{create_test_order, create_test_vehicle};
use crate::support::estimates::{build_labour_line, create_approved_order};
use crate::support::media::upload_test_image;
use crate::support::work_orders::complete_tasks;
use crate::support::{TestWorkshop, get_id};

#[derive(Default)]
pub struct RecordIds(HashMap<&'static str, String>);

impl RecordIds {
    /// Prefers a record that is in the state `operation_id` needs.
    pub fn get_id(&self, operation_id: &str, slot_name: &str) -> String {
        let id = self
            .0
            .get(&*format!("{operation_id}:{slot_name}"))
            .or(self.0.get(slot_name));
        id.unwrap_or_else(|| panic!("{operation_id} has no record for id slot {slot_name}"))
            .clone()
    }

    fn add_record(&mut self, slot_names: &'static str, record: &Value) -> String {
        self.0.extend(
            slot_names
                .split_whitespace()
                .map(|name| (name, get_id(record))),
        );
        get_id(record)
    }
}

pub async fn create_records(workshop: &TestWorkshop) -> RecordIds {
    let mut ids = RecordIds::default();
    add_people(workshop, &mut ids).await;
    add_store_records(workshop, &mut ids).await;
    add_order_records(workshop, &mut ids).await;
    add_billing_records(workshop, &mut ids).await;
    ids
}

async fn add_people(workshop: &TestWorkshop, ids: &mut RecordIds) {
    let post = async |path: &str, body| workshop.owner.post(path, body).await.expect_ok();
    workshop.add_pending_member("Anas").await;
    let technician = workshop.add_member("technician").await;
    let membership_path = format!("/memberships/{}", technician.membership_id);
    let membership = workshop
        .owner
        .patch(membership_path, json!({ "monthly_base": "4000" }))
        .await;
    ids.add_record("memberships technician_id", &membership.expect_ok());
    ids.add_record("user_id", &technician.client.get("/me").await.expect_ok());
    ids.add_record(
        "notification_id",
        &workshop.owner.get("/notifications").await.expect_ok()["items"][0],
    );
    post("/payroll/generate", json!({ "month": "2027-01" })).await;
    ids.add_record(
        "payroll",
        &workshop.owner.get("/payroll").await.expect_ok()["items"][0],
    );

    let vehicle = create_test_vehicle(&workshop.owner).await;
    ids.add_record("vehicles vehicle_id", &vehicle);
    let customer_id = ids.add_record(
        "customers customer_id",
        &json!({ "id": vehicle["customer_id"] }),
    );
    let appointment = json!({ "customer_id": customer_id, "starts_at": "2027-01-11T06:00:00Z" });
    ids.add_record(
        "appointments appointment_id",
        &post("/appointments", appointment).await,
    );
}

async fn add_store_records(workshop: &TestWorkshop, ids: &mut RecordIds) {
    let post = async |path: &str, body| workshop.owner.post(path, body).await.expect_ok();
    let part = json!({ "sku": "OF-1", "name": "Oil filter", "on_hand": "5", "min_level": "1",
        "cost": "10", "price": "20" });
    let part_id = ids.add_record("parts part_id", &post("/parts", part).await);
    let supplier = post("/suppliers", json!({ "name": "Gulf Parts" })).await;
    let supplier_id = ids.add_record("suppliers supplier_id", &supplier);

    let order = json!({ "supplier_id": supplier_id,
        "lines": [{ "part_id": part_id, "qty": "2", "cost": "10" }] });
    ids.add_record(
        "supplier-orders",
        &post("/supplier-orders", order.clone()).await,
    );
    let submitted = post("/supplier-orders", order).await;
    let id = ids.add_record(
        "supplier_order_id receive_supplier_order:supplier-orders",
        &submitted,
    );
    post(&format!("/supplier-orders/{id}/submit"), json!({})).await;
    ids.add_record("receive_supplier_order:line_id", &submitted["lines"][0]);

    let bill = json!({ "supplier_id": supplier_id, "reference": "REF-1", "amount": "20",
        "due_date": "2027-02-01" });
    ids.add_record("supplier-bills", &post("/supplier-bills", bill).await);
}

async fn add_order_records(workshop: &TestWorkshop, ids: &mut RecordIds) {
    let get = async |path: &str| workshop.owner.get(path).await.expect_ok();
    let post = async |path: &str, body| workshop.owner.post(path, body).await.expect_ok();
    ids.add_record(
        "start_quick_job:work-orders",
        &create_test_order(&workshop.owner).await,
    );
    let packages = get("/service-packages").await;
    ids.add_record(
        "service-packages service_package_ids",
        &packages["items"][0],
    );
    ids.add_record(
        "checklist-items checklist_item_id item_ids",
        &get("/checklist-items").await["items"][0],
    );

    let order = create_approved_order(
        &workshop.owner,
        json!([build_labour_line("Service", "100")]),
    )
    .await;
    let order_id = ids.add_record("work-orders work_order_id orders", &order);
    let path = format!("/work-orders/{order_id}");
    let detail = get(&path).await;
    ids.add_record("tasks", &detail["tasks"][0]);
    ids.add_record(
        "line_id",
        &get(&format!("{path}/estimates")).await["items"][0]["lines"][0],
    );
    let request = json!({ "work_order_id": order_id, "part_id": ids.0["part_id"], "qty": "1" });
    ids.add_record("part-requests", &post("/part-requests", request).await);

    let items = json!({ "items": [{ "name": "Horn", "rating": "urgent" }] });
    let items = post(&format!("{path}/inspection-items"), items).await;
    ids.add_record("inspection-items inspection_item_id", &items["items"][0]);
    ids.add_record(
        "media_id logo_media_id",
        &upload_test_image(&workshop.owner).await,
    );
    let photo = json!({ "media_id": upload_test_image(&workshop.owner).await["id"] });
    ids.add_record("photo_id", &post(&format!("{path}/photos"), photo).await);

    let estimate = json!({ "lines": [build_labour_line("Service", "50")] });
    let estimate = post(&format!("{path}/estimates"), estimate).await;
    let estimate_id = ids.add_record("estimate_id revised_estimate_id", &estimate);
    ids.add_record("approved_line_ids", &estimate["lines"][0]);
    post(&format!("{path}/estimates/{estimate_id}/send"), json!({})).await;
}

/// Leaves a delivered order whose paid invoice is void.
async fn add_billing_records(workshop: &TestWorkshop, ids: &mut RecordIds) {
    let post = async |path: String, body| workshop.owner.post(path, body).await.expect_ok();
    let order = create_approved_order(
        &workshop.owner,
        json!([build_labour_line("Service", "100")]),
    )
    .await;
    let path = format!(
        "/work-orders/{}",
        ids.add_record("record_corrected_lines:work-orders", &order)
    );
    complete_tasks(&workshop.owner, &order).await;
    let invoice_id = ids.add_record(
        "invoices",
        &post(format!("{path}/invoices"), json!({})).await,
    );
    let payment = json!({ "amount": "115.00", "method": "cash" });
    ids.add_record(
        "payments",
        &post(format!("/invoices/{invoice_id}/payments"), payment).await,
    );
    post(format!("{path}/handover"), json!({})).await;
    post(
        format!("/invoices/{invoice_id}/void"),
        json!({ "reason": "Wrong price" }),
    )
    .await;
}
