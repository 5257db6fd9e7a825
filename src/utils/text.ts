import { isolateText } from '../i18n';
import { toLatinDigits } from './numberInput';

/** Joins the non-empty parts with a middle dot, each in its own character order. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap(part => (part ? [isolateText(part)] : [])).join(' · ');
}

/** `Toyota Camry 2021`. An imported vehicle may have nothing but its plate or VIN. */
export function formatVehicleTitle(vehicle: {
  make?: string | null;
  model?: string | null;
  year?: number | null;
  plate?: string | null;
  vin?: string | null;
}): string {
  const title = [vehicle.make, vehicle.model, vehicle.year].filter(Boolean).join(' ');
  return title || (vehicle.plate ?? vehicle.vin ?? '');
}

export function hasArabicLetters(text: string): boolean {
  return /[\u0621-\u064A]/.test(text);
}

/** Folds case, digits, diacritics, punctuation and Arabic letter variants for local filtering. */
export function normalizeSearchText(text: string): string {
  return toLatinDigits(text.normalize('NFKD').toLowerCase())
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g, '')
    .replace(/\u0671/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Splits `4821 RSD` into its digits and letters. Any other layout stays one segment. */
export function splitPlate(plate: string): string[] {
  const text = toLatinDigits(plate).trim().toUpperCase();
  const digitsFirst = /^(\d+)[\s-]*([^\d\s-]\D*)$/.exec(text);
  if (digitsFirst) return digitsFirst.slice(1);
  const lettersFirst = /^(\D*[^\d\s-])[\s-]*(\d+)$/.exec(text);
  if (!lettersFirst) return [text];
  // Arabic letters that are typed first stand on the right of the plate.
  return /^[\u0621-\u064A]/.test(text) ? lettersFirst.slice(1).reverse() : lettersFirst.slice(1);
}
