/** Input limits. The server enforces the same values. */
export const limits = {
  nameLength: 120,
  noteLength: 2000,
  emailLength: 254,
  phoneLength: 32,
  amountIntegerDigits: 12,
  quantityIntegerDigits: 6,
  quantityDecimals: 3,
  minYear: 1900,
  maxYear: 2200,
  estimateLineCount: 200,
};
