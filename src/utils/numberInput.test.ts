import { parseDecimalInput } from './numberInput';

describe('parseDecimalInput', () => {
  it.each([
    ['84,200', 0, '84200'],
    ['٨٤٢٠٠', 0, '84200'],
    ['۸۴۲۰۰', 0, '84200'],
    ['٨٤٬٢٠٠', 0, '84200'],
    ['84 200', 0, '84200'],
    ['٢٣٠٫٥٠', 2, '230.5'],
    ['230,50', 2, '230.5'],
    ['1,250', 2, '1250'],
    ['1,234.50', 2, '1234.5'],
    ['1.234,50', 2, '1234.5'],
    ['0,250', 3, '0.25'],
    ['1,250.000', 3, '1250'],
    ['1,250,000', 3, '1250000'],
    ['.5', 2, '0.5'],
    ['5.', 2, '5'],
    ['-3', 0, '-3'],
  ])('parses %s with %i decimals as %s', (input, maxDecimals, value) => {
    expect(parseDecimalInput(input, maxDecimals)).toEqual({ status: 'valid', value });
  });

  it('reports both readings of 1,250 in a three-decimal field', () => {
    expect(parseDecimalInput('1,250', 3)).toEqual({
      status: 'ambiguous',
      grouped: '1250',
      decimal: '1.250',
    });
  });

  it('refuses extra decimals instead of rounding', () => {
    expect(parseDecimalInput('1.005', 2).status).toBe('tooManyDecimals');
  });

  it.each(['NaN', '1e3', '1,2,3', '1.2.3', '12,50.1', '-', '.'])('rejects %s', input => {
    expect(parseDecimalInput(input, 2).status).toBe('invalid');
  });
});
