//! Verification of a provider's ID token.

use std::fmt::Display;

use axum::http::StatusCode;
use jsonwebtoken::{Algorithm, Validation};
use serde::Deserialize;
use serde_json::Value;
use sqlx::PgConnection;

use super::client::ProviderClient;
use super::models::IdentityProvider;
use crate::accounts::errors::AccountErrorCode;
use crate::http::validation::validate_email;
use crate::http::{ApiError, ApiResult};
use crate::infra::secrets::hash_token;
use crate::text::normalize_email;

#[derive(Deserialize)]
struct IdClaims {
    sub: String,
    #[serde(with = "jiff::fmt::serde::timestamp::second::required")]
    exp: jiff::Timestamp,
    nonce: String,
    name: Option<String>,
    email: Option<String>,
    /// Apple sends a boolean or a string.
    #[serde(default)]
    email_verified: Value,
    /// The Google Workspace domain.
    hd: Option<String>,
}

/// What a valid ID token says.
pub struct VerifiedIdentity {
    pub provider: IdentityProvider,
    pub subject: String,
    pub name: Option<String>,
    pub email: Option<String>,
    /// Whether the provider is the authority on who controls `email`.
    pub is_email_vouched: bool,
    nonce_hash: String,
    expires_at: jiff_sqlx::Timestamp,
}

/// Verifies a token from the app, which proves with the raw `nonce` that it asked for the token.
pub async fn verify_app_token(
    client: &ProviderClient<'_>,
    id_token: &str,
    nonce: &str,
) -> ApiResult<VerifiedIdentity> {
    let identity = verify_id_token(client, id_token).await?;
    if identity.nonce_hash != hex::encode(hash_token(nonce)) {
        return Err(reject_token("nonce does not match"));
    }
    Ok(identity)
}

/// Verifies the signature, issuer, audience and expiry.
pub async fn verify_id_token(
    client: &ProviderClient<'_>,
    id_token: &str,
) -> ApiResult<VerifiedIdentity> {
    let header = jsonwebtoken::decode_header(id_token).map_err(reject_token)?;
    let key = client
        .find_key(&header.kid.unwrap_or_default())
        .await
        .map_err(ApiError::unavailable)?
        .ok_or_else(|| reject_token("kid is not a published key"))?;

    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_required_spec_claims(&["aud", "iss", "sub"]);
    validation.set_audience(&client.settings.list_audiences());
    validation.set_issuer(client.settings.list_issuers());
    // `exp` is compared with the injected clock below.
    validation.validate_exp = false;
    let claims: IdClaims = jsonwebtoken::decode(id_token, &key, &validation)
        .map_err(reject_token)?
        .claims;
    if claims.exp <= client.state.get_current_time().to_jiff() {
        return Err(reject_token("token has expired"));
    }
    Ok(VerifiedIdentity::new(client.settings.provider, claims))
}

impl VerifiedIdentity {
    fn new(provider: IdentityProvider, claims: IdClaims) -> Self {
        let email = claims
            .email
            .filter(|email| validate_email(email).is_ok())
            .map(|email| normalize_email(&email));
        let is_verified = claims.email_verified == true || claims.email_verified == "true";
        let is_email_vouched = email.as_ref().is_some_and(|email| match provider {
            IdentityProvider::Apple => is_verified,
            IdentityProvider::Google => {
                email.ends_with("@gmail.com") || (is_verified && claims.hd.is_some())
            }
        });
        Self {
            provider,
            subject: claims.sub,
            name: claims.name,
            email,
            is_email_vouched,
            nonce_hash: claims.nonce,
            expires_at: claims.exp.into(),
        }
    }

    /// Makes the token unusable once this transaction commits.
    pub async fn consume_nonce(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let insertion = sqlx::query!(
            "INSERT INTO used_nonces (nonce_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            self.nonce_hash,
            self.expires_at,
        )
        .execute(connection)
        .await?;
        if insertion.rows_affected() == 0 {
            return Err(reject_token("nonce was already used"));
        }
        Ok(())
    }
}

fn reject_token(reason: impl Display) -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        AccountErrorCode::InvalidIdToken,
        format!("id_token is invalid: {reason}"),
    )
}
