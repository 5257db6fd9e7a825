import type { Tone } from '../../constants';
import type { IconName } from '../primitives/Icon';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const STAGE_APPEARANCES = {
  checked_in: { icon: 'log-in-outline', tone: 'blue' },
  inspecting: { icon: 'search-outline', tone: 'violet' },
  awaiting_approval: { icon: 'hourglass-outline', tone: 'amber' },
  in_progress: { icon: 'construct-outline', tone: 'teal' },
  ready: { icon: 'checkmark-circle-outline', tone: 'green' },
  delivered: { icon: 'key-outline', tone: 'gray' },
  cancelled: { icon: 'close-circle-outline', tone: 'gray' },
} satisfies Record<string, Appearance>;

/** The stages that an order passes through, in order. */
export const STAGE_SEQUENCE = [
  'checked_in',
  'inspecting',
  'awaiting_approval',
  'in_progress',
  'ready',
  'delivered',
] as const;

export const RATING_APPEARANCES = {
  ok: { icon: 'checkmark-circle', tone: 'green' },
  attention: { icon: 'warning', tone: 'amber' },
  urgent: { icon: 'alert-circle', tone: 'red' },
} satisfies Record<string, Appearance>;

export const INVOICE_STATUS_APPEARANCES = {
  unpaid: { icon: 'time-outline', tone: 'blue' },
  partial: { icon: 'pie-chart-outline', tone: 'amber' },
  paid: { icon: 'checkmark', tone: 'green' },
  void: { icon: 'ban-outline', tone: 'gray' },
  overdue: { icon: 'alert-circle-outline', tone: 'red' },
} satisfies Record<string, Appearance>;

export const PAYMENT_METHOD_APPEARANCES = {
  cash: { icon: 'cash-outline', tone: 'green' },
  card: { icon: 'card-outline', tone: 'blue' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'violet' },
} satisfies Record<string, Appearance>;

export const ROLE_APPEARANCES = {
  owner: { icon: 'business-outline', tone: 'accent' },
  reception: { icon: 'people-outline', tone: 'blue' },
  technician: { icon: 'construct-outline', tone: 'teal' },
  storekeeper: { icon: 'cube-outline', tone: 'violet' },
  accountant: { icon: 'calculator-outline', tone: 'green' },
  customer: { icon: 'car-outline', tone: 'amber' },
} satisfies Record<string, Appearance>;

export const DAMAGE_TYPE_TONES = {
  scratch: 'amber',
  dent: 'red',
  crack: 'violet',
  missing: 'blue',
} satisfies Record<string, Tone>;
