pub mod enums;
pub mod errors;
pub mod events;
pub mod locking;
pub mod stages;
pub mod visibility;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
