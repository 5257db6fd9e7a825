import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildRefusal,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';

const DOCUMENT_ROUTE = 'GET /invoices/invoice-1/document';

const invoice = {
  id: 'invoice-1',
  number: 'INV-000001',
  kind: 'final',
  title: 'invoice',
  status: 'unpaid',
  customer_name: 'Faisal Al Harbi',
  vehicle: { make: 'Toyota', model: 'Camry' },
  work_order_number: 1,
  currency: 'SAR',
  minor_units: 2,
  issued_at: '2027-01-10T09:00:00Z',
  due_date: '2027-01-10',
  lines: [],
  payments: [],
  prepayments: [],
  subtotal: '230.00',
  discount: '0.00',
  prepaid: '0.00',
  total: '230.00',
  balance: '230.00',
};

async function openInvoice(routes = {}) {
  const app = await renderScreen(
    'InvoiceDetail',
    { invoiceId: invoice.id },
    { routes: { 'GET /invoices/invoice-1': invoice, [DOCUMENT_ROUTE]: '<html>', ...routes } },
  );
  await advanceTime(1000);
  return app;
}

describe('PDF', () => {
  it('shares an invoice offline that was only opened online', async () => {
    const { device } = await openInvoice();
    act(() => device.setOnline(false));

    await pressButton('Share');

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'INV-000001.pdf' }),
    );
  });

  it('does not download a cached PDF again after a reconnect', async () => {
    const { device, server } = await openInvoice();

    act(() => device.setOnline(false));
    act(() => device.setOnline(true));
    await advanceTime(1000);

    expect(server.getRequests(DOCUMENT_ROUTE)).toHaveLength(1);
  });

  it('says that a connection is needed offline after the prefetch failed', async () => {
    const { device } = await openInvoice({ [DOCUMENT_ROUTE]: buildRefusal(500, 'internal_error') });
    act(() => device.setOnline(false));

    await pressButton('Share');

    expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
  });
});

describe('payment sheet', () => {
  it('disables submit when the amount exceeds the balance', async () => {
    await openInvoice();
    await pressButton('Record payment');

    await fillField('Amount', '230.01');

    expect(screen.getByRole('button', { name: 'Save payment' })).toBeDisabled();
  });

  it('enables submit again when the amount equals the balance', async () => {
    await openInvoice();
    await pressButton('Record payment');
    await fillField('Amount', '250');

    await fillField('Amount', '230');

    expect(screen.getByRole('button', { name: 'Save payment' })).toBeEnabled();
  });
});
