import type { Estimate, EstimateLine, EstimateOverview } from '../../services/api/generated';
import { isOrderOpen } from '../WorkOrders/orderState';

/** True for a draft, and for a sent estimate without an answer, even if its link timed out. */
export function isOpenEstimate(estimate: Estimate): boolean {
  return estimate.status !== 'responded' && !estimate.expiry_reason;
}

export function findOpenEstimate(overview: EstimateOverview): Estimate | undefined {
  return overview.items.find(isOpenEstimate);
}

export function canAddEstimate(overview: EstimateOverview): boolean {
  return isOrderOpen(overview) && !overview.has_invoice;
}

export function isBilledLine(line: EstimateLine): boolean {
  return line.decision === 'approved' && !line.withdrawal_reason;
}

export function hasApprovedLine(estimate: Estimate): boolean {
  return estimate.lines.some(line => line.decision === 'approved');
}

/** Tells whether the customer approved work before `version`, which makes that version extra work. */
export function isSupplementary(overview: EstimateOverview, version = Infinity): boolean {
  return overview.items.some(estimate => estimate.version < version && hasApprovedLine(estimate));
}
