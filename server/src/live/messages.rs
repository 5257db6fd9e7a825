use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::infra::changes::ChangeSubject;

/// The client's first and only message. A token in the URL would end up in access logs.
#[derive(Deserialize)]
pub struct Subscription {
    pub access_token: String,
    /// Absent for a customer, or for a user who waits to be admitted.
    pub workshop_id: Option<Uuid>,
}

#[derive(Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage {
    /// Every change from now on is reported.
    Ready,
    Change {
        subject: ChangeSubject,
    },
    /// Something changed that has no id which this user may see.
    Refresh,
    Heartbeat,
}

/// The values are WebSocket close codes.
#[derive(Clone, Copy)]
#[repr(u16)]
pub enum CloseReason {
    Disconnected = 1000,
    Unavailable = 1013,
    InvalidSubscription = 4400,
    Unauthorized = 4401,
    MembershipChanged = 4403,
}

impl From<sqlx::Error> for CloseReason {
    fn from(error: sqlx::Error) -> Self {
        tracing::error!(%error, "live updates lost the database");
        Self::Unavailable
    }
}
