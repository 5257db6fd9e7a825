//! Normalization of user input for storage and search.

mod normalization;
mod phone;
mod plate;

pub use normalization::{
    build_search_pattern, build_search_text, convert_digits_to_ascii, is_invisible, normalize_code,
    normalize_email, normalize_search_text, trim_optional,
};
pub use phone::{list_phone_spellings, normalize_phone};
pub use plate::list_plate_spellings;
