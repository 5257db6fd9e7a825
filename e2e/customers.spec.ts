import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  openTab,
  test,
  waitForOutput,
} from './support';
import { checkInVehicle, createVehicle } from './support/checkIn';
import { sendEstimate } from './support/estimates';

test('a customer added without a vehicle is listed and shows "No vehicles"', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(await workshop.addMember('reception'));
  await openTab(page, 'Customers');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Maha Saleh');
  await getButton(page, 'Save').click();
  await getButton(page, 'Maha Saleh').click();

  await expect(getVisibleText(page, 'No vehicles')).toBeVisible();
});

test('a customer added with a vehicle is found by its plate in Arabic', async ({
  workshop,
  openApp,
}) => {
  await workshop.owner.post('/customers', { name: 'Omar Nasser' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Customers');
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Maha Saleh');
  await page.getByRole('switch', { name: 'Add a vehicle' }).click();
  await getField(page, 'Plate').fill('7356 TNJ');
  await getField(page, 'Make').fill('Kia');
  await getField(page, 'Model').fill('Sportage');
  await getButton(page, 'Save').click();

  await page.getByRole('searchbox').fill('ح ن ط ٧٣٥٦');

  await expect(getButton(page, 'Omar Nasser')).toBeHidden();
  await expect(getButton(page, 'Maha Saleh')).toBeVisible();
});

test('a duplicate phone warns and saves', async ({ workshop, openApp }) => {
  await workshop.owner.post('/customers', { name: 'Omar Nasser', phone: '+966501234567' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerForm');
  await getField(page, 'Name').fill('Maha Saleh');

  await getField(page, 'Phone').fill('050 123 4567');
  await expect(getVisibleText(page, /Omar Nasser.* has the same phone number/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Customer added')).toBeVisible();
  expect((await workshop.owner.get('/customers?phone=0501234567')).items).toHaveLength(2);
});

test('the owner makes a customer a business buyer with payment terms', async ({
  workshop,
  openApp,
}) => {
  const customer = await workshop.owner.post('/customers', { name: 'Najd Logistics' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerDetail', { customerId: customer.id });

  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Business customer' }).click();
  await getField(page, 'Tax number').fill('311111111111113');
  await getField(page, 'Days to pay an invoice').fill('30');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '311111111111113')).toBeVisible();
  await expect(getVisibleText(page, '30 days')).toBeVisible();
});

test('the detail lists the orders and invoices of the customer', async ({ workshop, openApp }) => {
  const { owner } = workshop;
  const order = await checkInVehicle(owner);
  await (await sendEstimate(owner, order.id)).respond();
  await owner.post(`/work-orders/${order.id}/invoices`);
  const page = await openApp(await workshop.addMember('accountant'));

  await openScreen(page, 'CustomerDetail', { customerId: order.customer_id });

  await expect(getButton(page, /#1, In progress$/)).toBeVisible();
  await expect(getButton(page, /^INV-000001/)).toBeVisible();
});

test('deletes a customer without orders', async ({ workshop, openApp }) => {
  await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Customers');
  await getButton(page, /^Faisal Al Harbi/).click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete customer').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
});

test('explains why a customer with an order cannot be deleted', async ({ workshop, openApp }) => {
  const order = await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerDetail', { customerId: order.customer_id });

  await getButton(page, 'More actions').click();

  await expect(getButton(page, /^Delete customer/)).toBeDisabled();
  await expect(getVisibleText(page, "A customer with work orders can't be deleted.")).toBeVisible();
});

test('a shared link code links the account that enters it', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerDetail', { customerId: vehicle.customer_id });

  await getButton(page, 'Share link code').click();
  const { text } = await waitForOutput(page, 'shareText');
  const user = await registerUser();
  await user.post('/memberships', { code: /enter (\w{6})\./.exec(text!)![1] });

  await expect(getVisibleText(page, new RegExp(user.email))).toBeVisible();
});

test('reception confirms and unlinks an account that opened an estimate', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { owner } = workshop;
  const order = await checkInVehicle(owner);
  const { token } = await sendEstimate(owner, order.id);
  await (await registerUser()).post(`/estimates/${token}/link`);
  const page = await openApp(await workshop.addMember('reception'));
  await openScreen(page, 'CustomerDetail', { customerId: order.customer_id });

  await getButton(page, 'Confirm account').click();
  await expect(getVisibleText(page, 'Linked')).toBeVisible();
  await getButton(page, 'Unlink').click();
  await getButton(page, 'Unlink account').click();

  await expect(getVisibleText(page, 'Not linked yet')).toBeVisible();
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

test('an edit keeps the fields that another phone just saved', async ({ workshop, openApp }) => {
  const { owner } = workshop;
  const { id } = await owner.post('/customers', { name: 'Najd', address: { city: 'Riyadh' } });
  const page = await openApp(owner);
  await openScreen(page, 'CustomerForm', { customerId: id });
  await getField(page, 'Name').fill('Najd Logistics');
  await getField(page, 'Street').fill('King Fahd Road');
  await owner.patch(`/customers/${id}`, { phone: '+966501234567', address: { city: 'Jeddah' } });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.get(`/customers/${id}`))
    .toMatchObject({
      name: 'Najd Logistics',
      phone: '+966501234567',
      address: { city: 'Jeddah', street: 'King Fahd Road' },
    });
});

test('switching off Business customer clears the tax number and the address', async ({
  workshop,
  openApp,
}) => {
  const { owner } = workshop;
  const { id } = await owner.post('/customers', {
    name: 'Najd',
    tax_number: '311111111111113',
    address: { city: 'Riyadh' },
  });
  const page = await openApp(owner);
  await openScreen(page, 'CustomerForm', { customerId: id });

  await page.getByRole('switch', { name: 'Business customer' }).click();

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.get(`/customers/${id}`))
    .toMatchObject({ tax_number: null, address: { city: null } });
});
