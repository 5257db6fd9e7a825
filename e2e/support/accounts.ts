import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './app';

export async function signIn(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Registers through the interface, from the Sign in screen to Welcome. */
export async function signUp(page: Page, name: string, email: string, password: string) {
  await getButton(page, 'Start free').click();
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

/** Opens the select field `label` and taps the option whose name starts with `option`. */
export async function chooseOption(page: Page, label: string, option: string) {
  await getButton(page, new RegExp(`^${label}(,|$)`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByPlaceholder('Search').fill(option);
  await getButton(sheet, new RegExp(`^${option}`)).click();
  await expect(sheet).toBeHidden();
}

/** Waits for an email to `recipient`, and returns the 8-digit code in the newest one. */
export async function waitForEmailedCode(
  readMailbox: () => Promise<Record<string, string>[]>,
  recipient: string,
) {
  const findCode = async () =>
    (await readMailbox()).find(({ to }) => to === recipient)?.text?.match(/^\d{8}$/m)?.[0];
  await expect.poll(findCode).toBeDefined();
  return (await findCode())!;
}

/** Taps `buttonName`, and signs in as `email` on the fake provider's page. */
export async function signInAtProvider(page: Page, buttonName: string, email: string) {
  const opening = page.waitForEvent('popup');
  await getButton(page, buttonName).click();
  const popup = await opening;
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}
