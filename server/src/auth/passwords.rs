use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};

use crate::http::validation::{Validation, build_error};
use crate::http::{ApiError, ApiResult};
use crate::infra::blocking::BlockingPool;

const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 128;

/// Each hash takes 19 MiB.
static HASHING_POOL: BlockingPool = BlockingPool::new(2);

pub fn validate_password(password: &str) -> Validation {
    match password.chars().count() {
        ..MIN_PASSWORD_LENGTH => Err(build_error("too_short", &[("min", &MIN_PASSWORD_LENGTH)])),
        MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH => Ok(()),
        _ => Err(build_error("too_long", &[("max", &MAX_PASSWORD_LENGTH)])),
    }
}

pub async fn hash_password(password: String) -> ApiResult<String> {
    let hash = HASHING_POOL
        .run(move || Argon2::default().hash_password(password.as_bytes()))
        .await?;
    Ok(hash.map_err(ApiError::internal)?.to_string())
}

/// Without a `stored_hash` it hashes anyway, so the response time does not reveal accounts.
pub async fn verify_password(password: String, stored_hash: Option<String>) -> ApiResult<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let hash = PasswordHash::new(&stored_hash).map_err(ApiError::internal)?;
    HASHING_POOL
        .run(move || {
            Argon2::default()
                .verify_password(password.as_bytes(), &hash)
                .is_ok()
        })
        .await
}
