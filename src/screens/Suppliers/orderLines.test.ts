import { sumTypedLines } from './orderLines';

it('rounds each line before adding it', () => {
  const line = { qty: '1.5', cost: '33.33' };
  expect(sumTypedLines([line, line], 2).toFixed(2)).toBe('100.00');
});

it('counts an unfinished line as zero', () => {
  const lines = [
    { qty: '2', cost: '10' },
    { qty: '', cost: '5' },
    { qty: '1', cost: 'x' },
  ];
  expect(sumTypedLines(lines, 2).toFixed(2)).toBe('20.00');
});
