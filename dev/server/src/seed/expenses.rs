use serde_json::json;

use super::schedule::SeedCalendar;
use super::store::Store;
use super::team::Team;
use crate::api_client::get_id;
use crate::clocks::FixedClock;

/// Days until due, amount, and whether it is paid.
const BILLS: [(i32, &str, bool); 7] = [
    (-52, "4120.00", true),
    (-31, "2875.50", true),
    (-16, "3310.00", true),
    (-3, "1437.50", false),
    (2, "2300.00", false),
    (11, "3622.50", false),
    (24, "1552.50", false),
];

pub async fn create_expenses(
    team: &Team,
    store: &Store,
    calendar: &SeedCalendar,
    clock: &FixedClock,
) {
    let accountant = &team.accountant;
    for (index, (day_offset, amount, is_paid)) in BILLS.into_iter().enumerate() {
        clock.set_time(calendar.get_time(day_offset.min(-1), 11, 0));
        let bill = json!({
            "supplier_id": store.supplier_ids[index % store.supplier_ids.len()], "amount": amount,
            "reference": format!("SI-{}", 20_410 + index * 37),
            "due_date": calendar.get_date(day_offset),
        });
        let bill = accountant.post("/supplier-bills", bill).await.expect_ok();
        if is_paid {
            let path = format!("/supplier-bills/{}/pay", get_id(&bill));
            accountant.post(path, json!({})).await.expect_ok();
        }
    }

    // The previous month is paid on its last day; the current month is only generated.
    let month_end_offset = -i32::from(calendar.get_date(0).day());
    for (day_offset, is_paid) in [(month_end_offset, true), (0, false)] {
        clock.set_time(calendar.get_time(day_offset, if is_paid { 16 } else { 0 }, 0));
        let month = calendar.get_date(day_offset).strftime("%Y-%m").to_string();
        accountant
            .post("/payroll/generate", json!({ "month": month }))
            .await
            .expect_ok();
        let payroll = accountant
            .get(format!("/payroll?month={month}"))
            .await
            .expect_ok();
        for entry in payroll["items"]
            .as_array()
            .unwrap()
            .iter()
            .filter(|_| is_paid)
        {
            accountant
                .post(format!("/payroll/{}/pay", get_id(entry)), json!({}))
                .await
                .expect_ok();
        }
    }
}
