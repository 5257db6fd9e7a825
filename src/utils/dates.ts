import moment, { type Moment } from 'moment-timezone';

import { getLanguage, i18n } from '../i18n';
import { CALENDAR_NAMES } from './calendarNames';

/** An RFC 3339 timestamp, a `Date`, epoch milliseconds, or a local `YYYY-MM-DD` or `YYYY-MM`. */
export type DateInput = string | number | Date;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

function getCalendarName(
  kind: keyof (typeof CALENDAR_NAMES)['en'],
  index: number,
  language = getLanguage(),
): string {
  return CALENDAR_NAMES[language][kind][index] ?? '';
}

function toZonedMoment(value: DateInput, timeZone: string): Moment {
  return moment.tz(value, timeZone);
}

/** Returns the calendar date of `value` in `timeZone` as `YYYY-MM-DD`. */
export function toLocalDate(value: DateInput, timeZone: string): string {
  return toZonedMoment(value, timeZone).format(ISO_DATE_FORMAT);
}

export function getToday(timeZone: string): string {
  return toLocalDate(Date.now(), timeZone);
}

/** Returns the RFC 3339 timestamp of local `date` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
export function toTimestamp(date: string, time: string, timeZone: string): string {
  return toZonedMoment(`${date}T${time}`, timeZone).toISOString();
}

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` date. */
export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

/** Returns the calendar days from today to `value` in `timeZone`; negative in the past. */
export function getDaysFromToday(value: DateInput, timeZone: string): number {
  return moment.utc(toLocalDate(value, timeZone)).diff(moment.utc(getToday(timeZone)), 'days');
}

/** Returns the seconds from `value` to now; negative if `value` is in the future. */
export function getElapsedSeconds(value: DateInput): number {
  return moment().diff(value, 'seconds');
}

/** `17:00` */
export function formatTime(value: DateInput, timeZone: string): string {
  return toZonedMoment(value, timeZone).format('HH:mm');
}

/** `10 Jan 2027` */
export function formatDate(value: DateInput, timeZone: string, language = getLanguage()): string {
  const date = toZonedMoment(value, timeZone);
  return `${date.date()} ${getCalendarName('shortMonths', date.month(), language)} ${date.year()}`;
}

/** `24 Jan` in the current year, otherwise `3 Oct 2026`. */
export function formatShortDate(value: DateInput, timeZone: string): string {
  const date = toZonedMoment(value, timeZone);
  return date.year() === toZonedMoment(Date.now(), timeZone).year()
    ? `${date.date()} ${getCalendarName('shortMonths', date.month())}`
    : formatDate(value, timeZone);
}

/** `Sunday, 10 January` */
export function formatLongDate(value: DateInput, timeZone: string): string {
  const date = toZonedMoment(value, timeZone);
  return i18n.t('common.time.weekdayAndDate', {
    weekday: getCalendarName('weekdays', date.day()),
    date: `${date.date()} ${getCalendarName('months', date.month())}`,
  });
}

/** `January 2027` */
export function formatMonth(value: DateInput, timeZone: string): string {
  const date = toZonedMoment(value, timeZone);
  return `${getCalendarName('months', date.month())} ${date.year()}`;
}

/** `Jan` */
export function formatShortMonth(value: DateInput, timeZone: string): string {
  return getCalendarName('shortMonths', toZonedMoment(value, timeZone).month());
}

/** `Sun` */
export function formatWeekday(value: DateInput, timeZone: string): string {
  return getCalendarName('shortWeekdays', toZonedMoment(value, timeZone).day());
}

function getAdjacentDay(
  value: DateInput,
  timeZone: string,
): 'yesterday' | 'today' | 'tomorrow' | undefined {
  return (['yesterday', 'today', 'tomorrow'] as const)[getDaysFromToday(value, timeZone) + 1];
}

/** `Today`, `Yesterday`, `Tomorrow` or `24 Jan`. */
export function formatDay(value: DateInput, timeZone: string): string {
  const day = getAdjacentDay(value, timeZone);
  return day ? i18n.t(`common.time.${day}`) : formatShortDate(value, timeZone);
}

/** `today, 17:00` or `24 Jan, 17:00`, for use inside a sentence. */
export function formatDateTime(value: DateInput, timeZone: string): string {
  const day = getAdjacentDay(value, timeZone);
  const time = formatTime(value, timeZone);
  return day
    ? i18n.t(`common.time.${day}At`, { time })
    : i18n.t('common.time.dateAt', { date: formatShortDate(value, timeZone), time });
}
