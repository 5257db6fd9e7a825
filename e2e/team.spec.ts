import { expect, getButton, getField, getVisibleText, openScreen, test } from './support';

test('gives a cashier both suggested roles and base pay', async ({ workshop, openApp }) => {
  const { membershipId } = await workshop.addMember('reception');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'TeamMember', { membershipId: membershipId! });

  await getButton(page, 'Give both roles').click();
  await getField(page, 'Monthly base pay').fill('4,500');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  expect(await workshop.owner.get(`/memberships/${membershipId}`)).toMatchObject({
    roles: ['reception', 'accountant'],
    monthly_base: '4500.00',
  });
});

test('a declined request leaves the list', async ({ workshop, registerUser, openApp }) => {
  await (await registerUser('Omar Nasser')).post('/memberships', { code: workshop.code });
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Team', { status: 'pending' });

  await getButton(page, /^Omar Nasser/).click();
  await getButton(page, 'Decline request').click();
  await getButton(page, 'Decline').click();

  await expect(getVisibleText(page, 'No requests waiting')).toBeVisible();
});

test("removing a member closes the workshop's screens on their phone", async ({
  workshop,
  openApp,
}) => {
  const member = await workshop.addMember('reception');
  const memberPage = await openApp(member);
  await openScreen(memberPage, 'Customers');
  const page = await openApp(workshop.owner);
  await openScreen(page, 'TeamMember', { membershipId: member.membershipId! });

  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(memberPage, 'Welcome to Miftah')).toBeVisible();
});

test('refuses to remove the last owner', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'TeamMember', { membershipId: workshop.owner.membershipId! });

  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(page, /needs an owner/)).toBeVisible();
});

test('replaces the workshop code', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Team');

  await getButton(page, 'Get a new code').click();
  await getButton(page, 'Replace code').click();

  await expect(getVisibleText(page, 'The new code is ready')).toBeVisible();
  const { code } = await workshop.owner.get('/workshop');
  expect(code).not.toBe(workshop.code);
  await expect(page.getByTestId('workshop-code')).toHaveText(
    `${code.slice(0, 4)} ${code.slice(4)}`,
  );
});
