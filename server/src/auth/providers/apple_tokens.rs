//! Apple requires an app to revoke a user's refresh token when the user deletes their account.

use anyhow::anyhow;
use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::client::{ProviderClient, ProviderTokens};
use super::id_tokens::verify_id_token;
use super::models::IdentityProvider;
use crate::app_links::APP_ID;
use crate::http::ApiResult;
use crate::infra::background_jobs::{BackgroundJob, enqueue_job};
use crate::state::AppState;

#[derive(Debug, Serialize, Deserialize)]
pub struct AppleRefreshToken {
    client_id: String,
    encrypted_token: Vec<u8>,
}

impl AppleRefreshToken {
    pub async fn revoke_token(&self, state: &AppState) -> anyhow::Result<()> {
        let refresh_token = state.cipher.decrypt_text(&self.encrypted_token)?;
        ProviderClient::new(state, IdentityProvider::Apple)
            .map_err(|_| anyhow!("APPLE_SERVICES_ID is no longer set"))?
            .revoke_token(&self.client_id, &refresh_token)
            .await
    }
}

/// Redeems an authorization code, and stores the refresh token if the provider is Apple.
pub(super) async fn redeem_authorization_code(
    client: &ProviderClient<'_>,
    client_id: &str,
    code: &str,
) -> ApiResult<ProviderTokens> {
    let tokens = client.exchange_code(client_id, code).await?;
    let identity = verify_id_token(client, &tokens.id_token).await?;
    if let (IdentityProvider::Apple, Some(token)) = (identity.provider, &tokens.refresh_token) {
        sqlx::query!(
            "INSERT INTO apple_refresh_tokens (subject, client_id, encrypted_token, created_at)
             VALUES ($1, $2, $3, $4)
             ON CONFLICT (subject, client_id) DO UPDATE SET encrypted_token = $3, created_at = $4",
            identity.subject,
            client_id,
            client.state.cipher.encrypt_text(token)?,
            client.state.get_current_time(),
        )
        .execute(&client.state.pool)
        .await?;
    }
    Ok(tokens)
}

/// Stores the refresh token of a native iOS sign-in. The sign-in does not depend on it.
pub(super) async fn store_native_refresh_token(client: &ProviderClient<'_>, code: Option<&str>) {
    if let (IdentityProvider::Apple, Some(code)) = (client.settings.provider, code)
        && redeem_authorization_code(client, APP_ID, code)
            .await
            .is_err()
    {
        tracing::warn!("cannot redeem Apple's authorization_code; no token is stored to revoke");
    }
}

pub(super) async fn enqueue_revocations(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    let tokens = sqlx::query_as!(
        AppleRefreshToken,
        "DELETE FROM apple_refresh_tokens
         WHERE subject IN (SELECT subject FROM identities WHERE user_id = $1 AND provider = 'apple')
         RETURNING client_id, encrypted_token",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for token in tokens {
        enqueue_job(
            &mut *connection,
            BackgroundJob::RevokeAppleToken(token),
            now,
        )
        .await?;
    }
    Ok(())
}
