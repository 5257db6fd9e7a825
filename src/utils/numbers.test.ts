import { i18n } from '../i18n';
import { formatAmount, formatMoney, formatNumber } from './numbers';

const SAR = { currency: 'SAR', minorUnits: 2 };

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['1234.5', 2, '1,234.50'],
  ['13.679', 3, '13.679'],
  ['1005', 0, '1,005'],
  ['1.545', 2, '1.55'],
  ['-230', 2, '-230.00'],
  ['-0.001', 2, '0.00'],
  ['999999999999.99', 2, '999,999,999,999.99'],
])('formats amount %s with %i minor units as %s', (amount, minorUnits, expected) => {
  expect(formatAmount(amount, minorUnits)).toBe(expected);
});

it('drops the trailing zeros of a quantity', () => {
  expect(formatNumber('1200.500')).toBe('1,200.5');
});

it('puts the currency code first in English', () => {
  expect(formatMoney('230', SAR)).toBe('SAR\u00A0230.00');
});

it('puts the currency symbol after Latin digits in Arabic', async () => {
  await i18n.changeLanguage('ar');
  expect(formatMoney('1234.5', SAR)).toBe('1,234.50\u00A0ر.س');
});

it('isolates a negative amount in Arabic', async () => {
  await i18n.changeLanguage('ar');
  expect(formatMoney('-5', SAR)).toBe('\u2066-5.00\u2069\u00A0ر.س');
});
