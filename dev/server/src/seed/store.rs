use std::collections::HashMap;

use rust_decimal::Decimal;
use serde_json::{Value, json};

use super::fixtures::{PARTS, PartFixture, ServicePart};
use super::team::Team;
use super::visit::{Step, Visit};
use crate::api_client::get_id;

const SUPPLIERS: [(&str, &str); 3] = [
    ("Gulf Auto Parts", "0114480021"),
    ("مؤسسة الرواد للزيوت", "0551209934"),
    ("Riyadh Tyre and Battery", "0112957710"),
];

pub struct Store {
    pub supplier_ids: Vec<String>,
    parts_by_sku: HashMap<&'static str, (String, &'static PartFixture)>,
}

impl Store {
    pub fn build_estimate_line(&self, usage: &ServicePart) -> Value {
        let (part_id, part) = &self.parts_by_sku[usage.sku.as_str()];
        json!({
            "kind": "part", "part_id": part_id, "description": part.name,
            "description_ar": part.name_ar, "qty": usage.qty, "unit_price": part.price,
            "taxable": true,
        })
    }
}

/// Opens each part with enough stock to end at its `final_stock` after `visits`.
pub async fn create_store(team: &Team, visits: &[Visit]) -> Store {
    let mut parts_by_sku = HashMap::new();
    for part in PARTS.iter() {
        let issued_qty: Decimal = visits
            .iter()
            .filter(|visit| visit.plan.last_step >= Step::IssueParts)
            .flat_map(|visit| &visit.plan.service.parts)
            .filter(|usage| usage.sku == part.sku)
            .map(|usage| usage.qty)
            .sum();
        let mut body = json!(part);
        body["on_hand"] = json!(part.final_stock + issued_qty);
        let created = team.storekeeper.post("/parts", body).await.expect_ok();
        parts_by_sku.insert(part.sku.as_str(), (get_id(&created), part));
    }

    let mut supplier_ids = Vec::new();
    for (name, phone) in SUPPLIERS {
        let supplier = team
            .storekeeper
            .post("/suppliers", json!({ "name": name, "phone": phone }));
        supplier_ids.push(get_id(&supplier.await.expect_ok()));
    }
    Store {
        supplier_ids,
        parts_by_sku,
    }
}

/// Leaves one supplier order received, one on its way and one as a draft.
pub async fn order_low_stock(team: &Team, store: &Store) {
    let orders: [(&[&str], &[&str]); 3] = [
        (&["AF-3320", "DB-6PK1"], &["submit", "receive"]),
        (&["BF-0400", "CF-2210"], &["submit"]),
        (&["TY-2155", "BT-070A"], &[]),
    ];
    for (supplier_id, (skus, actions)) in store.supplier_ids.iter().zip(orders) {
        let parts = skus.iter().map(|sku| &store.parts_by_sku[sku]);
        let lines: Vec<Value> = parts
            .map(|(id, part)| json!({ "part_id": id, "qty": "10", "cost": part.cost }))
            .collect();
        let body = json!({ "supplier_id": supplier_id, "lines": lines });
        let order = team
            .storekeeper
            .post("/supplier-orders", body)
            .await
            .expect_ok();
        for action in actions {
            let path = format!("/supplier-orders/{}/{action}", get_id(&order));
            team.storekeeper.post(path, json!({})).await.expect_ok();
        }
    }
}
