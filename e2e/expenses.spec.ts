import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openScreen,
  openTab,
  test,
  waitForOutput,
  type TestWorkshop,
} from './support';
import { createPart, createSupplier, placeSupplierOrder } from './support/store';

const MONTH = '2027-01';

async function createOverdueBill({ owner }: TestWorkshop) {
  const supplier = await createSupplier(owner);
  const bill = {
    supplier_id: supplier.id,
    reference: 'GA-77',
    amount: '450',
    due_date: '2020-01-31',
  };
  return owner.post('/supplier-bills', bill);
}

async function addSalariedAccountant(workshop: TestWorkshop) {
  const member = await workshop.addMember('accountant', 'Noura Saleh');
  await workshop.owner.patch(`/memberships/${member.membershipId}`, { monthly_base: '4000' });
  return member;
}

async function generateEntry(workshop: TestWorkshop) {
  const accountant = await addSalariedAccountant(workshop);
  const payroll = await accountant.post('/payroll/generate', { month: MONTH });
  return { accountant, payrollEntryId: payroll.items[0].id };
}

test("records a bill for a supplier's order, with the order's total", async ({
  workshop,
  openApp,
}) => {
  await placeSupplierOrder(workshop.owner, await createPart(workshop.owner));
  const page = await openApp(await workshop.addMember('accountant'));
  await openTab(page, 'Bills');

  await getButton(page, 'Add bill').click();
  await getButton(page, 'Supplier order').click();
  await getButton(page, /^PO-0001/).click();
  await getField(page, 'Bill number').fill('GA-77');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Gulf Auto Parts, GA-77 · PO-0001, 200.00')).toBeVisible();
});

test('marks an overdue bill paid and undoes it', async ({ workshop, openApp }) => {
  await createOverdueBill(workshop);
  const page = await openApp(await workshop.addMember('accountant'));
  await openTab(page, 'Bills');

  await getButton(page, 'Mark paid').click();
  await expect(getVisibleText(page, 'No bills to pay')).toBeVisible();
  await openTab(page, 'Paid');
  await getButton(page, 'Mark unpaid').click();
  await openTab(page, 'Overdue');

  await expect(getVisibleText(page, /days overdue$/)).toBeVisible();
});

test('a bill that is edited again starts from its saved amount', async ({ workshop, openApp }) => {
  await createOverdueBill(workshop);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierBills');
  await getButton(page, /450\.00$/).click();
  await getField(page, 'Amount').fill('475');
  await getButton(page, 'Save').click();

  await getButton(page, /^Gulf Auto Parts.*475\.00$/).click();

  await expect(getField(page, 'Amount')).toHaveValue('475.00');
});

test('deletes an unpaid bill', async ({ workshop, openApp }) => {
  await createOverdueBill(workshop);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'SupplierBills');
  await getButton(page, /^Gulf Auto Parts/).click();
  await expect(getField(page, 'Bill number')).toBeVisible();

  await getButton(page, 'Delete bill').click();
  await getButton(page.getByRole('dialog'), 'Delete bill').click();

  await expect(getVisibleText(page, 'No bills to pay')).toBeVisible();
});

test('generates payroll and adjusts a salary of 4000 by 250 and 133.33 to 4116.67', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(await addSalariedAccountant(workshop));
  await openScreen(page, 'Payroll');

  await getButton(page, 'Generate payroll').click();
  await getButton(page, 'Noura Saleh, 4,000.00, Unpaid').click();
  await getButton(page, 'Adjust pay').click();
  await getField(page, 'Additions').fill('250');
  await getField(page, 'Deductions').fill('133.33');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Noura Saleh, 4,116.67, Unpaid')).toBeVisible();
});

test('a paid salary is locked and its payslip can be shared', async ({ workshop, openApp }) => {
  const { accountant, payrollEntryId } = await generateEntry(workshop);
  const page = await openApp(accountant);
  await openScreen(page, 'PayrollEntry', { payrollEntryId });

  await getButton(page, 'Mark paid').click();
  await getButton(page, 'Yes, mark paid').click();
  await getButton(page, 'Share payslip').click();

  await expect(getButton(page, 'Adjust pay')).toBeHidden();
  const { fileName, content } = await waitForOutput(page, 'shareFile');
  expect(fileName).toBe(`Payslip-${MONTH}.pdf`);
  expect(content).toContain('Noura Saleh');
});

test('the owner reopens a paid salary', async ({ workshop, openApp }) => {
  const { accountant, payrollEntryId } = await generateEntry(workshop);
  await accountant.post(`/payroll/${payrollEntryId}/pay`);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'PayrollEntry', { payrollEntryId });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Reopen salary').click();
  await expect(getVisibleText(page, 'Reopen the salary of Noura Saleh?')).toBeVisible();
  await getButton(page, 'Reopen salary').click();

  await expect(getButton(page, 'Adjust pay')).toBeVisible();
});

test('marks a whole earlier month paid', async ({ workshop, openApp }) => {
  const { accountant } = await generateEntry(workshop);
  const page = await openApp(accountant);
  await openScreen(page, 'Payroll', { month: '2027-02' });

  await getButton(page, 'Previous month').click();
  await getButton(page, 'Mark all paid').click();
  await getButton(page, 'Yes, mark paid').click();

  await expect(getVisibleText(page, '1 of 1 paid')).toBeVisible();
});

test('offers to mark a month paid while a member is left out of it', async ({
  workshop,
  openApp,
}) => {
  const { accountant } = await generateEntry(workshop);
  await workshop.owner.patch(`/memberships/${workshop.owner.membershipId}`, {
    monthly_base: '9000',
  });
  const page = await openApp(accountant);
  await openScreen(page, 'Payroll', { month: MONTH });

  await expect(getButton(page, 'Add 1 member to payroll')).toBeVisible();
  await expect(getButton(page, 'Mark all paid')).toBeVisible();
});

test('the payroll of a workshop without staff leads to Team', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner);
  await openScreen(page, 'Payroll');

  await getButton(page, 'Open Team').click();

  await expect(getButton(page, 'Share code')).toBeVisible();
});
