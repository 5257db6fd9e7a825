import moment, { type Moment } from 'moment-timezone';
import type { Formatters } from '../../hooks';
import { i18n } from '../../i18n';
import type { Period } from '../../services/api/generated';
import { addDays } from '../../utils';

type CalendarUnit = 'month' | 'quarter' | 'year';

const formatIsoDate = (date: Moment): string => date.format('YYYY-MM-DD');

function getPeriodToDate(today: string, unit: CalendarUnit): Period {
  return { from: formatIsoDate(moment.utc(today).startOf(unit)), to: today };
}

function getLastWholePeriod(today: string, unit: CalendarUnit): Period {
  return getPeriodToDate(addDays(getPeriodToDate(today, unit).from, -1), unit);
}

/** Each preset maps today's date, as `YYYY-MM-DD`, to its period. */
export const PERIOD_PRESETS = {
  last30Days: today => ({ from: addDays(today, -29), to: today }),
  today: today => ({ from: today, to: today }),
  last7Days: today => ({ from: addDays(today, -6), to: today }),
  thisMonth: today => getPeriodToDate(today, 'month'),
  lastMonth: today => getLastWholePeriod(today, 'month'),
  lastQuarter: today => getLastWholePeriod(today, 'quarter'),
  thisYear: today => getPeriodToDate(today, 'year'),
  lastYear: today => getLastWholePeriod(today, 'year'),
} satisfies Record<string, (today: string) => Period>;

export type PeriodPreset = keyof typeof PERIOD_PRESETS;

/** `4 Jan – 10 Jan`, or one date for a single day. */
export function formatPeriod({ from, to }: Period, { formatShortDate }: Formatters): string {
  return from === to
    ? formatShortDate(from)
    : i18n.t('reports.range', { from: formatShortDate(from), to: formatShortDate(to) });
}
