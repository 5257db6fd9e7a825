import { findNextSteps } from './nextSteps';

const APPROVED = { estimate_state: 'approved', approved_total: '230.00' };
const UNPAID = { ...APPROVED, invoice_id: 'invoice-1', payment_state: 'unpaid' };
const PAID = { ...UNPAID, payment_state: 'paid' };

const buildTask = (status, technicianId = 'me') => ({ status, technician_id: technicianId });

function findSteps(role, stage, office = {}, fields = {}) {
  const order = {
    stage,
    technician_id: 'me',
    tasks: [],
    part_requests: [],
    inspectionStatus: 'todo',
    office: role === 'technician' ? undefined : { payment_state: 'not_invoiced', ...office },
    ...fields,
  };
  const hasRole = (...roles) => role === 'owner' || roles.includes(role);
  return findNextSteps(order, { membershipId: 'me', hasRole });
}

it.each([
  ['inspect', 'checked_in', {}, {}],
  ['continueInspection', 'inspecting', {}, { inspectionStatus: 'started' }],
  ['writeEstimate', 'inspecting', {}, { inspectionStatus: 'done' }],
  ['continueEstimate', 'checked_in', { has_draft_estimate: true }, {}],
  ['recordAnswer', 'awaiting_approval', { estimate_state: 'awaiting' }, {}],
  ['newEstimate', 'awaiting_approval', { estimate_state: 'expired' }, {}],
  ['startTask', 'in_progress', APPROVED, { tasks: [buildTask('todo')] }],
  ['completeTask', 'in_progress', APPROVED, { tasks: [buildTask('todo'), buildTask('started')] }],
  ['addTask', 'in_progress', APPROVED, { tasks: [buildTask('cancelled')] }],
  [
    'newEstimate',
    'in_progress',
    { estimate_state: 'approved' },
    { tasks: [buildTask('cancelled')] },
  ],
  ['recordAnswer', 'ready', { ...APPROVED, estimate_state: 'awaiting' }, {}],
  ['invoice', 'ready', APPROVED, {}],
  ['takePayment', 'ready', UNPAID, {}],
  ['handOver', 'ready', PAID, {}],
  ['handOver', 'ready', { ...UNPAID, payment_state: 'on_terms' }, {}],
  ['invoice', 'delivered', APPROVED, {}],
  ['takePayment', 'delivered', UNPAID, {}],
])('offers the owner %s in stage %s', (expected, stage, office, fields) => {
  expect(findSteps('owner', stage, office, fields)?.primary).toBe(expected);
});

it('offers a quick job beside the inspection', () => {
  expect(findSteps('reception', 'checked_in')?.secondary).toBe('quickJob');
});

it("prefers the owner's own task to a colleague's started one", () => {
  const tasks = [buildTask('started', 'colleague'), buildTask('todo')];
  expect(findSteps('owner', 'in_progress', APPROVED, { tasks })?.task).toBe(tasks[1]);
});

it.each([
  ['assign', null],
  ['inspect', 'colleague'],
])('offers reception %s for a new order whose technician is %s', (expected, technicianId) => {
  const steps = findSteps('reception', 'checked_in', {}, { technician_id: technicianId });
  expect(steps?.primary).toBe(expected);
});

it.each([
  ['issueParts', 'me', false],
  ['startTask', 'me', true],
  ['startTask', 'colleague', false],
])(
  'offers the owner %s when the technician is %s and is_short is %s',
  (expected, technicianId, isShort) => {
    const fields = {
      technician_id: technicianId,
      tasks: [buildTask('todo', technicianId)],
      part_requests: [{ status: 'requested', is_short: isShort }],
    };
    expect(findSteps('owner', 'in_progress', APPROVED, fields)?.primary).toBe(expected);
  },
);

it('asks the owner to assign the tasks of an order without a technician', () => {
  const fields = { technician_id: null, tasks: [buildTask('todo', null)] };
  expect(findSteps('owner', 'in_progress', APPROVED, fields)?.primary).toBe('assign');
});

it('asks reception to assign an unassigned task', () => {
  const tasks = [buildTask('todo', null)];
  expect(findSteps('reception', 'in_progress', APPROVED, { tasks })?.primary).toBe('assign');
});

it('asks reception to tell the customer while the invoice is unpaid', () => {
  expect(findSteps('reception', 'ready', UNPAID)?.primary).toBe('tellCustomer');
});

it.each([
  ['technician', 'ready', {}],
  ['accountant', 'checked_in', {}],
  ['accountant', 'ready', PAID],
  ['owner', 'delivered', PAID],
  ['owner', 'cancelled', APPROVED],
])('offers the %s nothing in stage %s', (role, stage, office) => {
  expect(findSteps(role, stage, office)).toBeUndefined();
});
