import { capture, getButton, openScreen, test } from './support';

test('bookings', async ({ openApp, getSeededUser, t }) => {
  const reception = await getSeededUser('reception');
  const [appointment] = (await reception.get('/appointments?status=booked')).items;
  const page = await openApp(reception);
  await openScreen(page, 'Appointments');
  await capture(page, 'appointments');

  await getButton(page, new RegExp(`^\\d\\d:\\d\\d, ${appointment.customer_name}`))
    .first()
    .click();
  await capture(page, 'appointment-menu');

  await getButton(page, t('appointments.editTitle')).click();
  await capture(page, 'appointment-form');
});

test('bookings of a new workshop', async ({ openApp, workshop, t }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Appointments');
  await capture(page, 'appointments-empty');

  await getButton(page, t('appointments.book')).click();
  await getButton(page, t('common.actions.save')).click();
  await capture(page, 'appointment-form-errors');

  await getButton(page, new RegExp(`^${t('customers.detailTitle')}`)).click();
  await getButton(page, t('customers.add')).click();
  await getButton(page, t('customers.form.saveCustomer')).waitFor();
  await capture(page, 'customer-sheet');
});
