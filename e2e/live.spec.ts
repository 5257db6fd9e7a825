import { expect, getButton, getVisibleText, openScreen, setOnline, test } from './support';
import { checkInVehicle } from './support/checkIn';
import { createSentEstimate, drawSignature, getDecisionButton } from './support/estimates';
import { goOffline } from './support/offline';

test("a customer's approval moves the owner's tile without a refresh", async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const { path } = await createSentEstimate(workshop.owner);
  const owner = await openApp(workshop.owner);
  await expect(getButton(owner, 'For approval, 1')).toBeVisible();

  const customer = await openApp(await registerUser(), { path });
  await getDecisionButton(customer, 'Wheel alignment', 'Decline').click();
  await getDecisionButton(customer, 'Replace brake pads', 'Approve').click();
  await getButton(customer, 'Sign and confirm').click();
  await drawSignature(customer);
  await getButton(customer, 'Confirm').click();

  await expect(getButton(owner, 'In progress, 1')).toBeVisible();
  await expect(getButton(owner, 'For approval, 0')).toBeVisible();
});

test('a change made while the device was offline shows after it reconnects', async ({
  workshop,
  openApp,
}) => {
  await checkInVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  await expect(getButton(page, 'Checked in, 1')).toBeVisible();
  await goOffline(page);
  await checkInVehicle(workshop.owner);

  await setOnline(page, true);

  await expect(getButton(page, 'Checked in, 2')).toBeVisible();
});

test('a new job raises a toast that opens its order', async ({ workshop, openApp }) => {
  const page = await openApp(await workshop.addMember('technician'));
  await openScreen(page, 'Notifications');
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();
  await getButton(page, 'Back').click();

  await checkInVehicle(workshop.owner);
  await page.getByRole('alert').filter({ hasText: 'New job for you' }).click();

  await expect(getVisibleText(page, 'Order #1')).toBeVisible();
});

test('the bell counts a join request until it is opened', async ({
  workshop,
  openApp,
  registerUser,
}) => {
  const applicant = await registerUser('Rami Haddad');
  await applicant.post('/memberships', { code: workshop.code });
  const page = await openApp(workshop.owner);

  await getButton(page, 'Notifications, 1').click();
  await getButton(page, /Rami Haddad asks to join/).click();
  await expect(getVisibleText(page, applicant.email)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test("a removed member leaves the workshop's screens at once", async ({ workshop, openApp }) => {
  const member = await workshop.addMember('reception');
  const page = await openApp(member);
  await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
  await openScreen(page, 'Customers');

  await workshop.owner.patch(`/memberships/${member.membershipId}`, { status: 'removed' });

  await expect(getButton(page, /Join with/)).toBeVisible();
});

test('a removed member is told why the workshop is gone', async ({ workshop, openApp }) => {
  const member = await workshop.addMember('technician');
  const page = await openApp(member);
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();

  await workshop.owner.patch(`/memberships/${member.membershipId}`, { status: 'removed' });

  await expect(page.getByRole('alert')).toContainText('no longer a member of Al Noor Auto Care');
});

test('a member who loses one of two roles keeps getting live data', async ({
  workshop,
  openApp,
}) => {
  const member = await workshop.addMember(['reception', 'accountant']);
  const page = await openApp(member);
  await expect(getButton(page, /^Switch role/)).toBeVisible();

  await workshop.owner.patch(`/memberships/${member.membershipId}`, { roles: ['reception'] });
  await expect(getButton(page, /^Switch role/)).toBeHidden();
  await createSentEstimate(workshop.owner);

  await expect(getButton(page, 'For approval, 1')).toBeVisible();
});
