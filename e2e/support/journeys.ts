import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, getField, getVisibleText } from './app';

/** Matches the button whose label starts with `prefix`, such as a row with a subtitle. */
export function getButtonByPrefix(page: Page, prefix: string) {
  return getButton(page, new RegExp(`^${prefix}`));
}

/** Goes from Welcome to the screen that shows the new workshop's code. */
export async function submitNewWorkshop(page: Page, t: TFunction, country: 'SA' | 'GB' | 'KW') {
  const countryName = t(`regions.countries.${country}`);
  await getButtonByPrefix(page, t('onboarding.create.title')).click();
  await getField(page, t('settings.workshop.name')).fill('Al Noor Auto Care');
  await getButtonByPrefix(page, t('settings.tax.country')).click();
  await page.getByRole('searchbox').fill(countryName);
  await getButtonByPrefix(page, countryName).click();
  await getButton(page, t('onboarding.create.submit')).click();
}

export async function startAndCompleteTask(page: Page, t: TFunction) {
  await getButton(page, t('workOrders.steps.startTask')).click();
  await getButton(page, t('workOrders.steps.completeTask')).click();
}

/** Goes from a ready order through the invoice preview, and taps Issue. */
export async function issueInvoice(page: Page, t: TFunction) {
  await getButton(page, t('workOrders.steps.invoice')).click();
  await getButton(page, t('invoices.preview.issue')).click();
}

/** Pays the whole balance of the shown invoice in cash, and closes the receipt. */
export async function payBalance(page: Page, t: TFunction) {
  await getButton(page, t('invoices.payment.record')).click();
  await getButton(page, t('invoices.payment.save')).click();
  await expect(getVisibleText(page, t('invoices.payment.received'))).toBeVisible();
  await getButton(page, t('common.actions.done')).click();
}

export async function handOverVehicle(page: Page, t: TFunction) {
  await getButton(page, t('workOrders.steps.handOver')).click();
  await getButton(page, t('workOrders.handover.confirm')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
