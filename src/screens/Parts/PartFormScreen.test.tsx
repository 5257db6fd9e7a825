import { fillField, pressButton, renderScreen } from '../../../dev/testing';

const part = {
  id: 'part-1',
  sku: 'OF-1',
  name: 'Oil filter',
  unit: 'piece',
  on_hand: '5',
  min_level: '2',
  cost: '18.00',
  price: '35.00',
};

it('sends only the changed field', async () => {
  const routes = { 'GET /parts/part-1': part, 'PATCH /parts/part-1': part };
  const { server } = await renderScreen('PartForm', { partId: part.id }, { routes });

  await fillField('Cost', '19,50');
  await pressButton('Save');

  expect(server.getRequests('PATCH /parts/part-1')[0].body).toEqual({ cost: '19.50' });
});
