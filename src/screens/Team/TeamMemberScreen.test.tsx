import { fillField, pressButton, renderScreen } from '../../../dev/testing';

const member = {
  id: 'member-1',
  display_name: 'Yusuf Rahman',
  status: 'active',
  roles: ['technician'],
};

it('does not send unchanged roles with a new base pay', async () => {
  const routes = { 'GET /memberships/member-1': member, 'PATCH /memberships/member-1': member };
  const { server } = await renderScreen('TeamMember', { membershipId: member.id }, { routes });

  await fillField('Monthly base pay', '4500');
  await pressButton('Save');

  expect(server.getRequests('PATCH /memberships/member-1')[0].body).toEqual({
    monthly_base: '4500.00',
  });
});
