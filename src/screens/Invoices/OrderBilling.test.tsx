import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../dev/testing';
import { OrderBilling } from './OrderBilling';

const approvedBilling = {
  approved_total: '230.00',
  prepaid: '0.00',
  balance: '230.00',
  prepayment_limit: '230.00',
};

function renderBilling(billing: object, isDelivered = false) {
  const routes = { 'GET /work-orders/order-1/billing': billing, 'GET /invoices': { items: [] } };
  return renderWithProviders(<OrderBilling workOrderId="order-1" isDelivered={isDelivered} />, {
    routes,
  });
}

it('offers the invoice but no deposit after the handover', async () => {
  await renderBilling(approvedBilling, true);

  expect(screen.getByRole('button', { name: 'Preview invoice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take deposit' })).toBeNull();
});

it('renders nothing before any line is approved', async () => {
  await renderBilling({
    ...approvedBilling,
    approved_total: '0.00',
    invoice_blocker: 'nothing_to_invoice',
  });

  expect(screen.queryByText('Billing')).toBeNull();
});

it('offers the invoice for approved work that is free', async () => {
  await renderBilling({ ...approvedBilling, approved_total: '0.00' });

  expect(screen.getByRole('button', { name: 'Preview invoice' })).toBeOnTheScreen();
});
