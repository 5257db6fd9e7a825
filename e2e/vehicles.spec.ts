import { expect, getButton, getField, getVisibleText, openScreen, test } from './support';
import { checkInVehicle, createVehicle } from './support/checkIn';

test('adds a vehicle that has only a VIN', async ({ workshop, openApp }) => {
  const customer = await workshop.owner.post('/customers', { name: 'Maha Saleh' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'CustomerDetail', { customerId: customer.id });

  await getButton(page, 'Add vehicle').click();
  await getField(page, 'Make').fill('Kia');
  await getField(page, 'Model').fill('Rio');
  await getField(page, 'VIN').fill('knadm4a35c6012345');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Kia Rio.*KNADM4A35C6012345/)).toBeVisible();
});

test('edits a vehicle', async ({ workshop, openApp }) => {
  const vehicle = await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'VehicleDetail', { vehicleId: vehicle.id });

  await getButton(page, 'Edit').click();
  await getField(page, 'Year').fill('2022');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Toyota Camry 2022')).toBeVisible();
});

test('a transferred vehicle keeps its history under the previous owner', async ({
  workshop,
  openApp,
}) => {
  const order = await checkInVehicle(workshop.owner);
  await workshop.owner.post('/customers', { name: 'Maha Saleh' });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'VehicleDetail', { vehicleId: order.vehicle_id });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Transfer to a new owner').click();
  await getButton(page, 'Maha Saleh').click();
  await getButton(page, 'Transfer').click();

  await expect(getButton(page, 'Maha Saleh, Owner')).toBeVisible();
  await expect(getButton(page, /84,200.km.*then owned by .?Faisal Al Harbi/)).toBeVisible();
});

test('an edit keeps the colour that another phone just saved', async ({ workshop, openApp }) => {
  const { owner } = workshop;
  const vehicle = await createVehicle(owner);
  const page = await openApp(owner);
  await openScreen(page, 'VehicleForm', { customerId: vehicle.customer_id, vehicleId: vehicle.id });
  await getField(page, 'Year').fill('2022');
  await owner.patch(`/vehicles/${vehicle.id}`, { colour: 'White' });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.get(`/vehicles/${vehicle.id}`))
    .toMatchObject({ year: 2022, colour: 'White' });
});
