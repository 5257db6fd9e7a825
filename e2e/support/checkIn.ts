import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TestUser } from './api';
import { english, getButton, getField, openScreen, pickPhotos } from './app';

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
export async function registerVehicle(page: Page, t: TFunction = english) {
  await getButton(page, t('customers.newTitle')).click();
  await getField(page, t('common.labels.name')).fill('Maha Saleh');
  await getField(page, t('customers.vehicle.plate')).fill('907 KLA');
  await getField(page, t('customers.vehicle.make')).fill('Kia');
  await getField(page, t('customers.vehicle.model')).fill('Sportage');
  await getButton(page, t('common.actions.next')).click();
}

/** Completes the second step of a check-in. */
export async function fillDetails(page: Page, odometer = '84,200', t: TFunction = english) {
  await getField(page, t('checkIn.odometer')).fill(odometer);
  await getField(page, t('checkIn.complaint')).fill('Squeals when braking');
  await getButton(page, t('common.actions.next')).click();
}

/** Adds photos from the gallery in the third step of a check-in. */
export async function addPhotos(page: Page, photoCount: number, t: TFunction = english) {
  await getButton(page, t('common.photos.add')).click();
  await pickPhotos(getButton(page, t('common.photos.choose')), photoCount);
  await getButton(page, t('common.photos.remove', { number: photoCount })).waitFor();
}

/** Completes and saves a check-in from its second step. */
export async function finishCheckIn(page: Page, photoCount = 0, t: TFunction = english) {
  await fillDetails(page, undefined, t);
  if (photoCount > 0) await addPhotos(page, photoCount, t);
  await getButton(page, t('checkIn.save')).click();
  await expect(getButton(page, t('checkIn.save'))).toBeHidden();
}

/** Opens a check-in and saves it for the customer and vehicle of `registerVehicle`. */
export async function checkInNewCustomer(page: Page, photoCount = 0, t: TFunction = english) {
  await openScreen(page, 'CheckIn');
  await registerVehicle(page, t);
  await finishCheckIn(page, photoCount, t);
}
