//! The steps of one vehicle's visit, each sent as the role that does it.

use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};

use super::customers::SeededCustomer;
use super::fixtures::{ServiceFixture, read_picture};
use super::store::Store;
use super::team::Team;
use crate::api_client::{ApiClient, get_id};

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Step {
    CheckIn,
    Inspect,
    SendEstimate,
    Respond,
    IssueParts,
    StartWork,
    FinishWork,
    Invoice,
    Pay,
    HandOver,
}

pub struct VisitPlan {
    pub index: usize,
    pub customer: SeededCustomer,
    pub service: &'static ServiceFixture,
    pub technician_index: usize,
    pub checked_in_at: Timestamp,
    pub last_step: Step,
    /// Only current visits get photos and an inspection, which keeps seeding quick.
    pub is_current: bool,
    pub is_on_credit: bool,
}

/// A plan with the responses that later steps need.
pub struct Visit {
    pub plan: VisitPlan,
    order_path: String,
    finding: Value,
    estimate: Value,
    approved_order: Value,
    invoice: Value,
}

impl Visit {
    pub fn new(plan: VisitPlan) -> Self {
        let [finding, estimate, approved_order, invoice] = Default::default();
        Self {
            plan,
            order_path: String::new(),
            finding,
            estimate,
            approved_order,
            invoice,
        }
    }

    pub async fn run_step(&mut self, step: Step, team: &Team, store: &Store) {
        let technician = &team.technicians[self.plan.technician_index];
        match step {
            Step::CheckIn => {
                self.check_in(&team.reception, &technician.membership_id)
                    .await
            }
            Step::Inspect if self.plan.is_current => self.inspect(&technician.client).await,
            Step::Inspect => {}
            Step::SendEstimate => self.send_estimate(&team.reception, store).await,
            Step::Respond => self.record_response(&team.reception).await,
            Step::IssueParts => {
                self.post_to_each(&team.storekeeper, "part_requests", "issue")
                    .await;
            }
            Step::StartWork => {
                self.post_to_each(&technician.client, "tasks", "start")
                    .await
            }
            Step::FinishWork => {
                self.post_to_each(&technician.client, "tasks", "complete")
                    .await
            }
            Step::Invoice => {
                self.invoice = self.post(&team.accountant, "invoices", json!({})).await
            }
            Step::Pay if self.plan.is_on_credit => {}
            Step::Pay => self.pay_invoice(&team.accountant).await,
            Step::HandOver => drop(self.post(&team.reception, "handover", json!({})).await),
        }
    }

    async fn check_in(&mut self, reception: &ApiClient, technician_id: &str) {
        let plan = &self.plan;
        let damage_marks = json!([
            { "view": "left", "x": 0.42, "y": 0.58, "type": "dent", "note": "Front door, coin size" },
            { "view": "left", "x": 0.88, "y": 0.6, "type": "scratch", "note": "Rear wing" },
        ]);
        let promised_at = plan.checked_in_at + SignedDuration::from_hours(4);
        let order = json!({
            "vehicle_id": plan.customer.vehicle_id, "complaint": plan.service.complaint,
            "odometer": (2027 - plan.customer.fixture.year) as usize * 12_000 + plan.index * 90,
            "fuel_level": 2 + plan.index % 6, "technician_id": technician_id,
            "priority": u8::from(plan.service.description == "Recharge AC"),
            "promised_at": promised_at.round((jiff::Unit::Minute, 30)).unwrap(),
            "damage_marks": if plan.technician_index == 0 { damage_marks } else { json!([]) },
        });
        let order = reception.post("/work-orders", order).await.expect_ok();
        self.order_path = format!("/work-orders/{}", get_id(&order));

        if plan.is_current && plan.last_step < Step::HandOver {
            let colour = plan.customer.fixture.colour.to_lowercase();
            for view in ["left", "front", "rear"] {
                self.add_photo(reception, &format!("{colour}-{view}"), &Value::Null)
                    .await;
            }
        }
    }

