//! The sample records and drawn pictures in `data/` and `pictures/`.

use std::path::Path;
use std::sync::LazyLock;

use rust_decimal::Decimal;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};

#[derive(Deserialize)]
pub struct CustomerFixture {
    pub name: String,
    pub phone: String,
    pub locale: String,
    pub make: String,
    pub model: String,
    pub year: i32,
    pub colour: String,
    pub plate: String,
}

#[derive(Serialize, Deserialize)]
pub struct PartFixture {
    pub sku: String,
    pub name: String,
    pub name_ar: String,
    pub unit: String,
    pub cost: Decimal,
    pub price: Decimal,
    pub min_level: Decimal,
    /// The stock that is left after all visits.
    pub final_stock: Decimal,
}

#[derive(Deserialize)]
pub struct ServiceFixture {
    pub complaint: String,
    pub description: String,
    pub description_ar: String,
    pub hours: Decimal,
    pub hourly_rate: Decimal,
    pub parts: Vec<ServicePart>,
    pub finding: Finding,
}

#[derive(Deserialize)]
pub struct ServicePart {
    pub sku: String,
    pub qty: Decimal,
}

#[derive(Deserialize)]
pub struct Finding {
    pub checklist_name: String,
    pub note: String,
    pub picture: Option<String>,
}

pub static CUSTOMERS: LazyLock<Vec<CustomerFixture>> =
    LazyLock::new(|| parse_csv(include_str!("../../data/customers.csv")));
pub static PARTS: LazyLock<Vec<PartFixture>> =
    LazyLock::new(|| parse_csv(include_str!("../../data/parts.csv")));
pub static SERVICES: LazyLock<Vec<ServiceFixture>> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../data/services.json")).unwrap());

pub fn read_picture(name: &str) -> Vec<u8> {
    let path = Path::new(env!("CARGO_MANIFEST_DIR")).join(format!("pictures/{name}.jpg"));
    std::fs::read(path).unwrap()
}

fn parse_csv<Row: DeserializeOwned>(text: &str) -> Vec<Row> {
    csv::Reader::from_reader(text.as_bytes())
        .deserialize()
        .map(Result::unwrap)
        .collect()
}
