import type { StoredFile } from '../../device';
import type { ApiRequest } from '../api/ApiClient';
import type { ApiError } from '../api/errors';

interface InspectionItemChange {
  id: string;
  /** Set for a finding outside the checklist. */
  name?: string;
  rating: 'ok' | 'attention' | 'urgent' | null;
  note?: string | null;
}

/** What a write changes. Screens show it as pending until the server has it. */
export type WriteSummary = { workOrderId: string; vehicleName: string } & (
  | { kind: 'check_in'; plate: string | null; customerName: string; draft: unknown }
  | { kind: 'photo'; file: StoredFile; inspectionItemId?: string }
  | { kind: 'inspection'; items: InspectionItemChange[]; isFinished?: boolean }
  | { kind: 'task'; taskId: string; status: 'started' | 'done' }
);

export type WriteKind = WriteSummary['kind'];

export interface WriteStep {
  request: ApiRequest;
  /** Replaces `request` when the step is sent from the queue. */
  replayRequest?: ApiRequest;
}

export interface Write {
  summary: WriteSummary;
  /** Sent in order. Each must be safe to repeat: a POST, or a request that sets absolute values. */
  steps: WriteStep[];
}

export interface QueuedWrite<Kind extends WriteKind = WriteKind> {
  id: string;
  userId: string;
  workshopId: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  summary: WriteSummary & { kind: Kind };
  /** The requests that the server has not confirmed yet. */
  requests: ApiRequest[];
  /** Set when the server refused the next request. The write then waits for the user. */
  refusal: ApiError | null;
}
