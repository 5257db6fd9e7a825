import { pressButton, renderScreen } from '../../../dev/testing';

it('does not send an unchanged name', async () => {
  const { server } = await renderScreen('Profile', undefined, { routes: { 'PATCH /me': {} } });

  await pressButton('Edit name');
  await pressButton('Save');

  expect(server.getRequests('PATCH /me')[0].body).toEqual({});
});
