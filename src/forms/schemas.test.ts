import { translateFieldError } from './fieldErrors';
import {
  amountSchema,
  choiceSchema,
  emailSchema,
  integerSchema,
  optional,
  phoneSchema,
  quantitySchema,
  textSchema,
  yearSchema,
} from './schemas';

it.each([
  ['  Faisal ', textSchema(), 'Faisal'],
  ['٢٣٠٫٥', amountSchema(2), '230.50'],
  ['0', amountSchema(2), '0.00'],
  ['84,200', integerSchema({ max: 9999999 }), 84200],
  ['٠٥٠١٢٣٤٥٦٧', phoneSchema(), '0501234567'],
  [' ', optional(emailSchema()), null],
])('converts "%s" to the API value', (input, schema, expected) => {
  expect(schema.parse(input)).toBe(expected);
});

it.each([
  ['This is required.', textSchema(), ' '],
  ['This is required.', emailSchema(), ''],
  ['This is required.', choiceSchema(['cash']), ''],
  ['Use 120 characters at most.', textSchema(), 'x'.repeat(121)],
  ["Remove the characters that can't be saved.", textSchema(), 'a\0b'],
  ['Enter an email like name@example.com.', optional(emailSchema()), 'a@b.sa\nBcc: c@d.sa'],
  ['Use 2 decimal places at most.', amountSchema(2), '1.005'],
  ['Enter a whole number.', amountSchema(0), '1.5'],
  ['Enter 0 or more.', amountSchema(2), '-1'],
  ['Enter 999,999,999,999.99 or less.', amountSchema(2), '1000000000000'],
  ['Enter 547.50 or less.', amountSchema(2, { max: '547.5' }), '600'],
  ['Enter more than 0.', quantitySchema(), '0'],
  ['Do you mean 1250 or 1.250? Type it without the comma.', quantitySchema(), '1,250'],
  ['Enter a value from 1900 to 2200.', yearSchema(), '1899'],
])('reports "%s"', (expected, schema, input) => {
  expect(schema.safeParse(input).error.issues[0].message).toBe(expected);
});

it('gives an unknown server code a generic message', () => {
  expect(translateFieldError({ code: 'added_later' })).toBe("That value can't be used here.");
});
