use serde_json::json;

use super::fixtures::{CUSTOMERS, CustomerFixture, SERVICES};
use super::schedule::SeedCalendar;
use super::team::{CUSTOMER_EMAIL, Team};
use crate::api_client::get_id;

/// The row of `customers.csv` that is a company with payment terms.
pub const FLEET_CUSTOMER_INDEX: usize = 22;
/// Day offset, hour and minute.
const APPOINTMENT_TIMES: [(i32, i8, i8); 8] = [
    (0, 15, 0),
    (0, 16, 30),
    (0, 17, 15),
    (0, 19, 0),
    (1, 9, 0),
    (1, 11, 30),
    (2, 10, 0),
    (3, 16, 0),
];

#[derive(Clone)]
pub struct SeededCustomer {
    pub id: String,
    pub vehicle_id: String,
    pub fixture: &'static CustomerFixture,
}

/// Creates the customers, and links the first to the customer login.
pub async fn create_customers(team: &Team) -> Vec<SeededCustomer> {
    let mut customers = Vec::new();
    for fixture in CUSTOMERS.iter() {
        let body = json!({
            "name": fixture.name, "phone": fixture.phone, "locale": fixture.locale,
            "vehicle": { "make": fixture.make, "model": fixture.model, "year": fixture.year,
                "colour": fixture.colour, "plate": fixture.plate },
        });
        let customer = team.reception.post("/customers", body).await.expect_ok();
        let vehicle_id = get_id(&customer["vehicles"][0]);
        customers.push(SeededCustomer {
            id: get_id(&customer),
            vehicle_id,
            fixture,
        });
    }

    let fleet_details = json!({
        "tax_number": "311234567800003", "payment_terms_days": 14,
        "address": { "building_number": "3190", "street": "طريق الملك فهد", "district": "العليا",
            "city": "الرياض", "postal_code": "12212" },
    });
    let fleet_path = format!("/customers/{}", customers[FLEET_CUSTOMER_INDEX].id);
    team.owner
        .patch(fleet_path, fleet_details)
        .await
        .expect_ok();

    let path = format!("/customers/{}", customers[0].id);
    team.reception
        .patch(&path, json!({ "email": CUSTOMER_EMAIL }))
        .await
        .expect_ok();
    let link = team
        .reception
        .post(format!("{path}/link-code"), json!({}))
        .await
        .expect_ok();
    team.customer
        .post("/memberships", json!({ "code": link["code"] }))
        .await
        .expect_ok();
    customers
}

pub async fn book_appointments(team: &Team, customers: &[SeededCustomer], calendar: &SeedCalendar) {
    let bookings = customers.iter().rev().zip(SERVICES.iter().cycle());
    for ((day_offset, hour, minute), (customer, service)) in
        APPOINTMENT_TIMES.into_iter().zip(bookings)
    {
        let appointment = json!({
            "customer_id": customer.id, "vehicle_id": customer.vehicle_id, "note": service.complaint,
            "starts_at": calendar.get_time(day_offset, hour, minute),
        });
        team.reception
            .post("/appointments", appointment)
            .await
            .expect_ok();
    }
}
