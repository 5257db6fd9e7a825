import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { buildLabourLine, createSentEstimate } from './support/estimates';

function approveLine(page: Page, description: string) {
  return page.getByRole('group', { name: description }).getByLabel('Approve').check();
}

async function confirmAnswer(page: Page) {
  await page.getByLabel('Your name').fill('Faisal Al Harbi');
  await page.getByRole('button', { name: 'Sign and confirm' }).click();
  await expect(page.getByText('The workshop has your answer')).toBeVisible();
}

test('the running total matches the total that the server records', async ({
  page,
  workshop,
  serverUrl,
}) => {
  const lines = [
    ...['A', 'B', 'C'].map(name => buildLabourLine(name, '10.10')),
    buildLabourLine('Permit', '1000', { taxable: false }),
  ];
  const { path } = await createSentEstimate(workshop.owner, lines);
  await page.goto(serverUrl + path);

  await page.getByRole('button', { name: 'Approve all' }).click();
  await expect(page.locator('#total')).toHaveText('1,034.85');
  await confirmAnswer(page);

  await expect(page.locator('#total')).toHaveText('1,034.85');
});

test('a total that failed to load is hidden until a retry', async ({
  page,
  workshop,
  serverUrl,
}) => {
  const { path } = await createSentEstimate(workshop.owner);
  await page.goto(serverUrl + path);
  await page.route(serverUrl + path, route => route.abort(), { times: 1 });

  await approveLine(page, 'Replace brake pads');
  await expect(page.locator('dd.total')).toHaveCSS('opacity', '0');
  await page.getByRole('button', { name: 'Update total' }).click();

  await expect(page.locator('#total')).toHaveText('230.00');
});

test('opening the page marks the link as viewed', async ({ page, workshop, serverUrl }) => {
  const { path, workOrderId } = await createSentEstimate(workshop.owner);

  await page.goto(serverUrl + path);

  const loadViewedTime = async () =>
    (await workshop.owner.get(`/work-orders/${workOrderId}/estimates`)).items[0].viewed_at;
  await expect.poll(loadViewedTime).not.toBeNull();
});

test('the page switches to Arabic, right to left', async ({ page, workshop, serverUrl }) => {
  const { path } = await createSentEstimate(workshop.owner);
  await page.goto(serverUrl + path);

  await page.getByRole('link', { name: 'العربية' }).click();

  await expect(page.getByText('تغيير فحمات الفرامل')).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('button', { name: 'التوقيع والتأكيد' })).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a customer sees the total and answers', async ({ page, workshop, serverUrl }) => {
    const { path, workOrderId } = await createSentEstimate(workshop.owner);
    await page.goto(serverUrl + path);

    await approveLine(page, 'Replace brake pads');
    await page.getByRole('button', { name: 'Update total' }).click();
    await expect(page.locator('#total')).toHaveText('230.00');
    await confirmAnswer(page);

    expect((await workshop.owner.get(`/work-orders/${workOrderId}`)).stage).toBe('in_progress');
  });
});
