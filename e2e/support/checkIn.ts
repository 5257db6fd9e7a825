import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import type { TestUser } from './api';
import { getButton, getField, pickPhotos } from './app';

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

/** Completes the first step of an open check-in with Maha Saleh and her Kia Sportage. */
export async function registerVehicle(page: Page, t: TFunction = i18n.getFixedT('en')) {
  await getButton(page, t('customers.newTitle')).click();
  await getField(page, t('common.labels.name')).fill('Maha Saleh');
  await getField(page, t('customers.vehicle.plate')).fill('907 KLA');
  await getField(page, t('customers.vehicle.make')).fill('Kia');
  await getField(page, t('customers.vehicle.model')).fill('Sportage');
  await getButton(page, t('common.actions.next')).click();
}

/** Completes the second step of a check-in. */
export async function fillDetails(page: Page, odometer = '84,200') {
  await getField(page, 'Odometer').fill(odometer);
  await getField(page, 'Complaint').fill('Squeals when braking');
  await getButton(page, 'Next').click();
}

/** Adds photos from the gallery in the third step of a check-in. */
export async function addPhotos(page: Page, photoCount: number) {
  await getButton(page, 'Add photo').click();
  await pickPhotos(getButton(page, 'Choose from gallery'), photoCount);
  await getButton(page, `Remove photo ${photoCount}`).waitFor();
}
