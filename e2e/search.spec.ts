import type { Page } from '@playwright/test';
import { expect, getButton, getVisibleText, test } from './support';
import { checkInVehicle, createVehicle } from './support/checkIn';
import { linkCustomerAccount } from './support/estimates';
import { createPaidInvoice } from './support/invoices';

async function searchFromHome(page: Page, text: string) {
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(text);
}

async function openCustomerResult(page: Page) {
  await searchFromHome(page, 'faisal');
  await getButton(page, /^Faisal Al Harbi, /).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await getButton(page, 'Back').click();
}

test('finds a car, its order and its owner by a plate in Arabic letters', async ({
  workshop,
  openApp,
}) => {
  const vehicle = await createVehicle(workshop.owner, { plate: '7356 TNJ' });
  await checkInVehicle(workshop.owner, { vehicle_id: vehicle.id });
  const page = await openApp(await workshop.addMember('reception'));

  await searchFromHome(page, 'ح ن ط ٧٣٥٦');

  await expect(page.getByRole('heading')).toHaveText([
    'Search',
    'Work orders',
    'Cars',
    'Customers',
  ]);
});

test('opens an invoice by its number', async ({ workshop, openApp }) => {
  await createPaidInvoice(workshop.owner, '30');
  const page = await openApp(await workshop.addMember('accountant'));
  await searchFromHome(page, 'inv-1');

  await getButton(page, /^INV-000001/).click();

  await expect(page.getByRole('heading', { name: /INV-000001/ })).toBeVisible();
});

test('asks for more characters after a short query', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);

  await searchFromHome(page, 'fa');

  await expect(
    getVisibleText(page, 'Type 3 or more characters to search everything.'),
  ).toBeVisible();
});

test('lists an opened result under Recent when the field is empty', async ({
  workshop,
  openApp,
}) => {
  await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openCustomerResult(page);

  await page.getByRole('searchbox').clear();

  await expect(getVisibleText(page, 'Recent')).toBeVisible();
  await expect(getButton(page, /^Faisal Al Harbi, /)).toBeVisible();
});

test('lets a customer open their own order from a plate', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const order = await checkInVehicle(workshop.owner);
  const customer = await registerUser('Faisal Al Harbi');
  await linkCustomerAccount(workshop.owner, order.id, customer);
  const page = await openApp(customer);
  await searchFromHome(page, '4821');

  await getButton(page, /^Toyota Camry 2021, .*Checked in/).click();

  await expect(getVisibleText(page, 'Squeals when braking')).toBeVisible();
});
