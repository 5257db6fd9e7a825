import type { TestWorkshop } from '../support/api';
import { checkInVehicle } from '../support/checkIn';
import {
  createSentEstimate,
  createUrgentFinding,
  drawSignature,
  sendEstimate,
} from '../support/estimates';
import { requestPart } from '../support/workOrders';
import { capture, getButton, openScreen, test } from './support';

async function listBrakeAndOilLines({ owner }: TestWorkshop) {
  const [oilChange, brakePads] = (await owner.get('/service-packages')).items;
  return [...brakePads.lines, ...oilChange.lines.slice(0, 2)];
}

test('estimate editor', async ({ openApp, workshop, t }) => {
  const { id: workOrderId } = await checkInVehicle(workshop.owner);
  await createUrgentFinding(workshop.owner, workOrderId);
  await requestPart(workshop.owner, workOrderId);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'EstimateEditor', { workOrderId });
  await capture(page, 'estimate-editor-empty');

  await getButton(page, t('estimates.lines.add.package')).click();
  await capture(page, 'estimate-package-picker');
  await getButton(page, /^(Oil change|تغيير الزيت)/).click();
  await capture(page, 'estimate-editor');

  await getButton(page, t('estimates.editor.send')).click();
  await capture(page, 'estimate-delivery');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, t('estimates.lines.add.part')).click();
  await getButton(page, t('estimates.editor.send')).click();
  await capture(page, 'estimate-editor-line');
});

test('estimates of an order', async ({ openApp, workshop, t }) => {
  const { workOrderId, respond } = await createSentEstimate(workshop.owner);
  await respond([1]);
  await sendEstimate(workshop.owner, workOrderId);
  await sendEstimate(workshop.owner, workOrderId, (await listBrakeAndOilLines(workshop)).slice(2));
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId, tab: 'money' });
  await getButton(page, t('estimates.order.resend')).scrollIntoViewIfNeeded();
  await capture(page, 'order-estimates');

  await getButton(page, t('estimates.order.more')).click();
  await capture(page, 'estimate-menu');
  await getButton(page, t('common.actions.close')).last().click();

  await getButton(page, new RegExp(t('estimates.titles.version', { version: 2 }))).click();
  await capture(page, 'estimate-earlier-version');
  await getButton(page, t('common.actions.close')).last().click();

  await openScreen(page, 'RecordResponse', { workOrderId });
  await getButton(page, t('estimates.approval.approveAll')).click();
  await capture(page, 'estimate-record-answer');

  await openScreen(page, 'LineCorrection', { workOrderId });
  await capture(page, 'estimate-correction');
});

test('quick job and packages', async ({ openApp, workshop }) => {
  await workshop.addMember('technician');
  const { id: workOrderId } = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'QuickJob', { workOrderId });
  await getButton(page, /230\.00/).click();
  await capture(page, 'quick-job');

  await openScreen(page, 'ServicePackages');
  await capture(page, 'service-packages');
  await getButton(page, /230\.00/).click();
  await capture(page, 'service-package-form');
});

test('approval in the app', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('customer'));
  await getButton(page, t('portal.pendingEstimate.review')).click();
  await getButton(page, t('estimates.approval.approveAll')).click();
  await capture(page, 'approval');

  await getButton(page, t('estimates.approval.sign')).click();
  await drawSignature(page);
  await capture(page, 'approval-signature');
});

test('answered and replaced links', async ({
  page,
  openApp,
  workshop,
  registerUser,
  serverUrl,
  locale,
}) => {
  await workshop.owner.patch('/workshop', { phone: '0112345678' });
  const replaced = await createSentEstimate(workshop.owner);
  const answered = await sendEstimate(
    workshop.owner,
    replaced.workOrderId,
    await listBrakeAndOilLines(workshop),
  );
  await answered.respond([0, 1]);
  const app = await openApp(await registerUser());

  for (const [state, { token }] of Object.entries({ answered, replaced })) {
    await openScreen(app, 'Approval', { token });
    await capture(app, `approval-${state}`);
  }
  for (const [state, { path }] of Object.entries({ answered, replaced })) {
    await page.goto(`${serverUrl}${path}?lang=${locale!.slice(0, 2)}`);
    await capture(page, `approval-page-${state}`);
  }
});

test('approval in a browser', async ({ page, getSeededUser, serverUrl, locale }) => {
  const customer = await getSeededUser('customer');
  const [{ token }] = (await customer.get('/portal/home')).pending_estimates;
  await page.route('**/view', route => route.abort());
  await page.goto(`${serverUrl}/approvals/${token}?lang=${locale!.slice(0, 2)}`);
  await page.locator('[value=approved]').first().check();
  await capture(page, 'approval-page');

  await page.locator('main > a').scrollIntoViewIfNeeded();
  await capture(page, 'approval-page-end');
});
