import type { Page } from '@playwright/test';
import {
  createUniqueEmail,
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pickPhotos,
  test,
  TEST_PASSWORD,
  waitForOutput,
} from './support';
import { chooseOption, signUp } from './support/accounts';

async function fillNewWorkshop(page: Page, name: string, country: string) {
  await getButton(page, /^Create workshop/).click();
  await getField(page, 'Workshop name').fill(name);
  await chooseOption(page, 'Country', country);
}

async function joinWithCode(page: Page, code: string) {
  await getButton(page, /^Join with code/).click();
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Join').click();
}

test('a new user creates a Saudi workshop and sees SAR, VAT, 15% and its code', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signUp(page, 'Khalid Al Otaibi', createUniqueEmail(), TEST_PASSWORD);

  await fillNewWorkshop(page, 'Al Noor Auto Care', 'Saudi Arabia');
  await getButton(page, 'Create workshop').click();

  await expect(page.getByTestId('workshop-code')).toHaveText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/);
  for (const text of ['SAR', 'VAT', '15%']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await getButton(page, 'Open my workshop').click();
  await expect(page.getByRole('tab', { name: 'Cars' })).toBeVisible();
});

test('a user who joins with the shared code gets the technician home once the owner assigns the role', async ({
  workshop,
  registerUser,
  openApp,
}) => {
  const ownerPage = await openApp(workshop.owner);
  await openTab(ownerPage, 'More');
  await getButton(ownerPage, 'Team').click();
  await getButton(ownerPage, 'Share code').click();
  const code = (await waitForOutput(ownerPage, 'shareText')).text!.split('\n').at(-1)!;

  const memberPage = await openApp(await registerUser('Yusuf Khan'));
  await joinWithCode(memberPage, code);
  await expect(getVisibleText(memberPage, 'Pending approval')).toBeVisible();

  await getButton(ownerPage, /^Yusuf Khan, Asked to join/).click();
  await ownerPage.getByRole('switch', { name: 'Technician' }).click();
  await getButton(ownerPage, 'Approve').click();

  await expect(getVisibleText(memberPage, "Today's jobs")).toBeVisible();
});

test('creates a workshop with its own currency, tax and time zone', async ({
  registerUser,
  openApp,
}) => {
  const owner = await registerUser();
  const page = await openApp(owner);

  await fillNewWorkshop(page, 'Tripoli Auto', 'Another country');
  await getField(page, 'Currency').fill('lyd');
  await chooseOption(page, 'Time zone', 'Tripoli');
  await getField(page, 'Tax name').fill('Stamp duty');
  await getField(page, 'Tax rate').fill('٢٫٥');
  await getButton(page, 'Create workshop').click();

  await expect(getVisibleText(page, 'Your workshop is ready')).toBeVisible();
  expect((await owner.get('/me')).memberships[0].workshop).toMatchObject({
    country: null,
    currency: 'LYD',
    tax_name: 'Stamp duty',
    tax_rate: '2.5',
    time_zone: 'Africa/Tripoli',
  });
});

test("a second workshop's logo leaves the first workshop without one", async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner);
  await openTab(page, 'More');

  await fillNewWorkshop(page, 'Al Noor Manama', 'Bahrain');
  await pickPhotos(getButton(page, 'Choose a logo'));
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await getButton(page, 'Create workshop').click();

  const listLogoStates = async () =>
    (await workshop.owner.get('/me')).memberships.map(item => Boolean(item.workshop.logo));
  await expect.poll(listLogoStates).toEqual([false, true]);
});

test('shows an unknown code beside the field and keeps it', async ({ registerUser, openApp }) => {
  const page = await openApp(await registerUser());

  await joinWithCode(page, 'OOOO OOOO');

  await expect(getVisibleText(page, /That code doesn't work/)).toBeVisible();
  await expect(getField(page, 'Code')).toHaveValue('OOOO OOOO');
});

test('withdrawing a request returns to Welcome', async ({ workshop, registerUser, openApp }) => {
  const user = await registerUser();
  await user.post('/memberships', { code: workshop.code });
  const page = await openApp(user);

  await getButton(page, 'Withdraw request').click();
  await getButton(page, 'Withdraw').click();

  await expect(getVisibleText(page, 'Welcome to Miftah')).toBeVisible();
});

test("a link code opens the customer's tabs", async ({ workshop, registerUser, openApp }) => {
  const customer = await workshop.owner.post('/customers', { name: 'Faisal Al Harbi' });
  const { code } = await workshop.owner.post(`/customers/${customer.id}/link-code`);
  const page = await openApp(await registerUser());

  await joinWithCode(page, code);

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});
