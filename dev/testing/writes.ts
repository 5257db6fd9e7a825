import { buildUploadStep } from '../../src/services/queue';
import type { Write } from '../../src/services/queue';
import { buildStoredPhoto } from './fakeDeviceServices';

const ORDER = { workOrderId: 'order-1', vehicleName: 'Nissan Patrol 2022' };

const buildPost = (url: string, body = {}) => ({ url, method: 'POST', body });

export function buildCheckInWrite(customerName = 'Omar Nasser'): Write {
  return {
    summary: { ...ORDER, kind: 'check_in', plate: '77 BTN', customerName, draft: {} },
    steps: [
      { request: buildPost('/customers', { name: customerName }) },
      {
        request: buildPost('/work-orders'),
        replayRequest: buildPost('/work-orders', { allow_duplicate: true }),
      },
    ],
  };
}

export function buildPhotoWrite(mediaId: string): Write {
  const file = buildStoredPhoto();
  return {
    summary: { ...ORDER, kind: 'photo', file },
    steps: [buildUploadStep(mediaId, file), { request: buildPost('/photos', { mediaId }) }],
  };
}

export function buildTaskWrite(action: 'start' | 'complete', workOrderId = 'order-2'): Write {
  const status = action === 'start' ? 'started' : 'done';
  return {
    summary: { ...ORDER, workOrderId, kind: 'task', taskId: 'task-1', status },
    steps: [{ request: buildPost(`/tasks/task-1/${action}`) }],
  };
}

/** Routes that accept every write of this file. */
export const WRITE_ROUTES = {
  'POST /customers': {},
  'POST /work-orders': {},
  'POST /media': {},
  'POST /photos': {},
  'POST /tasks/task-1/start': {},
  'POST /tasks/task-1/complete': {},
};
