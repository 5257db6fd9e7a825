//! One PostgreSQL listener per server instance, shared by its sockets.

use std::collections::HashMap;
use std::sync::{Arc, Weak};

use anyhow::Context;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::{Acquire, PgPool};
use tokio::sync::{Mutex, broadcast, watch};
use uuid::Uuid;

use super::audience::{Audience, load_audience};
use crate::infra::changes::{CHANGE_CHANNEL, Change};
use crate::infra::database::CACHED_PLAN_SETTINGS;

/// A socket that falls further behind is told to refresh everything.
const BROADCAST_CAPACITY: usize = 64;

pub struct Announcement {
    pub change: Change,
    pub audience: Audience,
}

/// The listener runs while there are subscribers. If it loses its connection, their channels
/// close, so that the clients reconnect and refetch what they missed.
#[derive(Default)]
pub struct Hub {
    /// The listener's task owns the channels.
    channels: Mutex<Weak<UserChannels>>,
}

/// One channel per user, so that a change wakes only the sockets of its audience.
#[derive(Default)]
struct UserChannels {
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Arc<Announcement>>>>,
    /// Closes when the last subscriber is dropped.
    presence: watch::Sender<()>,
}

pub struct Subscriber {
    pub announcements: broadcast::Receiver<Arc<Announcement>>,
    _presence: watch::Receiver<()>,
}

impl Hub {
    /// Returns once PostgreSQL is listening, so that no later commit is missed.
    pub async fn subscribe(&self, pool: &PgPool, user_id: Uuid) -> sqlx::Result<Subscriber> {
        let mut current_channels = self.channels.lock().await;
        if let Some(channels) = current_channels.upgrade() {
            return Ok(channels.subscribe(user_id).await);
        }
        let listener = connect_listener(pool).await?;
        let channels = Arc::new(UserChannels::default());
        let subscriber = channels.subscribe(user_id).await;
        *current_channels = Arc::downgrade(&channels);
        tokio::spawn(async move {
            if let Err(error) = forward_changes(listener, &channels).await {
                tracing::error!(%error, "change listener stopped");
            }
        });
        Ok(subscriber)
    }
}

impl UserChannels {
    async fn subscribe(&self, user_id: Uuid) -> Subscriber {
        let mut senders = self.senders.lock().await;
        senders.retain(|_, sender| sender.receiver_count() > 0);
        let sender = senders
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(BROADCAST_CAPACITY));
        Subscriber {
            announcements: sender.subscribe(),
            _presence: self.presence.subscribe(),
        }
    }

    async fn announce(&self, announcement: Arc<Announcement>) {
        let senders = self.senders.lock().await;
        for user_id in announcement.audience.list_user_ids() {
            if let Some(sender) = senders.get(&user_id) {
                // Sending fails only if the user's last socket has closed.
                let _ = sender.send(announcement.clone());
            }
        }
    }
}

/// The listener keeps its connection, so it does not take one from the request pool.
async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let options = (*pool.connect_options())
        .clone()
        .options(CACHED_PLAN_SETTINGS);
    let own_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(options);
    let mut listener = PgListener::connect_with(&own_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANGE_CHANNEL).await?;
    Ok(listener)
}

async fn forward_changes(mut listener: PgListener, channels: &UserChannels) -> anyhow::Result<()> {
    loop {
        let notification = tokio::select! {
            () = channels.presence.closed() => return Ok(()),
            notification = listener.try_recv() => notification?.context("connection was lost")?,
        };
        let change: Change = serde_json::from_str(notification.payload())?;
        let audience = load_audience(listener.acquire().await?, &change).await?;
        channels
            .announce(Arc::new(Announcement { change, audience }))
            .await;
    }
}
