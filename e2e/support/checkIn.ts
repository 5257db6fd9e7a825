import type { TestUser } from './api';

/** Creates Faisal Al Harbi with his Toyota Camry, and returns the vehicle. */
export async function createVehicle(user: TestUser, vehicleFields = {}, customerFields = {}) {
  const customer = await user.post('/customers', {
    name: 'Faisal Al Harbi',
    phone: '0501234567',
    locale: 'en',
    ...customerFields,
    vehicle: { plate: '4821 RSD', make: 'Toyota', model: 'Camry', year: 2021, ...vehicleFields },
  });
  return customer.vehicles[0];
}

/** Checks in a new vehicle unless `fields` has a `vehicle_id`, and returns the order. */
export async function checkInVehicle(user: TestUser, fields: Record<string, unknown> = {}) {
  return user.post('/work-orders', {
    odometer: 84200,
    fuel_level: 4,
    complaint: 'Squeals when braking',
    ...fields,
    vehicle_id: fields.vehicle_id ?? (await createVehicle(user)).id,
  });
}
