import type { Page } from '@playwright/test';
import { expect, getButton, getField, getVisibleText, test } from './support';

async function signIn(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

test('signs in by email and stays signed in after a restart', async ({ workshop, openApp }) => {
  const page = await openApp(null);
  await signIn(page, workshop.owner.email, workshop.owner.password);
  await expect(getVisibleText(page, 'Customers').first()).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'Customers').first()).toBeVisible();
});

test('refuses a wrong password and keeps the email', async ({ workshop, openApp }) => {
  const page = await openApp(null);
  await signIn(page, workshop.owner.email, 'wrong password');

  await expect(getVisibleText(page, "That email and password don't match.")).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(workshop.owner.email);
});

test('switching to Arabic lays the screen out right-to-left', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'العربية').click();

  await expect(getButton(page, 'تسجيل الدخول')).toHaveCSS('direction', 'rtl');
});
