//! What every handler shares: errors, extractors, authorization, pagination and transactions.

pub mod error;
pub mod error_codes;
pub mod extractors;
pub mod idempotency;
pub mod middleware;
pub mod pagination;
pub mod signed_in;
pub mod staff;
pub mod transaction;
pub mod upload;
pub mod validation;

pub use error::{ApiError, ApiResult, OrNotFound};
pub use extractors::{EmptyBody, ValidJson, ValidPath, ValidQuery};
pub use pagination::PageQuery;
pub use signed_in::SignedIn;
pub use staff::{ACCOUNTANT, ANY_ROLE, OWNER, RECEPTION, STOREKEEPER, Staff, TECHNICIAN};
pub use transaction::WriteTransaction;
