use jiff_sqlx::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::money::{MoneyFigures, load_money_figures};
use super::orders::{OrderFigures, load_order_figures};
use crate::http::ApiResult;
use crate::infra::database::begin_keyed_read;
use crate::invoices::parties::load_seller;
use crate::memberships::enums::MembershipStatus;
use crate::memberships::models::MembershipFilter;
use crate::memberships::queries::summarize_memberships;
use crate::part_requests::models::PartRequestFilter;
use crate::part_requests::queries::summarize_part_requests;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct OwnerHome {
    pub today: Date,
    pub money: MoneyFigures,
    pub orders: OrderFigures,
    pub shortage_count: i64,
    pub join_request_count: i64,
    /// True for a Saudi workshop that lacks a detail which its invoices require.
    pub is_tax_profile_incomplete: bool,
    /// Null once the workshop has a work order.
    pub getting_started: Option<GettingStarted>,
}

#[derive(Serialize, ToSchema)]
pub struct GettingStarted {
    pub has_team: bool,
    pub has_parts: bool,
    pub has_customers: bool,
}

pub async fn build_owner_home(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<OwnerHome> {
    let short = PartRequestFilter {
        short: true,
        ..Default::default()
    };
    let pending = MembershipFilter {
        status: Some(MembershipStatus::Pending),
    };
    let money = load_money_figures(connection, scope).await?;
    let shortage_count = summarize_part_requests(connection, scope, &short).await?;
    let connection = &mut begin_keyed_read(connection).await?;
    Ok(OwnerHome {
        today: scope.get_today(),
        money,
        orders: load_order_figures(connection, scope).await?,
        shortage_count,
        join_request_count: summarize_memberships(connection, scope, &pending).await?,
        is_tax_profile_incomplete: is_tax_profile_incomplete(connection, scope).await?,
        getting_started: find_getting_started(connection, scope).await?,
    })
}

async fn is_tax_profile_incomplete(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<bool> {
    if !scope.workshop.is_saudi() {
        return Ok(false);
    }
    let seller = load_seller(connection, scope).await?;
    Ok(!seller.party.list_missing_tax_fields().is_empty())
}

async fn find_getting_started(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<Option<GettingStarted>> {
    sqlx::query_as!(
        GettingStarted,
        r#"SELECT (SELECT count(*) > 1 FROM memberships WHERE workshop_id = $1 AND status = 'active')
                   AS "has_team!",
               EXISTS (SELECT FROM parts WHERE workshop_id = $1) AS "has_parts!",
               EXISTS (SELECT FROM customers WHERE workshop_id = $1) AS "has_customers!"
           WHERE NOT EXISTS (SELECT FROM counters WHERE workshop_id = $1 AND kind = 'work_order')"#,
        scope.workshop.id,
    )
    .fetch_optional(connection)
    .await
}
