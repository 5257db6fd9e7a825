//! Keyset pagination. A cursor is the encoded sort key of a page's last row.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use validator::Validate;

use super::error::{ApiResult, FieldError};
use super::error_codes::FieldErrorCode;

const DEFAULT_PAGE_SIZE: u16 = 50;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `next_cursor` of the previous page.
    pub cursor: Option<String>,
    /// The page size, from 1 to 200. The default is 50.
    #[validate(range(min = 1, max = 200))]
    pub limit: Option<u16>,
}

impl PageQuery {
    pub fn first_page(limit: u16) -> Self {
        Self {
            cursor: None,
            limit: Some(limit),
        }
    }

    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok();
        let key = json.and_then(|json| serde_json::from_slice(&json).ok());
        key.map(Some)
            .ok_or_else(|| FieldError::new("cursor", FieldErrorCode::InvalidValue).into())
    }

    /// Returns the SQL `LIMIT`: one more than the page size, to tell whether a next page exists.
    pub fn get_fetch_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    /// Cuts `rows` to the page size and returns the next cursor, if rows were left over.
    pub fn truncate_rows<Row, Key: Serialize>(
        &self,
        rows: &mut Vec<Row>,
        get_key: impl Fn(&Row) -> Key,
    ) -> Option<String> {
        let page_size = usize::from(self.get_page_size());
        if rows.len() <= page_size {
            return None;
        }
        rows.truncate(page_size);
        let json = serde_json::to_vec(&get_key(rows.last()?)).expect("sort key serializes to JSON");
        Some(BASE64_URL_SAFE_NO_PAD.encode(json))
    }

    fn get_page_size(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}
