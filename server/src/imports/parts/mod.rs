//! A part file has one row per part. A SKU that the workshop has is left as it is.

mod plan;
mod queries;

pub use plan::{PlannedPart, plan_parts};
pub use queries::{insert_parts, load_existing_skus};
