use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::PREVIEW_ROW_COUNT;
use crate::http::{ApiResult, PageQuery};
use crate::part_requests::enums::PartRequestStatus;
use crate::part_requests::models::{PartRequestFilter, PartRequestPage};
use crate::part_requests::queries::list_part_requests;
use crate::parts::models::{PartAudience, PartFilter, PartPage};
use crate::parts::queries::list_parts;
use crate::supplier_orders::enums::SupplierOrderStatus;
use crate::supplier_orders::models::{SupplierOrderFilter, SupplierOrderPage};
use crate::supplier_orders::queries::list_supplier_orders;
use crate::workshops::scope::WorkshopScope;

/// The first page of each list, with its `total_count`.
#[derive(Serialize, ToSchema)]
pub struct StorekeeperHome {
    pub requested: PartRequestPage,
    pub low_stock: PartPage,
    pub on_order: SupplierOrderPage,
}

pub async fn build_storekeeper_home(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<StorekeeperHome> {
    let page = PageQuery::first_page(PREVIEW_ROW_COUNT);
    let requested = PartRequestFilter {
        status: Some(PartRequestStatus::Requested),
        ..Default::default()
    };
    let low_stock = PartFilter {
        low_stock: true,
        ..Default::default()
    };
    let on_order = SupplierOrderFilter {
        status: Some(SupplierOrderStatus::Ordered),
        ..Default::default()
    };
    Ok(StorekeeperHome {
        requested: list_part_requests(connection, scope, &requested, &page).await?,
        low_stock: list_parts(connection, scope, PartAudience::Store, &low_stock, &page).await?,
        on_order: list_supplier_orders(connection, scope, &on_order, &page).await?,
    })
}
