import { fillField, pressButton, renderScreen } from '../../../dev/testing';

const bill = {
  id: 'bill-1',
  supplier_id: 'supplier-1',
  supplier_name: 'Gulf Auto Parts',
  reference: 'GA-77',
  amount: '450.00',
  due_date: '2027-01-31',
};

it('sends only the changed field', async () => {
  const routes = { 'GET /supplier-bills/bill-1': bill, 'PATCH /supplier-bills/bill-1': bill };
  const { server } = await renderScreen(
    'SupplierBillForm',
    { supplierBillId: bill.id },
    { routes },
  );

  await fillField('Amount', '475');
  await pressButton('Save');

  expect(server.getRequests('PATCH /supplier-bills/bill-1')[0].body).toEqual({ amount: '475.00' });
});
