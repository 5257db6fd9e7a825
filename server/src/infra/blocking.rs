use tokio::sync::Semaphore;

use crate::http::{ApiError, ApiResult};

/// Runs CPU-bound work off the async threads, a few at a time, which bounds its memory.
pub struct BlockingPool(Semaphore);

impl BlockingPool {
    pub const fn new(max_concurrency: usize) -> Self {
        Self(Semaphore::const_new(max_concurrency))
    }

    pub async fn run<T: Send + 'static>(
        &'static self,
        work: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        // The closure owns the permit, so a cancelled request holds it until the work ends.
        let permit = self.0.acquire().await.map_err(ApiError::internal)?;
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        });
        task.await.map_err(ApiError::internal)
    }
}