    async fn inspect(&mut self, technician: &ApiClient) {
        let finding = &self.plan.service.finding;
        let is_finished = self.plan.last_step > Step::Inspect;
        let checklist = technician.get("/checklist-items").await.expect_ok();
        let mut ratings = Vec::new();
        for (index, item) in list_rows(&checklist, "items").iter().enumerate() {
            let (rating, note) = match item["name"].as_str().unwrap() {
                name if name == finding.checklist_name => ("urgent", Some(finding.note.as_str())),
                "Brake fluid" => ("attention", Some("Fluid is dark")),
                _ if is_finished || index < 12 => ("ok", None),
                _ => continue,
            };
            ratings
                .push(json!({ "checklist_item_id": item["id"], "rating": rating, "note": note }));
        }
        let rated = self
            .post(technician, "inspection-items", json!({ "items": ratings }))
            .await;
        let urgent = list_rows(&rated, "items")
            .iter()
            .find(|item| item["rating"] == "urgent");
        self.finding = urgent.unwrap().clone();

        if let Some(picture) = &finding.picture {
            self.add_photo(technician, picture, &self.finding["id"])
                .await;
        }
        if is_finished {
            self.post(technician, "finish-inspection", json!({})).await;
        }
    }

    /// The last line is an optional extra, which `record_response` declines.
    async fn send_estimate(&mut self, reception: &ApiClient, store: &Store) {
        let service = self.plan.service;
        let mut lines = vec![json!({
            "kind": "labour", "description": service.description,
            "description_ar": service.description_ar, "qty": service.hours,
            "unit_price": service.hourly_rate, "taxable": true,
            "inspection_item_id": self.finding["id"],
        })];
        lines.extend(
            service
                .parts
                .iter()
                .map(|part| store.build_estimate_line(part)),
        );
        lines.push(json!({
            "kind": "labour", "description": "Wheel alignment", "description_ar": "ميزان الأذرعة",
            "qty": "1", "unit_price": "100", "taxable": true,
        }));
        self.estimate = self
            .post(reception, "estimates", json!({ "lines": lines }))
            .await;
        self.post(
            reception,
            &format!("estimates/{}/send", get_id(&self.estimate)),
            json!({}),
        )
        .await;
    }

    async fn record_response(&mut self, reception: &ApiClient) {
        let (_, approved_lines) = list_rows(&self.estimate, "lines").split_last().unwrap();
        let response = json!({
            "signer_name": self.plan.customer.fixture.name, "channel": "phone",
            "approved_line_ids": approved_lines.iter().map(get_id).collect::<Vec<_>>(),
        });
        self.post(
            reception,
            &format!("estimates/{}/response", get_id(&self.estimate)),
            response,
        )
        .await;
        self.approved_order = reception.get(&self.order_path).await.expect_ok();
    }

    async fn pay_invoice(&self, accountant: &ApiClient) {
        let method = ["card", "cash", "card", "transfer"][self.plan.index % 4];
        let payment = json!({ "amount": self.invoice["total"], "method": method });
        let path = format!("/invoices/{}/payments", get_id(&self.invoice));
        accountant.post(path, payment).await.expect_ok();
    }

    async fn add_photo(&self, client: &ApiClient, picture: &str, inspection_item_id: &Value) {
        let media = client
            .upload_file("/media", &[], &read_picture(picture))
            .await
            .expect_ok();
        let photo = json!({ "media_id": media["id"], "inspection_item_id": inspection_item_id });
        self.post(client, "photos", photo).await;
    }

    /// Posts `action` to each of the order's tasks or part requests.
    async fn post_to_each(&self, client: &ApiClient, collection: &str, action: &str) {
        for row in list_rows(&self.approved_order, collection) {
            let path = format!("/{}/{}/{action}", collection.replace('_', "-"), get_id(row));
            client.post(path, json!({})).await.expect_ok();
        }
    }

    async fn post(&self, client: &ApiClient, subpath: &str, body: Value) -> Value {
        client
            .post(format!("{}/{subpath}", self.order_path), body)
            .await
            .expect_ok()
    }
}

fn list_rows<'a>(record: &'a Value, field: &str) -> &'a [Value] {
    record[field].as_array().unwrap()
}
