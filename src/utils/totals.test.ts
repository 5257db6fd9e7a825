import cases from '../../server/tests/totals_cases.json';
import { calculateLineTotal, calculateTotals } from './totals';

it.each(cases)('$name', ({ lines, tax_rate, minor_units, discount, expected }) => {
  expect({
    line_totals: lines.map(line => calculateLineTotal(line, minor_units).toFixed(minor_units)),
    ...calculateTotals(lines, tax_rate, minor_units, discount),
  }).toEqual(expected);
});
