//! The web pages that the app stores require: the privacy policy and account deletion.

mod deletion_page;
pub mod page_locale;

use askama::Template;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;

use self::page_locale::PageLocale;
use crate::accounts::enums::Locale;
use crate::http::ApiResult;
use crate::router::ApiRouter;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "pages/privacy.html")]
struct PrivacyPage<'a> {
    locale: Locale,
    contact_email: Option<&'a str>,
}

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .route("/privacy", get(render_privacy_page))
        .route(
            "/account-deletion",
            get(deletion_page::render_email_step).post(deletion_page::submit_deletion_form),
        )
}

async fn render_privacy_page(
    State(state): State<AppState>,
    PageLocale(locale): PageLocale,
) -> ApiResult<Html<String>> {
    let page = PrivacyPage {
        locale,
        contact_email: state.settings.privacy_contact_email.as_deref(),
    };
    Ok(Html(page.render()?))
}
