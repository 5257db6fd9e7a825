//! Decides which customers and vehicles of a file are new.

use std::collections::{HashMap, VecDeque};

use uuid::Uuid;

use super::queries::ExistingRecords;
use super::row::{CustomerDetails, read_customer, read_vehicle};
use crate::imports::fields::ImportField;
use crate::imports::models::{ImportExample, ImportResult, RowErrorCode};
use crate::imports::record::{Record, RowResult};
use crate::imports::table::Table;
use crate::text::{list_plate_spellings, normalize_search_text};
use crate::vehicles::models::VehicleDetails;
use crate::workshops::scope::WorkshopContext;

/// A row that creates a customer, a vehicle or both. A vehicle's customer is never in a later row.
pub struct PlannedRow {
    pub customer: Option<PlannedCustomer>,
    pub vehicle: Option<PlannedVehicle>,
}

pub struct PlannedCustomer {
    pub id: Uuid,
    pub details: CustomerDetails,
    pub contact_search_text: String,
}

pub struct PlannedVehicle {
    pub customer_id: Uuid,
    pub details: VehicleDetails,
    pub search_text: String,
}

/// Rows with equal keys are one customer.
#[derive(Clone, PartialEq, Eq, Hash)]
struct CustomerKey {
    contact_key: String,
    reference: Option<String>,
}

#[derive(Default)]
struct Planner {
    /// Stored customers that no row has matched yet, oldest first.
    unmatched_ids_by_contact_key: HashMap<String, VecDeque<Uuid>>,
    ids_by_customer_key: HashMap<CustomerKey, Uuid>,
    owner_ids_by_vehicle_key: HashMap<String, Uuid>,
}

pub fn plan_customers(
    table: Table,
    workshop: &WorkshopContext,
    is_owner: bool,
    existing: ExistingRecords,
    send_batch: impl Fn(Vec<PlannedRow>),
) -> ImportResult {
    let mut planner = Planner::new(existing);
    let plan_record = |record: &Record, result: &mut ImportResult| {
        let customer = read_customer(record, workshop, is_owner)?;
        planner.plan_row(record, customer, read_vehicle(record)?, result)
    };
    table.plan_records(plan_record, send_batch)
}

impl Planner {
    fn new(existing: ExistingRecords) -> Self {
        let mut planner = Self::default();
        for customer in existing.customers {
            let key = build_contact_key(&customer.name, &customer.phone, &customer.email);
            let ids = planner.unmatched_ids_by_contact_key.entry(key).or_default();
            ids.push_back(customer.id);
        }
        for vehicle in existing.vehicles {
            let keys = list_vehicle_keys(&vehicle.plate, &vehicle.vin);
            planner.register_vehicle(keys, vehicle.customer_id);
        }
        planner
    }

    /// Returns `None` when the row creates nothing.
    fn plan_row(
        &mut self,
        record: &Record,
        customer: CustomerDetails,
        vehicle: Option<VehicleDetails>,
        result: &mut ImportResult,
    ) -> RowResult<Option<PlannedRow>> {
        let contact = &customer.contact;
        let customer_key = CustomerKey {
            contact_key: build_contact_key(&contact.name, &contact.phone, &contact.email),
            reference: record.read_text(ImportField::Reference)?,
        };
        let known_id = self.match_customer(&customer_key);
        let vehicle_keys: Vec<String> = vehicle
            .iter()
            .flat_map(|vehicle| list_vehicle_keys(&vehicle.plate, &vehicle.vin))
            .collect();
        let owner_id = vehicle_keys
            .iter()
            .find_map(|key| self.owner_ids_by_vehicle_key.get(key).copied());
        if owner_id.is_some() && owner_id != known_id {
            return Err(record.build_error(ImportField::Plate, RowErrorCode::VehicleHasOtherOwner));
        }
        let new_vehicle = vehicle.filter(|_| owner_id.is_none());
        if known_id.is_some() && new_vehicle.is_none() {
            return Ok(None);
        }

        result.add_example(|| build_example(&customer, new_vehicle.as_ref()));
        result.created_count += usize::from(known_id.is_none());
        result.created_vehicle_count += usize::from(new_vehicle.is_some());
        let id = known_id.unwrap_or_else(Uuid::now_v7);
        self.ids_by_customer_key.insert(customer_key, id);
        self.register_vehicle(vehicle_keys, id);
        Ok(Some(PlannedRow {
            customer: known_id.is_none().then(|| PlannedCustomer {
                id,
                contact_search_text: customer.contact.build_search_text(),
                details: customer,
            }),
            vehicle: new_vehicle.map(|details| PlannedVehicle {
                customer_id: id,
                search_text: details.build_search_text(),
                details,
            }),
        }))
    }

    /// Returns the customer of an earlier row with `key`, or assigns it a stored one.
    fn match_customer(&mut self, key: &CustomerKey) -> Option<Uuid> {
        if let Some(id) = self.ids_by_customer_key.get(key) {
            return Some(*id);
        }
        let ids = self
            .unmatched_ids_by_contact_key
            .get_mut(&key.contact_key)?;
        let id = ids.pop_front()?;
        self.ids_by_customer_key.insert(key.clone(), id);
        Some(id)
    }

    fn register_vehicle(&mut self, keys: Vec<String>, owner_id: Uuid) {
        self.owner_ids_by_vehicle_key
            .extend(keys.into_iter().map(|key| (key, owner_id)));
    }
}

fn build_contact_key(name: &str, phone: &Option<String>, email: &Option<String>) -> String {
    let address = phone.as_deref().or(email.as_deref()).unwrap_or_default();
    format!("{} {address}", normalize_search_text(name))
}

/// A Saudi plate has the same key in both scripts.
fn list_vehicle_keys(plate: &Option<String>, vin: &Option<String>) -> Vec<String> {
    let spellings = plate.iter().flat_map(|plate| list_plate_spellings(plate));
    spellings.take(1).chain(vin.clone()).collect()
}

fn build_example(customer: &CustomerDetails, vehicle: Option<&VehicleDetails>) -> ImportExample {
    let mut details = Vec::from_iter(customer.contact.phone.clone());
    if let Some(vehicle) = vehicle {
        let title = format!("{} {}", vehicle.make, vehicle.model);
        details.push(title.trim().to_owned());
        details.extend(vehicle.plate.clone());
    }
    ImportExample {
        title: customer.contact.name.clone(),
        details,
    }
}
