import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRefusal, CONNECTION_FAILURE, renderScreen } from '../../../dev/testing';

async function submitCustomer(response, roles = ['owner']) {
  const app = await renderScreen('CustomerForm', undefined, {
    roles,
    routes: { 'GET /customers': { items: [] }, 'POST /customers': response },
  });
  fireEvent.changeText(screen.getByLabelText('Name'), ' Maha Saleh ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
  return app;
}

it('sends the trimmed name and null for blank fields', async () => {
  const { server } = await submitCustomer({ id: 'customer-1' });
  expect(server.getRequests('POST /customers')[0].body).toMatchObject({
    name: 'Maha Saleh',
    phone: null,
    email: null,
  });
});

it("shows the server's field error under the field", async () => {
  const fieldError = { field: 'name', code: 'too_long', params: { max: '5' } };
  await submitCustomer(buildRefusal(422, 'validation_failed', { field_errors: [fieldError] }));
  expect(screen.getByText('Use 5 characters at most.')).toBeOnTheScreen();
});

it('says that a connection is needed and keeps the input', async () => {
  await submitCustomer(CONNECTION_FAILURE);
  expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Maha Saleh ');
});

it('leaves out the payment terms for reception', async () => {
  const { server } = await submitCustomer({ id: 'customer-1' }, ['reception']);
  expect(server.getRequests('POST /customers')[0].body.payment_terms_days).toBeUndefined();
});

it('asks for a plate or a VIN together with the other vehicle fields', async () => {
  await renderScreen('CustomerForm', undefined, { routes: { 'GET /customers': { items: [] } } });
  fireEvent.press(screen.getByRole('switch', { name: /Add a vehicle/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
  expect(screen.getByText('Enter the plate or the VIN.')).toBeOnTheScreen();
});
