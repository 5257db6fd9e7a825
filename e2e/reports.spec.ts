import type { Page } from '@playwright/test';
import { expect, getButton, getVisibleText, openScreen, openTab, test } from './support';
import { createPaidInvoice } from './support/invoices';

async function chooseDate(page: Page, label: string, date: string) {
  await getButton(page, new RegExp(`^${label}`)).click();
  await page.getByTestId('date-time-input').fill(date);
  await page.getByTestId('date-time-confirm').click();
}

test('shows revenue, collections and tax of the last 30 days', async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '100');
  const page = await openApp(await workshop.addMember('accountant'));

  await openTab(page, 'Reports');

  await expect(getButton(page, 'Revenue, SAR 200.00')).toBeVisible();
  await expect(getButton(page, 'Collections, SAR 100.00')).toBeVisible();
  await expect(getButton(page, 'Tax collected, SAR 30.00')).toBeVisible();
});

test('opens the documents behind the tax figure', async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '100');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Reports');

  await getButton(page, 'Tax collected, SAR 30.00').click();

  await expect(getButton(page, /^INV-000001, .*, 30\.00$/)).toBeVisible();
});

test('changes the period with a preset', async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '100');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Reports');

  await openTab(page, 'Last year');

  await expect(getButton(page, 'Revenue, SAR 0.00')).toBeVisible();
});

test('reports on custom dates', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Reports');
  await getButton(page, 'Choose dates').click();

  await chooseDate(page, 'From', '2020-03-01');
  await chooseDate(page, 'To,', '2020-03-31');
  await getButton(page, 'Use these dates').click();

  await expect(getVisibleText(page, 'Compared with 1 Feb 2020 – 29 Feb 2020')).toBeVisible();
});

test('refuses a last day before the first', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Reports');
  await getButton(page, 'Choose dates').click();

  await chooseDate(page, 'To,', '2020-03-31');
  await getButton(page, 'Use these dates').click();

  await expect(getVisibleText(page, 'Choose a date on or after the first day.')).toBeVisible();
});

test('leaves out tax in a workshop that charges none', async ({ createWorkshop, openApp }) => {
  const { owner } = await createWorkshop({ country: 'KW', tax_number: undefined });
  const page = await openApp(owner);
  await openScreen(page, 'Reports');

  await expect(getButton(page, /^Revenue, KWD/)).toBeVisible();
  await expect(getVisibleText(page, 'Tax collected')).toBeHidden();
});
