//! The email that carries an approval link.

use jiff::SignedDuration;
use sqlx::PgConnection;

use super::errors::EstimateErrorCode;
use super::models::SentEstimate;
use crate::accounts::enums::Locale;
use crate::approvals::formatting::{format_date, format_money};
use crate::http::{ApiError, ApiResult};
use crate::infra::background_jobs::{BackgroundJob, enqueue_job};
use crate::infra::email_template::{EmailAction, EmailContent};
use crate::infra::rate_limits::RateLimit;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::scope::WorkshopScope;

/// Applies to the workshop, and to the sender, who can create any number of workshops.
const MAIL_LIMIT: RateLimit = RateLimit {
    name: "estimate_mail",
    max_hit_count: 200,
    window: SignedDuration::from_hours(24),
};

struct Recipient {
    name: String,
    email: Option<String>,
    locale: Locale,
    vehicle_name: String,
}

/// Queues the link for the customer's address. Without an address it refuses if `is_required`.
pub async fn enqueue_estimate_email(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    estimate: &SentEstimate,
    is_required: bool,
) -> ApiResult<()> {
    let recipient = sqlx::query_as!(
        Recipient,
        r#"SELECT c.name, c.email, c.locale, v.make || ' ' || v.model AS "vehicle_name!"
           FROM customers c, vehicles v WHERE c.id = $1 AND v.id = $2"#,
        order.customer_id,
        order.vehicle_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let Some(address) = &recipient.email else {
        if !is_required {
            return Ok(());
        }
        let message = format!("customer {} has no email address", order.customer_id);
        return Err(ApiError::conflict(
            EstimateErrorCode::CustomerEmailMissing,
            message,
        ));
    };

    for subject in [scope.workshop.id].into_iter().chain(scope.actor_user_id) {
        MAIL_LIMIT
            .record_hit(&mut *connection, subject, scope.now)
            .await?;
    }
    let email = build_content(scope, &recipient, estimate).render_email(address)?;
    Ok(enqueue_job(connection, BackgroundJob::SendEmail(email), scope.now).await?)
}

fn build_content(
    scope: &WorkshopScope,
    recipient: &Recipient,
    estimate: &SentEstimate,
) -> EmailContent {
    let Recipient {
        name,
        locale,
        vehicle_name,
        ..
    } = recipient;
    let workshop_name = &scope.workshop.name;
    let total = format_money(*locale, &scope.workshop.currency.code, estimate.total);
    let expiry_date = format_date(
        *locale,
        scope.workshop.calendar.get_date(estimate.expires_at),
    );
    EmailContent {
        locale: *locale,
        sender_name: workshop_name.clone(),
        subject: locale.select_text(
            format!("Your estimate from {workshop_name}"),
            format!("عرض السعر من {workshop_name}"),
        ),
        paragraphs: vec![
            locale.select_text(format!("Hello {name},"), format!("مرحباً {name}،")),
            locale.select_text(
                format!("The estimate for your {vehicle_name} is ready. It comes to {total}."),
                format!("عرض السعر لسيارتك {vehicle_name} جاهز، وإجماليه {total}."),
            ),
            locale
                .select_text(
                    "You can approve or decline each item. We only do the work that you approve.",
                    "يمكنك الموافقة على كل بند أو رفضه، ولن ننفّذ إلا ما توافق عليه.",
                )
                .into(),
        ],
        action: EmailAction::Link {
            label: locale
                .select_text("Review estimate", "مراجعة عرض السعر")
                .into(),
            url: estimate.approval_url.clone(),
        },
        footnote: locale.select_text(
            format!("The link is valid until {expiry_date}. Anyone who has it can answer."),
            format!("الرابط صالح حتى {expiry_date}، ويستطيع كل من لديه الرابط أن يرد."),
        ),
    }
}
