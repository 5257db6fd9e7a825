import Big from 'big.js';

import { getLanguage, i18n, isolateText } from '../i18n';
import { NO_BREAK_SPACE } from './whitespace';

export interface CurrencyFormat {
  /** The ISO 4217 code. */
  currency: string;
  minorUnits: number;
}

const ARABIC_CURRENCY_SYMBOLS: Record<string, string> = {
  SAR: 'ر.س',
  AED: 'د.إ',
  BHD: 'د.ب',
  OMR: 'ر.ع',
  KWD: 'د.ك',
  QAR: 'ر.ق',
  JOD: 'د.أ',
  EGP: 'ج.م',
  IQD: 'د.ع',
  MAD: 'د.م',
  TND: 'د.ت',
  DZD: 'د.ج',
};

function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats a count or quantity with group separators and no trailing zeros: `84,200`, `1.5`. */
export function formatNumber(value: Big.BigSource): string {
  return groupDigits(new Big(value).toFixed());
}

/** Formats an amount without its currency, rounded half-up to `minorUnits`: `1,234.50`. */
export function formatAmount(amount: Big.BigSource, minorUnits: number): string {
  return groupDigits(new Big(amount).round(minorUnits, Big.roundHalfUp).toFixed(minorUnits));
}

export function getCurrencySymbol(currency: string, language = getLanguage()): string {
  return language === 'ar' ? (ARABIC_CURRENCY_SYMBOLS[currency] ?? currency) : currency;
}

/** Returns `SAR 1,234.50` in English and `1,234.50 ر.س` in Arabic. */
export function formatMoney(
  amount: Big.BigSource,
  { currency, minorUnits }: CurrencyFormat,
): string {
  const digits = formatAmount(amount, minorUnits);
  const symbol = getCurrencySymbol(currency);
  return getLanguage() === 'ar'
    ? `${isolateText(digits)}${NO_BREAK_SPACE}${symbol}`
    : `${symbol}${NO_BREAK_SPACE}${digits}`;
}

export function formatPercent(rate: Big.BigSource): string {
  return isolateText(`${formatNumber(rate)}%`);
}

export function formatOdometer(distance: number, unit: 'km' | 'mi'): string {
  return `${formatNumber(distance)}${NO_BREAK_SPACE}${i18n.t(`common.units.${unit}`)}`;
}
