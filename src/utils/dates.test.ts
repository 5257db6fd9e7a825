import { i18n } from '../i18n';
import {
  addDays,
  formatDate,
  formatDateTime,
  formatLongDate,
  formatMonth,
  formatShortDate,
  getDaysFromToday,
  toLocalDate,
  toTimestamp,
} from './dates';
import { formatDuration, formatRelativeTime } from './durations';

const RIYADH = 'Asia/Riyadh';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T20:59:59Z') }));
afterEach(() => {
  jest.useRealTimers();
  return i18n.changeLanguage('en');
});

it('assigns a timestamp to the date of the given zone', () => {
  expect(toLocalDate('2027-01-31T21:30:00Z', RIYADH)).toBe('2027-02-01');
});

it('starts the next day at local midnight', () => {
  expect(getDaysFromToday('2027-01-31', RIYADH)).toBe(0);
  jest.advanceTimersByTime(1000);
  expect(getDaysFromToday('2027-01-31', RIYADH)).toBe(-1);
});

it.each([
  ['2027-03-01', '09:00', RIYADH, '2027-03-01T06:00:00.000Z'],
  ['2027-03-28', '09:00', 'Europe/London', '2027-03-28T08:00:00.000Z'],
  ['2027-10-31', '09:00', 'Europe/London', '2027-10-31T09:00:00.000Z'],
  ['2027-04-30', '00:00', 'Africa/Cairo', '2027-04-29T22:00:00.000Z'],
])('converts %s %s in %s to %s', (date, time, timeZone, expected) => {
  expect(toTimestamp(date, time, timeZone)).toBe(expected);
});

it('keeps a date without a time on its day west of UTC', () => {
  expect(formatDate('2027-01-10', 'America/New_York')).toBe('10 Jan 2027');
});

it('adds days across the end of a month', () => {
  expect(addDays('2027-03-28', 4)).toBe('2027-04-01');
});

it('shows the year only outside the current one', () => {
  expect(formatShortDate('2027-01-24', RIYADH)).toBe('24 Jan');
  expect(formatShortDate('2026-10-03', RIYADH)).toBe('3 Oct 2026');
});

it('names an adjacent day', () => {
  expect(formatDateTime('2027-01-31T21:30:00Z', RIYADH)).toBe('tomorrow, 00:30');
});

it('formats a payroll month', () => {
  expect(formatMonth('2027-02', RIYADH)).toBe('February 2027');
});

it('uses Saudi month names and Latin digits in Arabic', async () => {
  await i18n.changeLanguage('ar');
  expect(formatLongDate('2027-01-10', RIYADH)).toBe('الأحد، 10 يناير');
});

it.each([
  ['en', 4800, '1 h 20 min'],
  ['en', 172800, '2 days'],
  ['ar', 4800, 'ساعة و20 دقيقة'],
  ['ar', 7500, 'ساعتين و5 دقائق'],
])('formats a duration in %s of %i seconds as %s', async (language, seconds, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  ['2027-01-31T20:59:30Z', 'just now'],
  ['2027-01-31T20:17:00Z', '42 min ago'],
  ['2027-01-31T23:30:00Z', 'in 2 h'],
])('describes %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp)).toBe(expected);
});
