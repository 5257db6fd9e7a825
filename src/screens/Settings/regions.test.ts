import { listCountryOptions } from './regions';

const presets = [
  { country: 'KW', currency: 'KWD', tax_name: 'Tax', tax_rate: '0', time_zone: 'Asia/Kuwait' },
  { country: 'GB', currency: 'GBP', tax_name: 'VAT', tax_rate: '20', time_zone: 'Europe/London' },
];

it("lists the country of the device's time zone first", () => {
  const options = listCountryOptions(presets, 'Europe/London');
  expect(options.map(option => option.value)).toEqual(['GB', 'KW', 'other']);
});

it('describes a rate of zero as no tax', () => {
  expect(listCountryOptions(presets, 'UTC')[0].description).toBe('KWD · No tax');
});
