//! Account deletion without the app: an email, then the code that was sent to it.

use askama::Template;
use axum::Form;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Html;
use serde::Deserialize;
use validator::Validate;

use super::page_locale::PageLocale;
use crate::accounts::deletion::delete_user;
use crate::accounts::enums::Locale;
use crate::accounts::errors::AccountErrorCode;
use crate::accounts::queries::find_user_by_email;
use crate::auth::client_address::ClientAddress;
use crate::auth::email_codes::{EmailCodePurpose, EmailCodes};
use crate::http::error_codes::{CommonErrorCode, ErrorCode};
use crate::http::validation::validate_email;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::state::AppState;
use crate::workshops::errors::WorkshopErrorCode;

#[derive(Default, Deserialize, Validate)]
#[serde(default)]
pub struct DeletionForm {
    #[validate(custom(function = "validate_email"))]
    email: String,
    /// Absent in the first step.
    code: Option<String>,
    close_workshops: bool,
}

#[derive(Clone, Copy)]
enum Step {
    Email,
    Code,
    Done,
}

#[derive(Template)]
#[template(path = "pages/account_deletion.html")]
struct DeletionPage {
    locale: Locale,
    step: Step,
    form: DeletionForm,
    error_message: Option<&'static str>,
}

pub async fn render_email_step(PageLocale(locale): PageLocale) -> ApiResult<Html<String>> {
    let page = DeletionPage {
        locale,
        step: Step::Email,
        form: DeletionForm::default(),
        error_message: None,
    };
    Ok(Html(page.render()?))
}

pub async fn submit_deletion_form(
    State(state): State<AppState>,
    address: ClientAddress,
    PageLocale(locale): PageLocale,
    Form(form): Form<DeletionForm>,
) -> ApiResult<(StatusCode, Html<String>)> {
    let (current_step, next_step) = match form.code {
        None => (Step::Email, Step::Code),
        Some(_) => (Step::Code, Step::Done),
    };
    let (status, step, error_message) = match process_form(&state, address, &form).await {
        Ok(()) => (StatusCode::OK, next_step, None),
        Err(ApiError::Refusal(status, body)) => (
            status,
            current_step,
            Some(describe_error(body.code, locale)),
        ),
        Err(error) => return Err(error),
    };
    let page = DeletionPage {
        locale,
        step,
        form,
        error_message,
    };
    Ok((status, Html(page.render()?)))
}

async fn process_form(
    state: &AppState,
    address: ClientAddress,
    form: &DeletionForm,
) -> ApiResult<()> {
    form.validate()?;
    let codes = EmailCodes::new(
        state,
        address,
        EmailCodePurpose::AccountDeletion,
        &form.email,
    );
    let Some(code) = &form.code else {
        return codes.send_code(None).await;
    };
    let code = codes.verify_code(code).await?;

    let mut transaction = state.pool.begin().await?;
    let email = code.consume_code(&mut transaction).await?;
    let user = find_user_by_email(&mut *transaction, &email)
        .await?
        .or_not_found("user")?;
    delete_user(&mut transaction, state, &user, form.close_workshops).await?;
    Ok(transaction.commit().await?)
}

fn describe_error(code: ErrorCode, locale: Locale) -> &'static str {
    let (english, arabic) = match code {
        ErrorCode::Common(CommonErrorCode::ValidationFailed) => (
            "Enter an email like name@example.com.",
            "أدخل بريدًا إلكترونيًا مثل name@example.com.",
        ),
        ErrorCode::Common(CommonErrorCode::RateLimited) => (
            "Too many attempts. Try again in an hour.",
            "محاولات كثيرة. حاول مجددًا بعد ساعة.",
        ),
        ErrorCode::Account(AccountErrorCode::InvalidEmailCode) => (
            "That code is wrong or has expired.",
            "الرمز غير صحيح أو انتهت صلاحيته.",
        ),
        ErrorCode::Workshop(WorkshopErrorCode::LastOwner) => (
            "You are a workshop's only owner. Make someone else an owner in the app, or tick the box to close it.",
            "أنت المالك الوحيد لإحدى الورش. عيّن مالكًا آخر من التطبيق، أو حدّد المربع لإغلاقها.",
        ),
        _ => ("Something went wrong. Try again.", "حدث خطأ. حاول مجددًا."),
    };
    locale.select_text(english, arabic)
}
