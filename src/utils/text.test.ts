import { formatVehicleTitle, joinDetails, normalizeSearchText, splitPlate } from './text';

it.each([
  ['احمد', 'أحمد'],
  ['فاطمه', 'فاطمة'],
  ['عبدالله', 'عبد الله'],
  ['turkiye', 'Türkiye'],
])('normalizes %s and %s alike', (query, text) => {
  expect(normalizeSearchText(query)).toBe(normalizeSearchText(text));
});

it('keeps different Arabic names apart', () => {
  expect(normalizeSearchText('حسين')).not.toContain(normalizeSearchText('حسن'));
});

it.each([
  ['4821 rsd', ['4821', 'RSD']],
  ['TNJ-7356', ['TNJ', '7356']],
  ['ح ن ط ٧٣٥٦', ['7356', 'ح ن ط']],
  ['AB12 CDE', ['AB12 CDE']],
  ['12345', ['12345']],
])('splits plate %s', (plate, expected) => {
  expect(splitPlate(plate)).toEqual(expected);
});

it('isolates an Arabic detail in an English line and skips empty ones', () => {
  expect(joinDetails('سعد', null, '#1040')).toBe('\u2068سعد\u2069 · #1040');
});

it('omits a missing year from the vehicle title', () => {
  expect(formatVehicleTitle({ make: 'Lexus', model: 'ES', year: null })).toBe('Lexus ES');
});
