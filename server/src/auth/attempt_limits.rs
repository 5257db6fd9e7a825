//! Rate limits on guessing passwords and codes, per account and per client address.

use jiff::SignedDuration;

use super::client_address::ClientAddress;
use crate::http::ApiResult;
use crate::infra::rate_limits::RateLimit;
use crate::state::AppState;

/// The staff of a workshop, or the subscribers of a mobile network, share one address.
const ADDRESS_MULTIPLIER: i32 = 10;
const ONE_HOUR: SignedDuration = SignedDuration::from_hours(1);

pub const PASSWORD_LIMIT: AttemptLimit =
    AttemptLimit::new("password", 10, SignedDuration::from_mins(15));
pub const JOIN_CODE_LIMIT: AttemptLimit = AttemptLimit::new("join_code", 5, ONE_HOUR);
pub const EMAIL_CODE_LIMIT: AttemptLimit = AttemptLimit::new("email_code", 5, ONE_HOUR);
pub const EMAIL_CODE_REQUEST_LIMIT: AttemptLimit =
    AttemptLimit::new("email_code_request", 5, ONE_HOUR);

pub struct AttemptLimit {
    per_account: RateLimit,
    per_address: RateLimit,
}

impl AttemptLimit {
    const fn new(name: &'static str, max_hit_count: i32, window: SignedDuration) -> Self {
        Self {
            per_account: RateLimit {
                name,
                max_hit_count,
                window,
            },
            per_address: RateLimit {
                name,
                max_hit_count: max_hit_count * ADDRESS_MULTIPLIER,
                window,
            },
        }
    }

    /// `account` is an email or a user id, so its key never equals that of an address.
    pub async fn record_attempt(
        &self,
        state: &AppState,
        account: &str,
        address: ClientAddress,
    ) -> ApiResult<()> {
        let (pool, now) = (&state.pool, state.get_current_time());
        self.per_address.record_hit(pool, address, now).await?;
        self.per_account.record_hit(pool, account, now).await
    }

    /// Runs `attempt`, which counts only when it returns `None` for a wrong guess. The hit is
    /// recorded first and refunded afterwards, so that parallel guesses cannot exceed the limit.
    pub async fn run_attempt<T>(
        &self,
        state: &AppState,
        account: &str,
        address: ClientAddress,
        attempt: impl Future<Output = ApiResult<Option<T>>>,
    ) -> ApiResult<Option<T>> {
        self.record_attempt(state, account, address).await?;
        let outcome = attempt.await;
        if !matches!(outcome, Ok(None)) {
            self.per_address.refund_hit(&state.pool, address).await?;
            self.per_account.refund_hit(&state.pool, account).await?;
        }
        outcome
    }
}
