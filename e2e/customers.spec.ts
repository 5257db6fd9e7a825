import { expect, getButton, getField, getVisibleText, openScreen, test } from './support';

test('adds a customer without a vehicle to an empty list', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('reception'));
  await openScreen(page, 'Customers');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Maha Saleh');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Maha Saleh')).toBeVisible();
});

test('finds a customer by a local phone number', async ({ workshop, openApp }) => {
  await workshop.owner.post('/customers', { name: 'Maha Saleh', phone: '+966501234567' });
  await workshop.owner.post('/customers', { name: 'Omar Nasser' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Customers');
  await expect(getVisibleText(page, 'Omar Nasser')).toBeVisible();

  await page.getByRole('searchbox').fill('0501234567');

  await expect(getVisibleText(page, 'Omar Nasser')).toBeHidden();
  await expect(getVisibleText(page, 'Maha Saleh')).toBeVisible();
});

test('asks before discarding a typed customer', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerForm');
  await getField(page, 'Name').fill('Maha Saleh');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Maha Saleh');
});
