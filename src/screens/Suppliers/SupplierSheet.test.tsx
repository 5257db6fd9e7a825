import { fillField, pressButton, renderScreen } from '../../../dev/testing';

const supplier = { id: 'supplier-1', name: 'Gulf Auto Parts', phone: '+966501234567' };

it('sends only the changed field', async () => {
  const routes = {
    'GET /suppliers': { items: [supplier] },
    'PATCH /suppliers/supplier-1': supplier,
  };
  const { server } = await renderScreen('Suppliers', undefined, { routes });
  await pressButton(/^Gulf Auto Parts/);
  await pressButton('Edit supplier');

  await fillField('Name', 'Gulf Spares');
  await pressButton('Save supplier');

  expect(server.getRequests('PATCH /suppliers/supplier-1')[0].body).toEqual({
    name: 'Gulf Spares',
  });
});
