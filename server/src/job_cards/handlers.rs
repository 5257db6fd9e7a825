use axum::response::Html;
use uuid::Uuid;

use super::document::render_job_card;
use crate::http::{ApiResult, Staff, ValidPath};
use crate::infra::database::begin_keyed_read;
use crate::work_orders::visibility::OFFICE_ROLES;

#[utoipa::path(get, path = "/work-orders/{id}/job-card", tag = "work_orders",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The job card as self-contained HTML", body = String,
        content_type = "text/html")))]
pub async fn get_job_card_document(
    staff: Staff<OFFICE_ROLES>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Html<String>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    Ok(Html(
        render_job_card(&mut connection, &staff.user.state, &staff, id).await?,
    ))
}
