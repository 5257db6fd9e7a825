import type { Page } from '@playwright/test';
import type { TestUser } from './api';
import { createPhoto } from './app';
import { checkInVehicle } from './checkIn';

export function buildLabourLine(description: string, unitPrice: string, fields = {}) {
  return { kind: 'labour', description, qty: '1', unit_price: unitPrice, taxable: true, ...fields };
}

const DEFAULT_LINES = [
  buildLabourLine('Wheel alignment', '100', { description_ar: 'وزن الأذرعة' }),
  buildLabourLine('Replace brake pads', '200', { description_ar: 'تغيير فحمات الفرامل' }),
];

/** Sends an estimate without an email. The default lines cost 100.00 and 200.00. */
export async function sendEstimate(
  user: TestUser,
  workOrderId: string,
  lines: object[] = DEFAULT_LINES,
) {
  const estimatesPath = `/work-orders/${workOrderId}/estimates`;
  const estimate = await user.post(estimatesPath, { lines });
  const { token } = await user.post(`${estimatesPath}/${estimate.id}/send`, { send_email: false });

  /** Answers as the customer. The default approves every line. */
  const respond = (lineIndexes = lines.map((_, index) => index), fields = {}) =>
    user.post(`/estimates/${token}/respond`, {
      signer_name: 'Faisal Al Harbi',
      approved_line_ids: lineIndexes.map(index => estimate.lines[index].id),
      ...fields,
    });
  return { workOrderId, estimateId: estimate.id, token, path: `/approvals/${token}`, respond };
}

/** Checks in a new vehicle and sends it an estimate. */
export async function createSentEstimate(user: TestUser, lines?: object[]) {
  return sendEstimate(user, (await checkInVehicle(user)).id, lines);
}

/** Rates the front pads urgent, with a note and two photos, and returns the inspection item. */
export async function createUrgentFinding(user: TestUser, workOrderId: string) {
  const finding = { name: 'Front pads', rating: 'urgent', note: '2 mm left' };
  const orderPath = `/work-orders/${workOrderId}`;
  const { items } = await user.post(`${orderPath}/inspection-items`, { items: [finding] });
  for (const seed of [0, 1]) {
    const media = await user.uploadPhoto(createPhoto(seed));
    await user.post(`${orderPath}/photos`, { media_id: media.id, inspection_item_id: items[0].id });
  }
  return items[0];
}

/** Links `account` to the customer of the order, with a link code. */
export async function linkCustomerAccount(staff: TestUser, workOrderId: string, account: TestUser) {
  const order = await staff.get(`/work-orders/${workOrderId}`);
  const { code } = await staff.post(`/customers/${order.customer_id}/link-code`);
  await account.post('/memberships', { code });
}

/** Matches a line's Approve or Decline button in the app. */
export function getDecisionButton(page: Page, description: string, decision: string) {
  return page.getByRole('radiogroup', { name: description }).getByRole('radio', { name: decision });
}

export function getEstimateTotal(page: Page) {
  return page.getByTestId('estimate-total').filter({ visible: true });
}

export function drawSignature(page: Page) {
  const pad = page.getByTestId('signature-pad');
  return pad.dragTo(pad, { sourcePosition: { x: 40, y: 100 }, targetPosition: { x: 240, y: 50 } });
}
