use std::collections::HashMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{EstimateStatus, LineDecision};
use super::lifecycle::resolve_status;
use super::models::{Estimate, EstimateLine};
use crate::http::{ApiResult, OrNotFound};
use crate::money::{PricedLine, calculate_totals};
use crate::workshops::scope::WorkshopScope;

pub async fn load_estimate(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    id: Uuid,
) -> ApiResult<Estimate> {
    let estimates = list_order_estimates(connection, scope, work_order_id).await?;
    let estimate = estimates.into_iter().find(|estimate| estimate.id == id);
    estimate.or_not_found("estimate")
}

/// Returns every version, newest first.
pub async fn list_order_estimates(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<Vec<Estimate>> {
    let rows = sqlx::query!(
        r#"SELECT e.id, e.version, e.status, e.expiry_reason, e.tax_rate, e.sent_at, e.expires_at,
               e.viewed_at, e.responded_at, e.response_channel, e.signer_name, e.correction_reason,
               e.signature_png IS NOT NULL AS "has_signature!",
               u.display_name AS "recorded_by_name?"
           FROM estimates e LEFT JOIN users u ON u.id = e.recorded_by_user_id
           WHERE e.workshop_id = $1 AND e.work_order_id = $2 ORDER BY e.version DESC"#,
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut lines_by_estimate = list_lines(connection, scope, &ids).await?;

    let mut estimates = Vec::new();
    for row in rows {
        let lines = lines_by_estimate.remove(&row.id).unwrap_or_default();
        // The rate is fixed when the customer is shown the estimate.
        let tax_rate = match row.status {
            EstimateStatus::Draft => scope.workshop.tax_rate,
            _ => row.tax_rate,
        };
        let priced_lines = lines.iter().filter_map(to_priced_line);
        let totals = calculate_totals(
            &scope.workshop.currency,
            priced_lines,
            tax_rate,
            Decimal::ZERO,
        )?;
        estimates.push(Estimate {
            id: row.id,
            version: row.version,
            status: resolve_status(row.status, row.expires_at, scope.now),
            expiry_reason: row.expiry_reason,
            tax_rate: tax_rate.into(),
            sent_at: row.sent_at,
            expires_at: row.expires_at,
            viewed_at: row.viewed_at,
            responded_at: row.responded_at,
            response_channel: row.response_channel,
            signer_name: row.signer_name,
            has_signature: row.has_signature,
            recorded_by_name: row.recorded_by_name,
            correction_reason: row.correction_reason,
            lines,
            subtotal: scope.to_money(totals.subtotal),
            tax: scope.to_money(totals.tax),
            total: scope.to_money(totals.total),
        });
    }
    Ok(estimates)
}

/// Returns `None` for a line that does not count towards the totals.
fn to_priced_line(line: &EstimateLine) -> Option<PricedLine> {
    let is_counted = line.decision != LineDecision::Declined && line.withdrawal_reason.is_none();
    is_counted.then_some(PricedLine {
        line_total: line.line_total.to_decimal(),
        taxable: line.taxable,
    })
}

async fn list_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    estimate_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<EstimateLine>>> {
    let rows = sqlx::query!(
        r#"SELECT l.id, l.estimate_id, l.kind, l.description, l.description_ar, l.qty, l.unit_price,
             l.line_total, l.taxable, l.inspection_item_id, l.decision,
             l.withdrawal_reason, p.id AS "part_id?", p.on_hand AS "part_on_hand?"
         FROM estimate_lines l LEFT JOIN parts p ON p.id = l.part_id AND p.archived_at IS NULL
         WHERE l.workshop_id = $1 AND l.estimate_id = ANY($2) ORDER BY l.position"#,
        scope.workshop.id,
        estimate_ids,
    )
    .fetch_all(connection)
    .await?;

    let mut lines_by_estimate: HashMap<Uuid, Vec<EstimateLine>> = HashMap::new();
    for row in rows {
        let line = EstimateLine {
            id: row.id,
            kind: row.kind,
            description: row.description,
            description_ar: row.description_ar,
            qty: row.qty.into(),
            unit_price: scope.to_money(row.unit_price),
            line_total: scope.to_money(row.line_total),
            taxable: row.taxable,
            part_id: row.part_id,
            part_on_hand: row.part_on_hand.map(Into::into),
            inspection_item_id: row.inspection_item_id,
            decision: row.decision,
            withdrawal_reason: row.withdrawal_reason,
        };
        lines_by_estimate
            .entry(row.estimate_id)
            .or_default()
            .push(line);
    }
    Ok(lines_by_estimate)
}
