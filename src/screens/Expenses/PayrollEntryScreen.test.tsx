import { fillField, pressButton, renderScreen } from '../../../dev/testing';

const entry = {
  id: 'entry-1',
  display_name: 'Noura Saleh',
  roles: ['accountant'],
  month: '2027-01',
  base: '4000.00',
  additions: '0.00',
  deductions: '100.00',
  net: '3900.00',
};

it('sends only the changed adjustment', async () => {
  const routes = { 'GET /payroll/entry-1': entry, 'PATCH /payroll/entry-1': entry };
  const { server } = await renderScreen('PayrollEntry', { payrollEntryId: entry.id }, { routes });
  await pressButton('Adjust pay');

  await fillField('Additions', '250');
  await pressButton('Save');

  expect(server.getRequests('PATCH /payroll/entry-1')[0].body).toEqual({ additions: '250.00' });
});
