use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use axum::Extension;
use axum::extract::State;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade};
use axum::response::Response;
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};
use uuid::Uuid;

use super::hub::{Announcement, Hub};
use super::messages::{CloseReason, ServerMessage, Subscription};
use crate::auth::access_tokens::AccessClaims;
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 4096;
const SUBSCRIPTION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Shorter than the idle timeout of common proxies.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);

pub async fn open_socket(
    State(state): State<AppState>,
    Extension(hub): Extension<Arc<Hub>>,
    upgrade: WebSocketUpgrade,
) -> Response {
    upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|mut socket| async move {
            let Err(reason) = stream_changes(&mut socket, &state, &hub).await;
            let frame = CloseFrame {
                code: reason as u16,
                reason: "".into(),
            };
            // The client may be gone already.
            let _ = send_frame(&mut socket, Message::Close(Some(frame))).await;
        })
}

async fn stream_changes(
    socket: &mut WebSocket,
    state: &AppState,
    hub: &Hub,
) -> Result<Infallible, CloseReason> {
    let subscription = receive_subscription(socket).await?;
    let claims = verify_access_token(state, &subscription)?;
    // Subscribing first closes the gap in which a removal from the workshop would go unseen.
    let mut subscriber = hub.subscribe(&state.pool, claims.sub).await?;
    require_access(state, &subscription).await?;
    send_message(socket, ServerMessage::Ready).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    loop {
        let message = tokio::select! {
            announcement = subscriber.announcements.recv() => match announcement {
                Ok(announcement) => select_message(&announcement, claims.sub, &subscription)?,
                Err(RecvError::Lagged(_)) => Some(ServerMessage::Refresh),
                Err(RecvError::Closed) => return Err(CloseReason::Unavailable),
            },
            _ = heartbeat.tick() => {
                require_access(state, &subscription).await?;
                Some(ServerMessage::Heartbeat)
            }
            frame = socket.recv() => match frame {
                Some(Ok(Message::Ping(_) | Message::Pong(_))) => None,
                _ => return Err(CloseReason::Disconnected),
            },
        };
        if let Some(message) = message {
            verify_access_token(state, &subscription)?;
            send_message(socket, message).await?;
        }
    }
}

fn select_message(
    Announcement { change, audience }: &Announcement,
    user_id: Uuid,
    subscription: &Subscription,
) -> Result<Option<ServerMessage>, CloseReason> {
    if audience.changed_members.contains(&user_id) {
        return Err(CloseReason::MembershipChanged);
    }
    let is_in_workshop = subscription.workshop_id == Some(change.workshop_id);
    if (is_in_workshop && audience.staff.contains(&user_id))
        || audience.customers.contains(&user_id)
    {
        return Ok(Some(ServerMessage::Change {
            subject: change.subject,
        }));
    }
    let was_assigned = is_in_workshop && audience.former_assignees.contains(&user_id);
    Ok(was_assigned.then_some(ServerMessage::Refresh))
}

async fn receive_subscription(socket: &mut WebSocket) -> Result<Subscription, CloseReason> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(SUBSCRIPTION_TIMEOUT, socket.recv()).await
    else {
        return Err(CloseReason::InvalidSubscription);
    };
    serde_json::from_str(&text).map_err(|_| CloseReason::InvalidSubscription)
}

fn verify_access_token(
    state: &AppState,
    subscription: &Subscription,
) -> Result<AccessClaims, CloseReason> {
    state
        .access_token_keys
        .verify_token(&subscription.access_token, state.get_current_time())
        .map_err(|_| CloseReason::Unauthorized)
}

/// Checks that the session is not revoked, and that the user is a member of the named workshop.
async fn require_access(state: &AppState, subscription: &Subscription) -> Result<(), CloseReason> {
    let is_member = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM memberships m
               WHERE m.user_id = s.user_id AND m.workshop_id = $2 AND m.status = 'active'
           ) AS "is_member!" FROM sessions s WHERE s.id = $1"#,
        verify_access_token(state, subscription)?.sid,
        subscription.workshop_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(CloseReason::Unauthorized)?;
    if subscription.workshop_id.is_some() && !is_member {
        return Err(CloseReason::MembershipChanged);
    }
    Ok(())
}

async fn send_message(socket: &mut WebSocket, message: ServerMessage) -> Result<(), CloseReason> {
    let text = serde_json::to_string(&message).expect("message serializes to JSON");
    send_frame(socket, Message::text(text)).await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseReason> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseReason::Disconnected),
    }
}
