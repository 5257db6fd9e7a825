//! Work order lists and their counts. `filter_work_orders` in the schema defines both.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{Stage, WorkOrderView};
use super::summaries::{WorkOrderSummary, load_summaries};
use crate::http::validation::validate_line;
use crate::http::{ApiResult, PageQuery};
use crate::infra::database::begin_keyed_read;
use crate::search::matches::{
    CustomerFields, find_matching_customer_ids, find_matching_vehicle_ids,
};
use crate::text::{build_search_pattern, normalize_search_text};
use crate::workshops::scope::WorkshopScope;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct WorkOrderFilter {
    pub stage: Option<Stage>,
    pub view: Option<WorkOrderView>,
    pub customer_id: Option<Uuid>,
    pub vehicle_id: Option<Uuid>,
    /// An order number, or part of a plate, VIN, make, model, customer name or phone.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrderPage {
    pub items: Vec<WorkOrderSummary>,
    pub next_cursor: Option<String>,
    /// Null for a list that spans the workshop's whole history.
    pub total_count: Option<i64>,
}

impl WorkOrderFilter {
    fn parse_order_number(&self) -> Option<i32> {
        normalize_search_text(self.q.as_deref()?).parse().ok()
    }

    fn is_bounded(&self) -> bool {
        self.view.is_some()
            || self.customer_id.is_some()
            || self.vehicle_id.is_some()
            || self.stage.is_some_and(|stage| stage < Stage::Delivered)
    }
}

struct OrderKey {
    id: Uuid,
    number: i32,
}

/// Lists the matching orders, newest first.
pub async fn list_work_orders(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &WorkOrderFilter,
    page: &PageQuery,
) -> ApiResult<WorkOrderPage> {
    let cursor = page.decode_cursor::<i32>()?;
    let (mut keys, total_count) = if filter.is_bounded() {
        // Reading all matches counts them, and keeps the planner from scanning the workshop's
        // history in number order for a page that never fills.
        let mut keys = select_keys(connection, scope, filter, None, None).await?;
        let total_count = keys.len() as i64;
        keys.retain(|key| cursor.is_none_or(|number| key.number < number));
        (keys, Some(total_count))
    } else {
        let limit = Some(page.get_fetch_limit());
        (
            select_keys(connection, scope, filter, cursor, limit).await?,
            None,
        )
    };
    let next_cursor = page.truncate_rows(&mut keys, |key| key.number);
    let ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let mut transaction = begin_keyed_read(connection).await?;
    Ok(WorkOrderPage {
        items: load_summaries(&mut transaction, scope, &ids).await?,
        next_cursor,
        total_count,
    })
}

async fn select_keys(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &WorkOrderFilter,
    before_number: Option<i32>,
    limit: Option<i64>,
) -> ApiResult<Vec<OrderKey>> {
    let pattern = build_search_pattern(filter.q.as_deref());
    let (customer_ids, vehicle_ids) = match &pattern {
        Some(pattern) if !filter.is_bounded() => (
            find_matching_customer_ids(connection, scope, pattern, CustomerFields::Contact).await?,
            find_matching_vehicle_ids(connection, scope, pattern).await?,
        ),
        _ => (None, None),
    };
    Ok(sqlx::query_as!(
        OrderKey,
        r#"SELECT id AS "id!", number AS "number!"
           FROM filter_work_orders($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
           WHERE $12::int IS NULL OR number < $12 ORDER BY number DESC LIMIT $13"#,
        scope.workshop.id,
        filter.view as _,
        scope.now,
        scope.get_today_range()?.start,
        filter.stage,
        filter.customer_id,
        filter.vehicle_id,
        pattern,
        filter.parse_order_number(),
        customer_ids.as_deref(),
        vehicle_ids.as_deref(),
        before_number,
        limit,
    )
    .fetch_all(connection)
    .await?)
}
