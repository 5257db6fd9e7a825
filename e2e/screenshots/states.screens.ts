import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { capture, expect, getButton, getField, getVisibleText, openScreen, test } from './support';

const ORDERS_URL = /\/work-orders(\?|\/|$)/;
const TIMEOUT_RESPONSE = { status: 408, json: { code: 'request_timeout' } };

async function swipeSheetDown(page: Page, title: string) {
  await page.getByRole('heading', { name: title }).hover();
  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize()!.height - 1, { steps: 10 });
  await page.mouse.up();
}

test('loading', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner, {
    prepare: newPage => newPage.route(ORDERS_URL, () => {}),
  });
  await openScreen(page, 'WorkOrders');
  await capture(page, 'list-loading', { isLoading: true });

  await openScreen(page, 'WorkOrderDetail', { workOrderId: randomUUID() });
  await capture(page, 'detail-loading', { isLoading: true });
});

test('error with Retry', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner, {
    prepare: newPage => newPage.route(ORDERS_URL, route => route.fulfill(TIMEOUT_RESPONSE)),
  });
  await openScreen(page, 'WorkOrders');
  await expect(getButton(page, t('common.actions.retry'))).toBeVisible();
  await capture(page, 'list-error');
});

test('a record that no longer exists', async ({ openApp, workshop }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrderDetail', { workOrderId: randomUUID() });
  await capture(page, 'detail-not-found');
});

test('no search results', async ({ openApp, getSeededUser, t }) => {
  const page = await openApp(await getSeededUser('owner'));
  await openScreen(page, 'WorkOrders');
  await page.getByRole('searchbox').filter({ visible: true }).fill('Lamborghini');
  await expect(getVisibleText(page, t('common.states.noResultsTitle'))).toBeVisible();
  await capture(page, 'list-no-results');
});

test('a swiped sheet with typed input, and a toast', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Suppliers');
  await getButton(page, t('suppliers.add')).click();
  await getField(page, t('common.labels.name')).fill('Gulf Auto Parts');
  await swipeSheetDown(page, t('suppliers.newTitle'));
  await expect(getButton(page, t('common.actions.discard'))).toBeVisible();
  await capture(page, 'sheet-discard');

  await getButton(page, t('common.discard.keepEditing')).click();
  await getButton(page, t('suppliers.save')).click();
  await expect(getVisibleText(page, t('suppliers.saved'))).toBeInViewport();
  await capture(page, 'toast-success');
});
