import { applyQueuedProgress } from './taskState';

const TASK = { id: 'task-1', status: 'todo', worked_seconds: 0 };

function buildWrite(status, fields = {}) {
  const summary = { kind: 'task', workOrderId: 'order-1', taskId: TASK.id, status };
  return { summary, createdAt: 0, requests: [{}], refusal: null, ...fields };
}

it('shows the status of the latest queued write as pending', () => {
  const task = applyQueuedProgress(TASK, [buildWrite('started'), buildWrite('done')]);
  expect(task).toMatchObject({ status: 'done', isPending: true });
});

it('ignores a write that the server refused', () => {
  const task = applyQueuedProgress(TASK, [buildWrite('done', { refusal: { code: 'not_found' } })]);
  expect(task).toMatchObject({ status: 'todo', isPending: false });
});

it('keeps a finished inspection done when a later rating is queued', () => {
  const rating = buildWrite(null, { summary: { kind: 'inspection', workOrderId: 'order-1' } });
  const inspection = { id: 'order-1', status: 'done', worked_seconds: 0 };
  expect(applyQueuedProgress(inspection, [rating]).status).toBe('done');
});
