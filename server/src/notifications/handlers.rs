use axum::Json;

use super::inbox::Inbox;
use super::models::{NotificationPage, NotificationSelection};
use super::queries;
use crate::http::{ApiResult, EmptyBody, PageQuery, ValidJson, ValidQuery};

#[utoipa::path(get, path = "/notifications", tag = "notifications", params(PageQuery),
    security(("access_token" = [], "workshop_id" = []), ("access_token" = [])),
    responses((status = 200, description = "The caller's notifications, newest first",
        body = NotificationPage)))]
pub async fn list_notifications(
    inbox: Inbox,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<NotificationPage>> {
    let mut connection = inbox.user.state.pool.acquire().await?;
    Ok(Json(
        queries::list_notifications(&mut connection, inbox.id, &page).await?,
    ))
}

#[utoipa::path(post, path = "/notifications/read", tag = "notifications",
    security(("access_token" = [], "workshop_id" = []), ("access_token" = [])),
    request_body = NotificationSelection,
    responses((status = 200, description = "The notifications are read", body = EmptyBody)))]
pub async fn mark_notifications_read(
    inbox: Inbox,
    ValidJson(selection): ValidJson<NotificationSelection>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = inbox.user.begin().await?;
    match selection.notification_id {
        Some(id) => queries::mark_read(&mut transaction, &inbox, id).await?,
        None => queries::mark_all_read(&mut transaction, &inbox).await?,
    }
    transaction.commit_silently(EmptyBody {}).await
}
