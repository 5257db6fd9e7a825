//! One PostgreSQL listener per server instance, shared by its sockets.

use std::sync::Arc;

use anyhow::Context;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::{Acquire, PgPool};
use tokio::sync::Mutex;
use tokio::sync::broadcast::{self, Receiver, Sender, WeakSender};

use super::audience::{Audience, load_audience};
use crate::infra::changes::{CHANGE_CHANNEL, Change};

/// A socket that falls further behind is told to refresh everything.
const BROADCAST_CAPACITY: usize = 1024;

pub struct Announcement {
    pub change: Change,
    pub audience: Audience,
}

/// The listener runs while there are subscribers. If it loses its connection, their channel
/// closes, so that the clients reconnect and refetch what they missed.
#[derive(Default)]
pub struct Hub {
    sender: Mutex<Option<WeakSender<Arc<Announcement>>>>,
}

impl Hub {
    /// Returns once PostgreSQL is listening, so that no later commit is missed.
    pub async fn subscribe(&self, pool: &PgPool) -> sqlx::Result<Receiver<Arc<Announcement>>> {
        let mut current_sender = self.sender.lock().await;
        if let Some(sender) = current_sender.as_ref().and_then(WeakSender::upgrade) {
            return Ok(sender.subscribe());
        }
        let listener = connect_listener(pool).await?;
        let (sender, receiver) = broadcast::channel(BROADCAST_CAPACITY);
        *current_sender = Some(sender.downgrade());
        tokio::spawn(async move {
            if let Err(error) = forward_changes(listener, sender).await {
                tracing::error!(%error, "change listener stopped");
            }
        });
        Ok(receiver)
    }
}

/// The listener keeps its connection, so it does not take one from the request pool.
async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let options = (*pool.connect_options()).clone();
    let own_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(options);
    let mut listener = PgListener::connect_with(&own_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANGE_CHANNEL).await?;
    Ok(listener)
}

async fn forward_changes(
    mut listener: PgListener,
    sender: Sender<Arc<Announcement>>,
) -> anyhow::Result<()> {
    loop {
        let notification = tokio::select! {
            () = sender.closed() => return Ok(()),
            notification = listener.try_recv() => notification?.context("connection was lost")?,
        };
        let change: Change = serde_json::from_str(notification.payload())?;
        let audience = load_audience(listener.acquire().await?, &change).await?;
        if sender
            .send(Arc::new(Announcement { change, audience }))
            .is_err()
        {
            return Ok(());
        }
    }
}
