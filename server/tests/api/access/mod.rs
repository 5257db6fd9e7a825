//! Checks every operation in the OpenAPI document for role and workshop isolation.

mod operations;
mod permissions;
mod records;
mod roles;
mod workshop_isolation;
