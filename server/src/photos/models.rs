use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::PhotoKind;
use crate::http::validation::validate_timestamp;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewPhoto {
    /// The id from `POST /media`, which becomes the photo's. Repeating it returns the stored photo.
    pub media_id: Uuid,
    /// The inspection item that the photo shows. Without one, it is a check-in photo.
    pub inspection_item_id: Option<Uuid>,
    #[validate(custom(function = "validate_timestamp"))]
    pub taken_at: Option<Timestamp>,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct Photo {
    pub id: Uuid,
    pub kind: PhotoKind,
    pub inspection_item_id: Option<Uuid>,
    pub taken_at: Timestamp,
    /// A signed path, relative to the API's address.
    pub url: String,
    pub thumbnail_url: String,
}
