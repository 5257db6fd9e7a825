import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../dev/testing';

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

async function saveField(label, text) {
  const { server } = await renderScreen(
    'PartForm',
    { partId: part.id },
    {
      routes: { 'GET /parts/part-1': part, 'PATCH /parts/part-1': part },
    },
  );
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
  return server.getRequests('PATCH /parts/part-1')[0].body;
}

it('sends neither the stock nor an untouched cost', async () => {
  const update = await saveField('Selling price', '40');
  expect(update).toEqual({
    name: 'Oil filter',
    name_ar: null,
    sku: 'OF-1',
    unit: 'piece',
    min_level: '2',
    price: '40.00',
  });
});

it('sends a changed cost', async () => {
  expect(await saveField('Cost', '19,50')).toMatchObject({ cost: '19.50' });
});
