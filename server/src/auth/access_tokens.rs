use jiff_sqlx::Timestamp;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::http::{ApiError, ApiResult};

const LIFETIME_SECONDS: i64 = 15 * 60;

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct AccessClaims {
    /// The user id.
    pub sub: Uuid,
    /// The session id.
    pub sid: Uuid,
    pub exp: i64,
}

pub struct AccessTokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // verify_token compares `exp` with the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_token(
        &self,
        user_id: Uuid,
        session_id: Uuid,
        now: Timestamp,
    ) -> ApiResult<String> {
        let exp = now.to_jiff().as_second() + LIFETIME_SECONDS;
        let claims = AccessClaims {
            sub: user_id,
            sid: session_id,
            exp,
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    pub fn verify_token(&self, token: &str, now: Timestamp) -> ApiResult<AccessClaims> {
        jsonwebtoken::decode::<AccessClaims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|token| token.claims)
            .filter(|claims| now.to_jiff().as_second() < claims.exp)
            .ok_or_else(|| ApiError::unauthorized("access token is invalid or expired"))
    }
}
