import { composeCustomerMessage } from './customerMessages';

const workshop = { name: 'Al Noor', currency: 'SAR', minor_units: 2, time_zone: 'Asia/Riyadh' };
const recipient = { locale: 'en', customerName: 'A&B', vehicle: { make: 'Kia', model: 'Rio' } };
const invoice = {
  number: 'INV-000007',
  total: '1230.00',
  balance: '230.00',
  dueDate: '2027-01-31',
};

const composeMessage = fields => composeCustomerMessage({ ...recipient, ...fields }, workshop);

it('puts the approval link on a line of its own', () => {
  const url = 'https://miftah.test/approvals/abc';
  expect(composeMessage({ kind: 'estimate', total: '345', url }).split('\n')).toContain(url);
});

it('names the balance when a ready vehicle is unpaid', () => {
  expect(composeMessage({ kind: 'vehicleReady', balance: '1230.5' })).toContain('SAR 1,230.50');
});

it('names no amount when a ready vehicle is paid for', () => {
  expect(composeMessage({ kind: 'vehicleReady', balance: '0.00' })).not.toContain('SAR');
});

it('says that an invoice without a balance is paid', () => {
  expect(composeMessage({ kind: 'invoice', ...invoice, balance: '0.00' })).toContain(
    'paid in full',
  );
});

it("writes amounts and dates in the customer's language, not the app's", () => {
  const message = composeMessage({ kind: 'overdueReminder', ...invoice, locale: 'ar' });
  expect(message).toContain('230.00 ر.س');
  expect(message).toContain('31 يناير 2027');
});

it("keeps the customer's name as typed", () => {
  expect(composeMessage({ kind: 'vehicleReady' })).toMatch(/^Hello A&B,/);
});

it('names a vehicle without make and model by its plate', () => {
  const vehicle = { make: '', model: '', plate: '4821 RSD' };
  expect(composeMessage({ kind: 'vehicleReady', vehicle })).toContain('Your 4821 RSD is ready');
});
