use axum::Json;

use super::customer_search::find_own_records;
use super::models::{SearchQuery, SearchResults};
use super::staff_search::StaffSearch;
use super::term::SearchTerm;
use crate::http::{ANY_ROLE, ApiResult, SignedIn, Staff, ValidQuery};

#[utoipa::path(get, path = "/search", tag = "search", params(SearchQuery),
    responses((status = 200, description = "The matches that the caller's roles may see",
        body = SearchResults)))]
pub async fn search_workshop(
    staff: Staff<ANY_ROLE>,
    ValidQuery(query): ValidQuery<SearchQuery>,
) -> ApiResult<Json<SearchResults>> {
    let Some(term) = SearchTerm::parse(&query.q) else {
        return Ok(Json::default());
    };
    let mut connection = staff.acquire_connection().await?;
    let search = StaffSearch {
        connection: &mut connection,
        scope: &staff,
        term,
    };
    Ok(Json(search.find_results(&staff.member).await?))
}

#[utoipa::path(get, path = "/portal/search", tag = "search", params(SearchQuery),
    responses((status = 200, description = "The caller's own vehicles, orders and invoices that match",
        body = SearchResults)))]
pub async fn search_own_records(
    user: SignedIn,
    ValidQuery(query): ValidQuery<SearchQuery>,
) -> ApiResult<Json<SearchResults>> {
    let Some(term) = SearchTerm::parse(&query.q) else {
        return Ok(Json::default());
    };
    let mut connection = user.state.pool.acquire().await?;
    Ok(Json(
        find_own_records(&mut connection, user.user_id, &term).await?,
    ))
}
