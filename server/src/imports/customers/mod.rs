//! A customer file has one row per vehicle; rows with the same name and contact are one customer.

mod plan;
mod queries;
mod row;

pub use plan::{PlannedRow, plan_customers};
pub use queries::{insert_customers, load_existing_records};
