import { PERIOD_PRESETS } from './periods';

it.each([
  ['last30Days', '2027-02-14', '2027-03-15'],
  ['thisMonth', '2027-03-01', '2027-03-15'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)('resolves %s to %s through %s on 15 March 2027', (preset, from, to) => {
  expect(PERIOD_PRESETS[preset]('2027-03-15')).toEqual({ from, to });
});
