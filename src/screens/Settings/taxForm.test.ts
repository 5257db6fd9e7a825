import { buildTaxSchema, toTaxValues } from './taxForm';

function parseForm(country: string, fields = {}) {
  const required = { currency: 'SAR', tax_name: 'VAT', tax_rate: '15', time_zone: 'Asia/Riyadh' };
  return buildTaxSchema(country).safeParse({ ...toTaxValues(), ...required, country, ...fields });
}

it('lets the Saudi tax details stay blank', () => {
  expect(parseForm('SA').data).toMatchObject({ tax_number: null, address: { city: null } });
});

it('accepts a Saudi VAT number in Arabic digits', () => {
  expect(parseForm('SA', { tax_number: '٣١٠١٢٢٣٩٣٥٠٠٠٠٣' }).success).toBe(true);
});

it('names the digit count of a Saudi postal code', () => {
  const address = { ...toTaxValues().address, postal_code: '1284' };

  expect(parseForm('SA', { address }).error?.issues).toMatchObject([
    { path: ['address', 'postal_code'], message: 'Enter 5 digits.' },
  ]);
});

it('applies no Saudi format in another country', () => {
  expect(parseForm('GB', { tax_number: 'GB 123 4567 89' }).success).toBe(true);
});
