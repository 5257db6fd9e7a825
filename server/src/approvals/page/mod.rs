//! The approval link in a browser, for customers without the app. It works without JavaScript.

mod assets;
mod form;
mod text;
mod view;

use askama::Template;
use axum::extract::{Form, State};
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Redirect, Response};
use axum::routing::get;
use serde::Deserialize;
use validator::Validate;

use self::form::{ApprovalForm, FormFields};
use self::view::{ApprovalPage, PageContent};
use super::queries::load_approval;
use super::service::{find_link, respond_by_token};
use crate::accounts::enums::Locale;
use crate::estimates::enums::ResponseChannel;
use crate::estimates::models::EstimateResponse;
use crate::http::{ApiError, ApiResult, ValidPath, ValidQuery, WriteTransaction};
use crate::router::ApiRouter;
use crate::state::AppState;

#[derive(Deserialize, Validate)]
struct PageOptions {
    lang: Option<String>,
}

impl PageOptions {
    /// Returns `None` for an absent or unknown language, which selects the customer's.
    fn parse_locale(&self) -> Option<Locale> {
        let is_requested =
            |locale: &Locale| self.lang.as_deref() == Some(locale.get_language_tag());
        [Locale::En, Locale::Ar].into_iter().find(is_requested)
    }
}

/// These routes serve browsers, so the OpenAPI file leaves them out.
pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .route("/approvals/{token}", get(show_page).post(submit_page))
        .route("/fonts/{name}", get(assets::get_font))
}

async fn show_page(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
    ValidQuery(options): ValidQuery<PageOptions>,
) -> ApiResult<Response> {
    load_page(&state, &token, options.parse_locale(), &FormFields::new())
        .await?
        .into_http_response()
}

async fn submit_page(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
    ValidQuery(options): ValidQuery<PageOptions>,
    Form(fields): Form<FormFields>,
) -> ApiResult<Response> {
    let page = load_page(&state, &token, options.parse_locale(), &fields).await?;
    let PageContent::Open(
        ApprovalForm {
            response: Some(response),
            ..
        },
        _,
    ) = &page.content
    else {
        return page.into_http_response();
    };
    match save_response(&state, &token, response).await {
        // After a concurrent answer or revision, the reloaded page says what happened.
        Ok(()) | Err(ApiError::Refusal(StatusCode::CONFLICT | StatusCode::GONE, _)) => {
            let location = format!("/approvals/{token}?lang={}", page.locale.get_language_tag());
            Ok(Redirect::to(&location).into_response())
        }
        Err(error) => Err(error),
    }
}

async fn save_response(
    state: &AppState,
    token: &str,
    response: &EstimateResponse,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    let link = respond_by_token(
        &mut transaction,
        state,
        token,
        response,
        ResponseChannel::Web,
    )
    .await?;
    transaction.commit(link.build_change(), ()).await.map(drop)
}

async fn load_page(
    state: &AppState,
    token: &str,
    locale: Option<Locale>,
    fields: &FormFields,
) -> ApiResult<ApprovalPage> {
    let mut connection = state.pool.acquire().await?;
    let Some(link) = find_link(&mut connection, state, token).await? else {
        return Ok(ApprovalPage::for_unknown_link(locale.unwrap_or(Locale::En)));
    };
    let locale = locale.unwrap_or(link.customer_locale);
    if let Some(code) = link.expiry_code {
        return Ok(ApprovalPage::for_expired_link(locale, &link, code));
    }
    let approval = load_approval(&mut connection, &link).await?;
    ApprovalPage::for_estimate(locale, &link, token, approval, fields)
}

impl ApprovalPage {
    fn into_http_response(self) -> ApiResult<Response> {
        let policy = assets::CONTENT_SECURITY_POLICY.as_str();
        let headers = [(header::CONTENT_SECURITY_POLICY, policy)];
        Ok((self.get_status(), headers, Html(self.render()?)).into_response())
    }
}
