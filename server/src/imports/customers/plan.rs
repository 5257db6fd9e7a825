//! Decides which customers and vehicles of a file are new.

use std::collections::{HashMap, VecDeque};

use uuid::Uuid;

use super::queries::ExistingRecords;
use super::row::{CustomerRow, read_customer, read_vehicle};
use crate::imports::fields::ImportField;
use crate::imports::models::{ImportExample, ImportResult, RowErrorCode};
use crate::imports::record::{Record, RowResult};
use crate::imports::table::Table;
use crate::text::{list_plate_spellings, normalize_search_text};
use crate::vehicles::models::VehicleDetails;
use crate::workshops::scope::WorkshopContext;

pub struct PlannedCustomer {
    pub id: Uuid,
    pub row: CustomerRow,
    pub contact_search_text: String,
}

pub struct PlannedVehicle {
    pub customer_id: Uuid,
    pub details: VehicleDetails,
    pub search_text: String,
}

#[derive(Default)]
pub struct CustomerPlan {
    pub customers: Vec<PlannedCustomer>,
    pub vehicles: Vec<PlannedVehicle>,
}

#[derive(Default)]
struct Planner {
    plan: CustomerPlan,
    /// Stored customers that no row has matched yet, oldest first.
    unmatched_ids: HashMap<String, VecDeque<Uuid>>,
    ids_by_key_and_reference: HashMap<(String, Option<String>), Uuid>,
    owner_ids_by_vehicle_key: HashMap<String, Uuid>,
}

pub fn plan_customers(
    table: &Table,
    workshop: &WorkshopContext,
    is_owner: bool,
    existing: ExistingRecords,
) -> (CustomerPlan, ImportResult) {
    let mut planner = Planner::new(existing);
    let mut result = table.build_empty_result();
    for record in table.list_records() {
        let outcome = read_customer(&record, workshop, is_owner)
            .and_then(|customer| planner.add_row(&record, customer, &mut result));
        if let Err(error) = outcome {
            result.add_error(error);
        }
    }
    result.created_count = planner.plan.customers.len();
    result.created_vehicle_count = planner.plan.vehicles.len();
    (planner.plan, result)
}

impl Planner {
    fn new(existing: ExistingRecords) -> Self {
        let mut planner = Self::default();
        for customer in existing.customers {
            let key =
                build_customer_key(&customer.name, customer.phone.or(customer.email).as_deref());
            planner
                .unmatched_ids
                .entry(key)
                .or_default()
                .push_back(customer.id);
        }
        for vehicle in existing.vehicles {
            for key in list_vehicle_keys(vehicle.plate.as_deref(), vehicle.vin.as_deref()) {
                planner
                    .owner_ids_by_vehicle_key
                    .insert(key, vehicle.customer_id);
            }
        }
        planner
    }

    fn add_row(
        &mut self,
        record: &Record,
        row: CustomerRow,
        result: &mut ImportResult,
    ) -> RowResult<()> {
        let vehicle = read_vehicle(record)?;
        let contact = &row.contact;
        let key = build_customer_key(
            &contact.name,
            contact.phone.as_deref().or(contact.email.as_deref()),
        );
        let key = (key, row.reference.clone());
        let known_id = self.find_customer_id(&key);

        let vehicle_keys: Vec<String> = vehicle
            .iter()
            .flat_map(|vehicle| list_vehicle_keys(vehicle.plate.as_deref(), vehicle.vin.as_deref()))
            .collect();
        let owner_id = vehicle_keys
            .iter()
            .find_map(|key| self.owner_ids_by_vehicle_key.get(key).copied());
        if owner_id.is_some() && owner_id != known_id {
            return Err(record.build_error(ImportField::Plate, RowErrorCode::VehicleHasOtherOwner));
        }
        let new_vehicle = vehicle.filter(|_| owner_id.is_none());
        if known_id.is_some() && new_vehicle.is_none() {
            result.skipped_count += 1;
            return Ok(());
        }

        result.add_example(|| build_example(&row, new_vehicle.as_ref()));
        let id = known_id.unwrap_or_else(Uuid::now_v7);
        if known_id.is_none() {
            self.ids_by_key_and_reference.insert(key, id);
            let contact_search_text = row.contact.build_search_text();
            self.plan.customers.push(PlannedCustomer {
                id,
                row,
                contact_search_text,
            });
        }
        if let Some(details) = new_vehicle {
            self.owner_ids_by_vehicle_key
                .extend(vehicle_keys.into_iter().map(|key| (key, id)));
            let search_text = details.build_search_text();
            self.plan.vehicles.push(PlannedVehicle {
                customer_id: id,
                details,
                search_text,
            });
        }
        Ok(())
    }

    fn find_customer_id(&mut self, key: &(String, Option<String>)) -> Option<Uuid> {
        if let Some(id) = self.ids_by_key_and_reference.get(key) {
            return Some(*id);
        }
        let id = self.unmatched_ids.get_mut(&key.0)?.pop_front()?;
        self.ids_by_key_and_reference.insert(key.clone(), id);
        Some(id)
    }
}

fn build_customer_key(name: &str, phone_or_email: Option<&str>) -> String {
    format!(
        "{} {}",
        normalize_search_text(name),
        phone_or_email.unwrap_or_default()
    )
}

/// A Saudi plate has the same key in both scripts.
fn list_vehicle_keys(plate: Option<&str>, vin: Option<&str>) -> Vec<String> {
    let plate_key = plate.and_then(|plate| list_plate_spellings(plate).into_iter().next());
    plate_key.into_iter().chain(vin.map(String::from)).collect()
}

fn build_example(row: &CustomerRow, vehicle: Option<&VehicleDetails>) -> ImportExample {
    let mut details: Vec<String> = row.contact.phone.iter().cloned().collect();
    if let Some(vehicle) = vehicle {
        details.push(
            format!("{} {}", vehicle.make, vehicle.model)
                .trim()
                .to_owned(),
        );
        details.extend(vehicle.plate.clone());
    }
    ImportExample {
        title: row.contact.name.clone(),
        details,
    }
}
