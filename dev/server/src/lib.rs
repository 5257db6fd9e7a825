//! Stand-ins and sample data for development and tests. The production binary does not link this.

pub mod api_client;
pub mod clocks;
pub mod identity_provider;
pub mod mailbox;
pub mod seed;
pub mod stand_ins;
