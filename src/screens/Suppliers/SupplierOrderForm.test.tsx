import { screen } from '@testing-library/react-native';
import { CONNECTION_FAILURE, fillField, pressButton, renderScreen } from '../../../dev/testing';

const part = { id: 'part-1', sku: 'OF-1', name: 'Oil filter', unit: 'piece' };
const line = { part, qty: '10', cost: '20.00' };
const supplier = { id: 'supplier-1', name: 'Gulf Auto Parts' };

it('does not send an unchanged supplier with the changed lines of a draft', async () => {
  const draft = {
    id: 'order-1',
    supplier_id: supplier.id,
    supplier_name: supplier.name,
    lines: [line],
  };
  const routes = { 'GET /supplier-orders/order-1': draft, 'PATCH /supplier-orders/order-1': draft };
  const { server } = await renderScreen(
    'SupplierOrderForm',
    { supplierOrderId: draft.id },
    { routes },
  );

  await fillField('Quantity', '12');
  await pressButton('Save draft');

  expect(server.getRequests('PATCH /supplier-orders/order-1')[0].body).toEqual({
    lines: [{ part_id: part.id, qty: '12', cost: '20.00' }],
  });
});

it('opens the saved draft when placing it fails', async () => {
  const routes = {
    'GET /reorder-suggestion': { supplier, lines: [line] },
    'POST /supplier-orders': { id: 'order-1' },
    'POST /supplier-orders/order-1/submit': CONNECTION_FAILURE,
  };
  const { getCurrentRoute } = await renderScreen(
    'SupplierOrderForm',
    { partId: part.id },
    { routes },
  );

  await pressButton('Place order');

  expect(getCurrentRoute()).toMatchObject({
    name: 'SupplierOrderDetail',
    params: { supplierOrderId: 'order-1' },
  });
});

it('preselects no supplier when there are two', async () => {
  const routes = {
    'GET /suppliers': { items: [supplier, { id: 'supplier-2', name: 'Najd Spares' }] },
  };
  await renderScreen('SupplierOrderForm', undefined, { routes });

  expect(screen.getByRole('button', { name: 'Supplier' })).toBeOnTheScreen();
});
