import type { Language } from './types';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ARABIC_LETTER = /[\u0621-\u064A\u0671-\u06D3]/;
const PLAIN_NUMBER = /^[\d.,:]*$/;

/**
 * Keeps `text` in its own character order inside a paragraph of `language`: a phone number in
 * Arabic, or an Arabic name in English. Returns `text` unchanged when its order is not at risk.
 */
export function isolateForLanguage(text: string, language: Language): string {
  const hasArabicLetter = ARABIC_LETTER.test(text);
  if (language === 'en') {
    return hasArabicLetter ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
  }
  return hasArabicLetter || PLAIN_NUMBER.test(text)
    ? text
    : `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
