import { formatPhone } from './phones';

it('groups the digits of an E.164 number without line breaks', () => {
  expect(formatPhone('+966501234567')).toBe('+966\u00A050\u00A0123\u00A04567');
});

it.each(['ext. 12', '+966501234567 (brother)'])('keeps the typed phone %s', phone => {
  expect(formatPhone(phone)).toBe(phone);
});
