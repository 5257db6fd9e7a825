//! A provider's published signing keys.

use jiff::{SignedDuration, Timestamp};
use jsonwebtoken::DecodingKey;
use jsonwebtoken::jwk::JwkSet;
use tokio::sync::Mutex;

const MAX_AGE: SignedDuration = SignedDuration::from_hours(1);
/// An unknown key id means a rotation or a forged token, so it triggers few downloads.
const MAX_AGE_FOR_UNKNOWN_KEY: SignedDuration = SignedDuration::from_mins(1);

#[derive(Default)]
pub struct KeyCache(Mutex<Option<CachedKeys>>);

struct CachedKeys {
    keys: JwkSet,
    checked_at: Timestamp,
}

impl KeyCache {
    /// Awaits `download_keys` only if the cache is stale. If that fails, cached keys stay in use.
    pub async fn find_key(
        &self,
        key_id: &str,
        now: Timestamp,
        download_keys: impl Future<Output = anyhow::Result<JwkSet>>,
    ) -> anyhow::Result<Option<DecodingKey>> {
        let mut cache = self.0.lock().await;
        let cached = match &mut *cache {
            Some(cached) if cached.is_fresh(key_id, now) => cached,
            Some(cached) => {
                cached.checked_at = now;
                match download_keys.await {
                    Ok(keys) => cached.keys = keys,
                    Err(error) => tracing::warn!(%error, "cannot refresh provider keys"),
                }
                cached
            }
            empty => empty.insert(CachedKeys {
                keys: download_keys.await?,
                checked_at: now,
            }),
        };
        let key = cached.keys.find(key_id).map(DecodingKey::from_jwk);
        Ok(key.transpose()?)
    }
}

impl CachedKeys {
    fn is_fresh(&self, key_id: &str, now: Timestamp) -> bool {
        let max_age = match self.keys.find(key_id) {
            Some(_) => MAX_AGE,
            None => MAX_AGE_FOR_UNKNOWN_KEY,
        };
        now.duration_since(self.checked_at) < max_age
    }
}
