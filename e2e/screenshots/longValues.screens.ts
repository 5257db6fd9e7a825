import type { TestWorkshop } from '../support/api';
import { checkInVehicle, createVehicle } from '../support/checkIn';
import { buildLabourLine, sendEstimate } from '../support/estimates';
import { capture, getButton, openScreen, openTab, test } from './support';

const LINES = [
  buildLabourLine(
    'Remove, rebuild and refit the automatic transmission and transfer case',
    '1234567.89',
    {
      description_ar: 'فك وتوضيب وتركيب القير الأوتوماتيكي وعلبة الدبل مع البرمجة',
    },
  ),
  buildLabourLine('Wheel alignment', '100', { description_ar: 'وزن الأذرعة' }),
];

/** Creates a late, urgent order with long names, and sends it an estimate of seven digits. */
async function createLongOrder({ owner, addMember }: TestWorkshop) {
  const technician = await addMember('technician', 'Mohammed Shahidul Islam Chowdhury');
  const vehicle = await createVehicle(
    owner,
    { make: 'Mercedes-Benz', model: 'GLS 600 Maybach 4MATIC', colour: 'Obsidian black metallic' },
    {
      name: 'Abdulrahman bin Abdulaziz Al Suwailem Contracting Company',
      email: 'fleet.maintenance.department@alsuwailem-contracting.example.com',
    },
  );
  const order = await checkInVehicle(owner, {
    vehicle_id: vehicle.id,
    odometer: 1234567,
    priority: 2,
    promised_at: '2020-01-01T09:00:00Z',
    complaint: 'Jerks between second and third when cold, and whines on the motorway above 120',
  });
  return { technician, vehicle, ...(await sendEstimate(owner, order.id, LINES)) };
}

test('long values of an estimate', async ({ openApp, workshop, t }) => {
  const { workOrderId, token } = await createLongOrder(workshop);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'EstimateEditor', { workOrderId });
  await capture(page, 'long-estimate-editor');

  await openScreen(page, 'Approval', { token });
  await getButton(page, t('estimates.approval.approveAll')).click();
  await capture(page, 'long-approval');
});

test('long values of an order', async ({ openApp, workshop, t }) => {
  const { workOrderId, vehicle, technician, respond } = await createLongOrder(workshop);
  await respond();
  const page = await openApp(workshop.owner);
  await openScreen(page, 'WorkOrders');
  await capture(page, 'long-cars');

  await openScreen(page, 'WorkOrderDetail', { workOrderId });
  await capture(page, 'long-work-order');
  await openTab(page, t('workOrders.tabs.money'));
  await page.getByTestId('estimate-total').scrollIntoViewIfNeeded();
  await capture(page, 'long-work-order-money');

  await openScreen(page, 'CustomerDetail', { customerId: vehicle.customer_id });
  await capture(page, 'long-customer');

  const technicianPage = await openApp(technician);
  await getButton(technicianPage, t('tasks.start')).first().click();
  await capture(technicianPage, 'long-home-technician');
});
