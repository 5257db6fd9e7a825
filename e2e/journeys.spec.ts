import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../src/i18n';
import {
  createUniqueEmail,
  english,
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  startCountingTaps,
  test,
  TEST_PASSWORD,
  waitForOutput,
} from './support';
import { signUp } from './support/accounts';
import { SAUDI_TAX_PROFILE } from './support/api';
import { createVehicle, finishCheckIn, registerVehicle } from './support/checkIn';
import { drawSignature, getEstimateTotal } from './support/estimates';
import {
  getButtonByPrefix,
  handOverVehicle,
  issueInvoice,
  payBalance,
  startAndCompleteTask,
  submitNewWorkshop,
} from './support/journeys';

const arabic = i18n.getFixedT('ar');

test('a car goes from sign-up to handover, each step taken by its own role', async ({
  openApp,
}) => {
  test.setTimeout(480_000);

  async function signUpOnNewDevice(name: string, path?: string) {
    const page = await openApp(null, { path });
    await signUp(page, name, createUniqueEmail(), TEST_PASSWORD);
    return page;
  }

  const owner = await signUpOnNewDevice('Khalid Al Otaibi');
  const code = await test.step('the owner creates a Saudi workshop', async () => {
    await submitNewWorkshop(owner, english, 'SA');
    const shownCode = await owner.getByTestId('workshop-code').innerText();
    await getButton(owner, 'Open my workshop').click();
    await getButtonByPrefix(owner, 'Invite your team').click();
    return shownCode;
  });

  const addMember = (name: string, role: string) =>
    test.step(`${name} joins, and the owner assigns ${role}`, async () => {
      const page = await signUpOnNewDevice(name);
      await getButtonByPrefix(page, 'Join with code').click();
      await getField(page, 'Code').fill(code);
      await getButton(page, 'Join').click();
      await getButtonByPrefix(owner, `${name}, Asked to join`).click();
      await owner.getByRole('switch', { name: role }).click();
      await getButton(owner, 'Approve').click();
      return page;
    });
  const storekeeper = await addMember('Salem Nasser', 'Storekeeper');
  const reception = await addMember('Noura Saad', 'Reception');
  const technician = await addMember('Yusuf Rahman', 'Technician');
  const accountant = await addMember('Huda Karim', 'Accountant');

  await test.step('the storekeeper adds a part', async () => {
    await openTab(storekeeper, 'Stock');
    await getButton(storekeeper, 'Add part').click();
    await getField(storekeeper, 'Part name').fill('Brake pad set');
    await getField(storekeeper, 'SKU').fill('BP-1');
    await getField(storekeeper, 'In stock now').fill('6');
    await getField(storekeeper, 'Cost').fill('200');
    await getField(storekeeper, 'Selling price').fill('320');
    await getButton(storekeeper, 'Save').click();
    await openTab(storekeeper, 'Home');
  });

  await test.step('reception checks the car in', async () => {
    await getButton(reception, 'Check in a car').click();
    await registerVehicle(reception, english);
    await finishCheckIn(reception, 1);
  });

  await test.step('the technician inspects it', async () => {
    await getButton(technician, 'Inspect').click();
    const ratings = technician.getByRole('radiogroup', { name: 'Front pads' });
    await ratings.getByRole('radio', { name: 'Urgent' }).click();
    await getButton(technician, 'More actions').click();
    await getButton(technician, 'Mark everything else OK').click();
    await getButton(technician, 'Finish inspection').click();
  });

  const approvalPath = await test.step('reception sends the estimate', async () => {
    await getButton(reception, english('workOrders.steps.writeEstimate')).click();
    await getButton(reception, 'Add Front pads').click();
    await getField(reception, 'Unit price').fill('180');
    await getButton(reception, 'Add part').click();
    await getButton(reception, 'Part from stock').click();
    await getButtonByPrefix(reception, 'Brake pad set').click();
    await expect(getEstimateTotal(reception)).toContainText('575.00');
    await getButton(reception, 'Send to customer').click();
    await getButtonByPrefix(reception, 'Share link').click();
    return (await waitForOutput(reception, 'shareText')).text!.match(/\/approvals\/[\w-]+/)![0];
  });

  const customer = await signUpOnNewDevice('Maha Saleh', approvalPath);
  await test.step('the customer approves and signs', async () => {
    await getButton(customer, 'Approve all').click();
    await getButton(customer, 'Sign and confirm').click();
    await drawSignature(customer);
    await getButton(customer, 'Confirm').click();
    await getButton(customer, 'Follow your car').click();
  });

  await test.step('the storekeeper issues the part', async () => {
    await getButton(storekeeper, 'Issue').click();
    await openTab(storekeeper, 'Stock');
    await expect(getButton(storekeeper, 'Brake pad set, BP-1, 5 in stock')).toBeVisible();
  });

  await test.step('the technician does the job', () => startAndCompleteTask(technician, english));

  await test.step('the accountant adds the tax details, invoices and takes payment', async () => {
    const { tax_number: taxNumber, address } = SAUDI_TAX_PROFILE;
    await getButtonByPrefix(accountant, '1 car ready to invoice').click();
    await getButtonByPrefix(accountant, 'Kia Sportage').click();
    await issueInvoice(accountant, english);
    await getField(accountant, 'VAT number').fill(taxNumber);
    for (const key of Object.keys(address) as (keyof typeof address)[]) {
      await getField(accountant, english(`settings.address.${key}`)).fill(address[key]);
    }
    await getButton(accountant, 'Save and continue').click();
    await payBalance(accountant, english);
  });

  await test.step('reception hands the car over', () => handOverVehicle(reception, english));

  await getButton(owner, 'Back').click();
  await expect(getButton(owner, 'Delivered, 1')).toBeVisible();
  await expect(getButton(owner, 'Collected today, SAR 575.00')).toBeVisible();
  await expect(getVisibleText(customer, english('portal.stages.delivered'))).toBeVisible();
});

