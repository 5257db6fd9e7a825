//! Single-use codes that prove control of an email address.

use aws_lc_rs::hmac;
use jiff::SignedDuration;
use rand::Rng;
use sqlx::PgConnection;

use super::attempt_limits::{EMAIL_CODE_LIMIT, EMAIL_CODE_REQUEST_LIMIT};
use super::client_address::ClientAddress;
use super::code_email::build_code_email;
use crate::accounts::enums::Locale;
use crate::accounts::errors::AccountErrorCode;
use crate::accounts::queries::find_user_by_email;
use crate::http::{ApiError, ApiResult};
use crate::infra::background_jobs::{BackgroundJob, enqueue_job};
use crate::infra::clock::add_duration;
use crate::state::AppState;
use crate::text::{normalize_code, normalize_email};

pub const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(15);
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "email_code_purpose", rename_all = "snake_case")]
pub enum EmailCodePurpose {
    EmailVerification,
    PasswordReset,
    ProviderSignIn,
    AccountDeletion,
}

/// The codes of one email and purpose, as one client uses them.
pub struct EmailCodes<'a> {
    state: &'a AppState,
    address: ClientAddress,
    purpose: EmailCodePurpose,
    email: String,
}

/// A code that was typed correctly. The transaction that acts on it consumes it.
pub struct VerifiedCode {
    purpose: EmailCodePurpose,
    email: String,
    code_hash: Vec<u8>,
}

impl<'a> EmailCodes<'a> {
    pub fn new(
        state: &'a AppState,
        address: ClientAddress,
        purpose: EmailCodePurpose,
        email: &str,
    ) -> Self {
        Self {
            state,
            address,
            purpose,
            email: normalize_email(email),
        }
    }

    /// Emails a new code in the account's language. An email without an account gets one only
    /// with a `guest_locale`; the result is the same either way, so it reveals no account.
    pub async fn send_code(&self, guest_locale: Option<Locale>) -> ApiResult<()> {
        EMAIL_CODE_REQUEST_LIMIT
            .record_attempt(self.state, &self.email, self.address)
            .await?;
        let user = find_user_by_email(&self.state.pool, &self.email).await?;
        let Some(locale) = user.map(|user| user.locale).or(guest_locale) else {
            return Ok(());
        };

        let now = self.state.get_current_time();
        let code = format!("{:08}", rand::rng().random_range(0..100_000_000));
        let mut transaction = self.state.pool.begin().await?;
        sqlx::query!(
            "INSERT INTO email_codes (email, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
             ON CONFLICT (email, purpose) DO UPDATE
                 SET code_hash = $3, expires_at = $4, attempt_count = 0",
            self.email,
            self.purpose,
            self.hash_code(&code),
            add_duration(now, CODE_LIFETIME),
        )
        .execute(&mut *transaction)
        .await?;
        let email = build_code_email(self.purpose, locale, code).render_email(&self.email)?;
        enqueue_job(&mut *transaction, BackgroundJob::SendEmail(email), now).await?;
        Ok(transaction.commit().await?)
    }

    /// Call it before the request's transaction begins, so that a wrong attempt stays counted.
    pub async fn verify_code(self, code: &str) -> ApiResult<VerifiedCode> {
        let code_hash = self.hash_code(&normalize_code(code));
        let attempt = async {
            let stored_hash = sqlx::query_scalar!(
                "UPDATE email_codes SET attempt_count = attempt_count + (code_hash <> $3)::int
                 WHERE email = $1 AND purpose = $2 AND expires_at > $4 AND attempt_count < $5
                 RETURNING code_hash",
                self.email,
                self.purpose,
                code_hash,
                self.state.get_current_time(),
                MAX_ATTEMPT_COUNT,
            )
            .fetch_optional(&self.state.pool)
            .await?;
            Ok(stored_hash.filter(|stored_hash| *stored_hash == code_hash))
        };
        EMAIL_CODE_LIMIT
            .run_attempt(self.state, &self.email, self.address, attempt)
            .await?
            .ok_or_else(reject_code)?;
        Ok(VerifiedCode {
            purpose: self.purpose,
            email: self.email,
            code_hash,
        })
    }

    /// The hash is keyed, because an unkeyed one of 8 digits is reversed in seconds.
    fn hash_code(&self, code: &str) -> Vec<u8> {
        let key = hmac::Key::new(hmac::HMAC_SHA256, self.state.settings.jwt_secret.as_bytes());
        let message = format!("email_code\n{}\n{code}", self.email);
        hmac::sign(&key, message.as_bytes()).as_ref().to_vec()
    }
}

impl VerifiedCode {
    /// Deletes the code and returns the email that it proves.
    pub async fn consume_code(self, connection: &mut PgConnection) -> ApiResult<String> {
        sqlx::query_scalar!(
            "DELETE FROM email_codes WHERE email = $1 AND purpose = $2 AND code_hash = $3
             RETURNING email",
            self.email,
            self.purpose,
            self.code_hash,
        )
        .fetch_optional(connection)
        .await?
        .ok_or_else(reject_code)
    }
}

fn reject_code() -> ApiError {
    ApiError::conflict(
        AccountErrorCode::InvalidEmailCode,
        "code is wrong, used or expired",
    )
}
