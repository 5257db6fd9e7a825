use std::ops::{Deref, DerefMut};

use axum::Json;
use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use super::idempotency::IdempotentRequest;
use crate::infra::changes::{Change, publish_change};
use crate::infra::database::begin_write;

/// The transaction of one write request. Its commit also stores the idempotent response and
/// publishes the change. Dropping it rolls everything back.
pub struct WriteTransaction {
    transaction: PgTransaction<'static>,
    idempotency: Option<(Uuid, IdempotentRequest)>,
}

impl WriteTransaction {
    /// Begins a transaction for a request that has no signed-in user.
    pub async fn begin_anonymous(pool: &PgPool) -> ApiResult<Self> {
        Ok(Self {
            transaction: begin_write(pool).await?,
            idempotency: None,
        })
    }

    pub(super) async fn begin(
        pool: &PgPool,
        user_id: Uuid,
        request: Option<IdempotentRequest>,
        now: Timestamp,
    ) -> ApiResult<Self> {
        let mut transaction = begin_write(pool).await?;
        if let Some(request) = &request {
            request.reserve_key(&mut transaction, user_id, now).await?;
        }
        Ok(Self {
            transaction,
            idempotency: request.map(|request| (user_id, request)),
        })
    }

    /// Commits, and tells the devices that may see `change`.
    pub async fn commit<T: Serialize>(mut self, change: Change, response: T) -> ApiResult<Json<T>> {
        publish_change(&mut self.transaction, &change).await?;
        self.commit_silently(response).await
    }

    /// Commits a write that no other device displays.
    pub async fn commit_silently<T: Serialize>(mut self, response: T) -> ApiResult<Json<T>> {
        if let Some((user_id, request)) = &self.idempotency {
            let response_body = serde_json::to_vec(&response).map_err(ApiError::internal)?;
            request
                .store_response(&mut self.transaction, *user_id, &response_body)
                .await?;
        }
        self.transaction.commit().await?;
        Ok(Json(response))
    }
}

impl Deref for WriteTransaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