test('a packaged oil change goes from check-in to paid in at most 20 taps', async ({
  workshop,
  openApp,
}) => {
  await createVehicle(workshop.owner);
  const page = await openApp(workshop.owner);
  const getTapCount = await startCountingTaps(page);

  await openTab(page, 'Cars');
  await getButton(page, 'Check in a car').click();
  await page.getByRole('searchbox').filter({ visible: true }).click();
  await page.keyboard.type('4821');
  await getButtonByPrefix(page, 'Toyota Camry 2021, 4821 RSD').click();
  await expect(getField(page, 'Odometer')).toBeFocused();
  await page.keyboard.type('91000');
  await getButton(page, 'Oil change').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save check-in').click();
  await getButton(page, 'Quick job').click();
  await getButtonByPrefix(page, 'Oil change').click();
  await getButton(page, 'Approve and start').click();
  await startAndCompleteTask(page, english);
  await issueInvoice(page, english);
  await payBalance(page, english);

  await expect(page.getByTestId('invoice-card')).toContainText('Paid');
  expect(await getTapCount()).toBeLessThanOrEqual(20);
});

/** Goes from Welcome to the order of the workshop's first car. */
async function openGarageAndCheckIn(page: Page, t: TFunction, country: 'GB' | 'KW') {
  await submitNewWorkshop(page, t, country);
  await getButton(page, t('onboarding.created.open')).click();
  await getButtonByPrefix(page, t('home.gettingStarted.checkIn')).click();
  await registerVehicle(page, t);
  await finishCheckIn(page, 0, t);
}

/** Goes from a checked-in order to the paid invoice of one labour line at `unitPrice`. */
async function repairAndCharge(page: Page, t: TFunction, unitPrice: string) {
  await getButton(page, t('workOrders.steps.inspect')).click();
  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('inspection.markAllOk')).click();
  await getButton(page, t('inspection.finish')).click();
  await getButton(page, t('workOrders.steps.writeEstimate')).click();
  await getButton(page, t('estimates.lines.add.labour')).click();
  await getField(page, t('estimates.lines.description')).fill('AC recharge');
  await getField(page, t('estimates.lines.unitPrice')).fill(unitPrice);
  await getButton(page, t('estimates.editor.send')).click();
  await getButtonByPrefix(page, t('estimates.record.title')).click();
  await getButton(page, t('estimates.approval.approveAll')).click();
  await getButton(page, t('estimates.record.save')).click();
  await startAndCompleteTask(page, t);
  await issueInvoice(page, t);
  await payBalance(page, t);
}

/** Goes from a paid invoice through handover to the home, and compares it and the report. */
async function expectFiguresAfterHandover(
  page: Page,
  t: TFunction,
  invoice: { subtotal: string; tax?: string; total: string },
) {
  const expectFigure = (label: string, amount: string) =>
    expect(getButton(page, new RegExp(`^${label}, \\D*${amount}\\D*$`))).toBeVisible();
  await getButton(page, t('common.actions.back')).click();
  await handOverVehicle(page, t);
  await getButton(page, t('common.actions.back')).click();
  await expectFigure(t('home.collectedToday'), invoice.total);
  await expectFigure(t('home.invoicedToday'), invoice.total);
  await expectFigure(t('home.owner.deliveredToday'), '1');

  await openTab(page, t('shell.tabs.money'));
  await getButtonByPrefix(page, t('reports.title')).click();
  await expectFigure(t('reports.metrics.revenue'), invoice.subtotal);
  if (invoice.tax) await expectFigure(t('reports.metrics.tax_collected'), invoice.tax);
  await expectFigure(t('reports.metrics.collections'), invoice.total);
}

test.describe('a one-person garage', () => {
  test.slow();

  test('works in pounds, miles and 20% VAT in the UK', async ({ registerUser, openApp }) => {
    const page = await openApp(await registerUser());

    await openGarageAndCheckIn(page, english, 'GB');
    await expect(getVisibleText(page, /84,200\smi/)).toBeVisible();
    await repairAndCharge(page, english, '64.99');

    await expect(page.getByTestId('invoice-card')).toContainText(/GBP.*VAT .?20%.?13\.00.*77\.99/);
    const invoice = { subtotal: '64.99', tax: '13.00', total: '77.99' };
    await expectFiguresAfterHandover(page, english, invoice);
  });

  test('works in Arabic, three decimals and no tax in Kuwait', async ({
    registerUser,
    openApp,
  }) => {
    const page = await openApp(await registerUser(), { language: 'ar' });

    await openGarageAndCheckIn(page, arabic, 'KW');
    await repairAndCharge(page, arabic, '١٢٫٧٥٥');

    await expect(page.getByTestId('invoice-card')).toContainText(/د\.ك.*12\.755/);
    await expect(page.getByTestId('invoice-card')).not.toContainText('%');
    const invoice = { subtotal: '12.755', total: '12.755' };
    await expectFiguresAfterHandover(page, arabic, invoice);
  });
});
