import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderWithProviders } from '../../../dev/testing';
import { TaxProfileSheet } from './TaxProfileSheet';

function renderSheet() {
  return renderWithProviders(
    <TaxProfileSheet
      isVisible
      missingFields={['address.postal_code']}
      onClose={jest.fn()}
      onSaved={jest.fn()}
    />,
    { routes: { 'PATCH /workshop/tax-profile': {} } },
  );
}

it('sends only the missing fields', async () => {
  const { server } = await renderSheet();

  await fillField('Postal code', '12844');
  await pressButton('Save and continue');

  expect(server.getRequests('PATCH /workshop/tax-profile')[0].body).toEqual({
    address: { postal_code: '12844' },
  });
});

it('requires a missing field', async () => {
  await renderSheet();

  await pressButton('Save and continue');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});
