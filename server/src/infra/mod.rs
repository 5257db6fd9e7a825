//! Database, clock, mail, storage and background work.

pub mod allocator;
pub mod background_jobs;
pub mod blocking;
pub mod changes;
pub mod cleanup;
pub mod clock;
pub mod database;
pub mod email_template;
pub mod encryption;
pub mod mail;
pub mod media_store;
pub mod rate_limits;
pub mod secrets;
