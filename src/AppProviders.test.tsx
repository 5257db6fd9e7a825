import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../dev/testing';
import { AppText } from './components';
import { useGetCustomerQuery } from './services/api/generated';

function VehicleCount() {
  const { data } = useGetCustomerQuery({ id: 'customer-1' });
  return <AppText>{data?.vehicles.length}</AppText>;
}

it('clears the cache when a screen crashes on its data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { store } = await renderWithProviders(<VehicleCount />, {
    routes: { 'GET /customers/customer-1': { name: 'Maha Saleh' } },
  });
  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(store.getState().api.queries).toEqual({});
});
