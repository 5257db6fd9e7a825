use std::collections::HashMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Approval, ApprovalFinding, ApprovalLine};
use super::service::ApprovalLink;
use crate::estimates::models::{Estimate, EstimateLine};
use crate::estimates::queries::load_estimate;
use crate::http::ApiResult;
use crate::inspections::list_inspection_items;
use crate::money::{Money, PricedLine, calculate_totals};
use crate::portal::workshops::load_portal_workshop;
use crate::workshops::scope::WorkshopScope;

pub async fn load_approval(
    connection: &mut PgConnection,
    link: &ApprovalLink,
) -> ApiResult<Approval> {
    let ApprovalLink {
        scope,
        work_order_id,
        estimate_id,
        ..
    } = link;
    let estimate = load_estimate(connection, scope, *work_order_id, *estimate_id).await?;
    let order = sqlx::query!(
        r#"SELECT o.number, build_vehicle_summary(v) AS "vehicle!",
               EXISTS (SELECT FROM billable_lines b
                   WHERE b.workshop_id = o.workshop_id AND b.work_order_id = o.id AND b.version < $2
               ) AS "is_supplementary!"
           FROM work_orders o JOIN vehicles v ON v.id = o.vehicle_id WHERE o.id = $1"#,
        work_order_id,
        estimate.version,
    )
    .fetch_one(&mut *connection)
    .await?;

    Ok(Approval {
        workshop: load_portal_workshop(connection, scope).await?,
        work_order_id: *work_order_id,
        work_order_number: order.number,
        vehicle: order.vehicle,
        is_supplementary: order.is_supplementary,
        lines: build_lines(connection, scope, *work_order_id, &estimate).await?,
        tax_rate: estimate.tax_rate,
        expires_at: estimate.expires_at,
        responded_at: estimate.responded_at,
        signer_name: estimate.signer_name,
        subtotal: estimate.subtotal,
        tax: estimate.tax,
        total: estimate.total,
    })
}

async fn build_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    estimate: &Estimate,
) -> ApiResult<Vec<ApprovalLine>> {
    let findings = list_findings(connection, scope, work_order_id).await?;
    let build_line = |line: &EstimateLine| {
        Ok(ApprovalLine {
            id: line.id,
            kind: line.kind,
            description: line.description.clone(),
            description_ar: line.description_ar.clone(),
            qty: line.qty,
            unit_price: line.unit_price,
            line_total: line.line_total,
            line_total_with_tax: add_line_tax(scope, line, estimate.tax_rate.to_decimal())?,
            taxable: line.taxable,
            decision: line.decision,
            is_withdrawn: line.withdrawal_reason.is_some(),
            finding: line
                .inspection_item_id
                .and_then(|id| findings.get(&id).cloned()),
        })
    };
    estimate.lines.iter().map(build_line).collect()
}

fn add_line_tax(
    scope: &WorkshopScope,
    line: &EstimateLine,
    tax_rate: Decimal,
) -> ApiResult<Option<Money>> {
    if !scope.workshop.is_saudi() || !line.taxable || tax_rate.is_zero() {
        return Ok(None);
    }
    let priced_line = PricedLine {
        line_total: line.line_total.to_decimal(),
        taxable: true,
    };
    let totals = calculate_totals(
        &scope.workshop.currency,
        [priced_line],
        tax_rate,
        Decimal::ZERO,
    )?;
    Ok(Some(scope.to_money(totals.total)))
}

/// Returns the order's inspection results by item id.
async fn list_findings(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<HashMap<Uuid, ApprovalFinding>> {
    let items = list_inspection_items(connection, scope, work_order_id).await?;
    let findings = items.into_iter().map(|item| {
        let finding = ApprovalFinding {
            rating: item.rating,
            note: item.note,
            photos: item.photos,
        };
        (item.id, finding)
    });
    Ok(findings.collect())
}
