import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../../dev/testing';

const DAY = { from: '2027-01-10', to: '2027-01-10' };

const buildBalance = (count, amount) => ({ count, amount, earliest_due_date: '2027-01-05' });

const money = {
  collected_today: '70.00',
  invoiced_today: '230.00',
  unpaid_invoices: buildBalance(2, '360.00'),
  overdue_invoices: buildBalance(1, '200.00'),
  overdue_bills: buildBalance(1, '100.00'),
};
const views = {
  delivered_today: 6,
  late: 2,
  awaiting_estimate: 3,
  stalled_estimate: 1,
  unassigned_tasks: 1,
  ready_to_invoice: 1,
  delivered_without_invoice: 1,
};
const orders = {
  stages: { checked_in: 3, inspecting: 2, awaiting_approval: 4, in_progress: 5, ready: 2 },
  views,
};

const HOMES = {
  owner: { money, orders, shortage_count: 1, join_request_count: 1 },
  reception: { orders, appointment_count: 7, appointments: [], ready_orders: [] },
  storekeeper: {
    requested: { items: [], total_count: 2 },
    low_stock: { items: [], total_count: 5 },
    on_order: { items: [], total_count: 3 },
  },
  accountant: {
    money,
    collected_by_method: [{ method: 'card', amount: '20.00' }],
    recent_collections: {
      period: { from: '2027-01-04', to: '2027-01-10' },
      amount: '100.00',
      days: [{ date: '2027-01-10', amount: '70.00' }],
    },
    order_views: views,
    ready_to_invoice_amount: '460.00',
    unpaid_bills: buildBalance(4, '350.00'),
    payroll: { month: '2027-01', total_count: 6, unpaid_count: 6, unpaid_amount: '27400.00' },
  },
};

it.each([
  ['owner', 'Collected today', 'Payments', DAY],
  ['owner', 'Invoiced today', 'Invoices', DAY],
  ['owner', 'Unpaid', 'Invoices', { filter: 'unpaid' }],
  ['owner', 'For approval, 4', 'WorkOrders', { stage: 'awaiting_approval' }],
  ['owner', 'Delivered, 6', 'WorkOrders', { view: 'delivered_today' }],
  ['owner', '2 cars past promised time', 'WorkOrders', { view: 'late' }],
  ['owner', '1 estimate declined', 'WorkOrders', { view: 'stalled_estimate' }],
  ['owner', '1 car needs a technician', 'WorkOrders', { view: 'unassigned_tasks' }],
  ['owner', '1 car delivered without', 'WorkOrders', { view: 'delivered_without_invoice' }],
  ['owner', '1 overdue invoice', 'Invoices', { filter: 'overdue' }],
  ['owner', '1 overdue supplier bill', 'SupplierBills', { filter: 'overdue' }],
  ['owner', '1 part request', 'PartRequests', { filter: 'short' }],
  ['owner', '1 request to join', 'Team', { status: 'pending' }],
  ['reception', 'Booked today, 7', 'Appointments', { date: '2027-01-10' }],
  ['reception', 'For approval, 4', 'WorkOrders', { stage: 'awaiting_approval' }],
  ['reception', 'Ready, 2', 'WorkOrders', { stage: 'ready' }],
  ['reception', '3 cars need an estimate', 'WorkOrders', { view: 'awaiting_estimate' }],
  ['storekeeper', 'Requested, 2', 'PartRequests', { filter: 'requested' }],
  ['storekeeper', 'Low stock, 5', 'Parts', { filter: 'low_stock' }],
  ['storekeeper', 'On order, 3', 'SupplierOrders', { status: 'ordered' }],
  ['accountant', 'Card, 20.00', 'Payments', { ...DAY, method: 'card' }],
  ['accountant', 'Last 7 days', 'Payments', { from: '2027-01-04', to: '2027-01-10' }],
  ['accountant', 'Sunday, 10 January', 'Payments', DAY],
  ['accountant', '1 car ready to invoice', 'WorkOrders', { view: 'ready_to_invoice' }],
  ['accountant', '2 unpaid invoices', 'Invoices', { filter: 'unpaid' }],
  ['accountant', '4 supplier bills due', 'SupplierBills', { filter: 'unpaid' }],
  ['accountant', 'January 2027 payroll', 'Payroll', { month: '2027-01', filter: 'unpaid' }],
])('opens the filtered list from the %s figure "%s"', async (role, label, name, params) => {
  const { getCurrentRoute } = await renderApp({
    roles: [role],
    routes: { 'GET /home': { role, today: '2027-01-10', ...HOMES[role] } },
  });

  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
  await advanceTime();

  expect(getCurrentRoute()).toMatchObject({ name, params });
});
