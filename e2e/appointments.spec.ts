import type { Page } from '@playwright/test';
import moment from 'moment-timezone';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  test,
  type TestUser,
} from './support';
import { createVehicle } from './support/checkIn';

async function bookToday(user: TestUser) {
  const vehicle = await createVehicle(user);
  return user.post('/appointments', {
    customer_id: vehicle.customer_id,
    vehicle_id: vehicle.id,
    starts_at: moment.tz('Asia/Riyadh').startOf('day').hour(10).toISOString(),
    note: 'AC not cold',
  });
}

async function pickTime(page: Page, time: string) {
  await getButton(page, /^Time/).click();
  await page.getByTestId('date-time-input').fill(time);
  await page.getByTestId('date-time-confirm').click();
}

test('books a first-time caller without leaving the form', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('reception'));
  await openScreen(page, 'Appointments');

  await getButton(page, 'New booking').click();
  await getButton(page, 'Customer').click();
  await page.getByRole('searchbox').fill('Huda Karim');
  await getButton(page, 'Add customer').click();
  await getButton(page, 'Save customer').click();
  await pickTime(page, '11:30');
  await getButton(page, 'Save').click();

  await expect(getButton(page, '11:30, Huda Karim')).toBeVisible();
});

test.describe('on a phone in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('books 09:00 in the time zone of the workshop', async ({ workshop, openApp }) => {
    const vehicle = await createVehicle(workshop.owner);
    const page = await openApp(workshop.owner);
    await openScreen(page, 'AppointmentForm', {
      customerId: vehicle.customer_id,
      date: '2099-01-31',
    });

    expect(await page.evaluate(() => new Date('2099-01-31').getTimezoneOffset())).toBe(0);
    await pickTime(page, '09:00');
    await getButton(page, 'Save').click();

    await expect(getVisibleText(page, /^Booked for/)).toBeVisible();
    const { items } = await workshop.owner.get('/appointments');
    expect(items[0].starts_at).toBe('2099-01-31T06:00:00Z');
  });
});

test('the week strip counts and opens the bookings of another day', async ({
  workshop,
  openApp,
}) => {
  const customer = await workshop.owner.post('/customers', { name: 'Huda Karim' });
  const startsAt = moment.tz('Asia/Riyadh').add(8, 'days').startOf('day').hour(9);
  await workshop.owner.post('/appointments', { customer_id: customer.id, starts_at: startsAt });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Appointments');

  await getButton(page, 'Next week').click();
  await page.getByRole('tab', { name: /, 1 booking$/ }).click();

  await expect(getButton(page, '09:00, Huda Karim')).toBeVisible();
});

test('moves a booking to another time', async ({ workshop, openApp }) => {
  await bookToday(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Appointments');

  await getButton(page, /^10:00, Faisal/).click();
  await getButton(page, 'Edit booking').click();
  await pickTime(page, '16:15');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^16:15, Faisal Al Harbi, .?Toyota Camry/)).toBeVisible();
});

test('cancels a booking', async ({ workshop, openApp }) => {
  await bookToday(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Appointments');

  await getButton(page, /^10:00, Faisal/).click();
  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(getVisibleText(page, 'Nothing booked')).toBeVisible();
  await expect(getVisibleText(page, 'Cancelled bookings')).toBeVisible();
});

test('a booking becomes a check-in with its details filled in', async ({ workshop, openApp }) => {
  await bookToday(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Appointments');

  await getButton(page, 'Check in Faisal Al Harbi').click();
  await expect(getField(page, 'Complaint')).toHaveValue('AC not cold');
  await getField(page, 'Odometer').fill('84200');
  await getButton(page, 'Next').click();
  await getButton(page, 'Save check-in').click();
  await expect(getVisibleText(page, 'Order #1')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Arrived')).toBeVisible();
});

test('an edited note keeps the time that another phone just saved', async ({
  workshop,
  openApp,
}) => {
  const { owner } = workshop;
  const { id } = await bookToday(owner);
  const page = await openApp(owner);
  await openScreen(page, 'AppointmentForm', { appointmentId: id });
  await getField(page, 'Note').fill('AC is noisy');
  await owner.patch(`/appointments/${id}`, { starts_at: '2099-01-31T06:00:00Z' });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.get(`/appointments/${id}`))
    .toMatchObject({ note: 'AC is noisy', starts_at: '2099-01-31T06:00:00Z' });
});
