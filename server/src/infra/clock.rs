use jiff::{SignedDuration, Timestamp};

pub trait Clock: Send + Sync {
    fn get_current_time(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Returns whole microseconds, the precision that PostgreSQL stores.
    #[expect(
        clippy::disallowed_methods,
        reason = "the only reader of the system time"
    )]
    fn get_current_time(&self) -> Timestamp {
        Timestamp::UNIX_EPOCH + SignedDuration::from_micros(Timestamp::now().as_microsecond())
    }
}

pub fn add_duration(time: jiff_sqlx::Timestamp, duration: SignedDuration) -> jiff_sqlx::Timestamp {
    (time.to_jiff() + duration).into()
}
