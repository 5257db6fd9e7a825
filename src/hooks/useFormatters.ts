import type Big from 'big.js';
import moment from 'moment-timezone';
import { useMemo } from 'react';
import type { Workshop } from '../services/api/generated';
import * as utils from '../utils';
import { useMembership } from './session';

export type FormatSettings = Pick<Workshop, 'currency' | 'minor_units' | 'time_zone'> &
  Partial<Pick<Workshop, 'odometer_unit'>>;

type DateFormatter = (value: utils.DateInput) => string;

/** The functions of `src/utils` of the same names, bound to one workshop. */
export interface Formatters {
  timeZone: string;
  formatMoney(amount: Big.BigSource): string;
  formatAmount(amount: Big.BigSource): string;
  formatOdometer(distance: number): string;
  formatTime: DateFormatter;
  formatDate: DateFormatter;
  formatShortDate: DateFormatter;
  formatLongDate: DateFormatter;
  formatMonth: DateFormatter;
  formatShortMonth: DateFormatter;
  formatWeekday: DateFormatter;
  formatDay: DateFormatter;
  formatDateTime: DateFormatter;
  toLocalDate: DateFormatter;
  getToday(): string;
}

/** Without `settings`, amounts have no currency and dates use the device's zone. */
export function createFormatters(settings?: FormatSettings | null): Formatters {
  const timeZone = settings?.time_zone ?? moment.tz.guess();
  const minorUnits = settings?.minor_units ?? 2;
  const formatAmount = (amount: Big.BigSource): string => utils.formatAmount(amount, minorUnits);
  return {
    timeZone,
    formatAmount,
    formatMoney: settings
      ? amount => utils.formatMoney(amount, { currency: settings.currency, minorUnits })
      : formatAmount,
    formatOdometer: distance => utils.formatOdometer(distance, settings?.odometer_unit ?? 'km'),
    formatTime: value => utils.formatTime(value, timeZone),
    formatDate: value => utils.formatDate(value, timeZone),
    formatShortDate: value => utils.formatShortDate(value, timeZone),
    formatLongDate: value => utils.formatLongDate(value, timeZone),
    formatMonth: value => utils.formatMonth(value, timeZone),
    formatShortMonth: value => utils.formatShortMonth(value, timeZone),
    formatWeekday: value => utils.formatWeekday(value, timeZone),
    formatDay: value => utils.formatDay(value, timeZone),
    formatDateTime: value => utils.formatDateTime(value, timeZone),
    toLocalDate: value => utils.toLocalDate(value, timeZone),
    getToday: () => utils.getToday(timeZone),
  };
}

/** Returns formatters for the current workshop, or for `workshop` on a customer's screens. */
export function useFormatters(workshop?: FormatSettings | null): Formatters {
  const currentWorkshop = useMembership()?.workshop;
  const settings = workshop ?? currentWorkshop;
  return useMemo(() => createFormatters(settings), [settings]);
}
