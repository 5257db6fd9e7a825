import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../dev/testing';
import { navigationRef } from '../../navigation/navigationRef';

const vehicle = {
  id: 'vehicle-1',
  customer_id: 'customer-1',
  customer_name: 'Faisal',
  make: 'Toyota',
  model: 'Camry',
  plate: '4821 RSD',
};
const routes = {
  'GET /customers': { items: [] },
  'GET /technicians': { items: [] },
  'GET /vehicles/vehicle-1': vehicle,
  'GET /vehicles/vehicle-1/declined-lines': { items: [] },
  'POST /work-orders': {},
};

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function openConditionStep(odometer = '84200') {
  const app = await renderScreen('CheckIn', { vehicleId: vehicle.id }, { routes });
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('Odometer'), odometer);
  fireEvent.changeText(screen.getByLabelText('Complaint'), 'Squeals');
  await pressButton('Next');
  return app;
}

it.each(['84,200', '٨٤٢٠٠', '۸۴۲۰۰'])('reads the odometer %s as 84200', async odometer => {
  const { server } = await openConditionStep(odometer);
  await pressButton('Save check-in');
  expect(server.getRequests('POST /work-orders')[0].body.odometer).toBe(84200);
});

it("goes back one step on the system's back action and keeps the input", async () => {
  await openConditionStep();
  act(() => navigationRef.goBack());
  await advanceTime();
  expect(screen.getByLabelText('Complaint')).toHaveDisplayValue('Squeals');
});

it('allows a duplicate when the check-in is sent from the queue', async () => {
  const { server, device } = await openConditionStep();
  act(() => device.setOnline(false));
  await pressButton('Save check-in');
  act(() => device.setOnline(true));
  await advanceTime(1000);
  expect(server.getRequests('POST /work-orders')[0].body.allow_duplicate).toBe(true);
});
