import type { Appearance } from '../../components';

/** Indexed by an order's `priority`. */
export const PRIORITY_LEVELS = ['normal', 'high', 'urgent'] as const;
type PriorityLevel = (typeof PRIORITY_LEVELS)[number];

export const PRIORITY_APPEARANCES: Record<PriorityLevel, Partial<Appearance>> = {
  normal: { tone: 'blue' },
  high: { icon: 'flag-outline', tone: 'amber' },
  urgent: { icon: 'flame-outline', tone: 'red' },
};

export function getPriorityLevel(priority: number): PriorityLevel {
  return PRIORITY_LEVELS[priority] ?? 'urgent';
}
