import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { NO_BREAK_SPACE } from './whitespace';

/** Groups the digits of an E.164 number. A phone that is stored as typed stays as it is. */
export function formatPhone(phone: string | null | undefined): string | undefined {
  if (!phone) return undefined;
  const phoneNumber = parsePhoneNumberFromString(phone, { extract: false });
  return phoneNumber?.isValid()
    ? phoneNumber.formatInternational().replaceAll(' ', NO_BREAK_SPACE)
    : phone;
}
