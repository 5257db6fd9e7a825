import type { CustomerListItem, Vehicle } from '../../services/api/generated';
import { normalizeSearchText, toLatinDigits } from '../../utils';
import { EMPTY_CONTACT, type ContactValues } from './schemas';

const MIN_PHONE_DIGIT_COUNT = 7;

function matchesQuery(record: { search_text: string }, query: string): boolean {
  const normalizedQuery = normalizeSearchText(query);
  const spellings = record.search_text.split(' ').map(normalizeSearchText);
  return normalizedQuery !== '' && spellings.some(text => text.includes(normalizedQuery));
}

/** Finds the rows that the server's search would find among `customers`. */
export function filterCustomers(customers: CustomerListItem[], query: string): CustomerListItem[] {
  return customers.filter(customer =>
    [customer, ...customer.vehicles].some(record => matchesQuery(record, query)),
  );
}

/** Returns the vehicles that match `query`, or all of them if it matched their owner instead. */
export function narrowVehicles(vehicles: Vehicle[], query: string | undefined): Vehicle[] {
  const matches = vehicles.filter(vehicle => matchesQuery(vehicle, query ?? ''));
  return matches.length > 0 ? matches : vehicles;
}

export function hasPlate(vehicle: Vehicle, plate: string): boolean {
  return vehicle.search_text
    .split(' ')
    .map(normalizeSearchText)
    .includes(normalizeSearchText(plate));
}

export function isPhoneLike(text: string): boolean {
  const characters = toLatinDigits(text).replace(/[\s()+-]/g, '');
  return /^\d+$/.test(characters) && characters.length >= MIN_PHONE_DIGIT_COUNT;
}

/** Puts a search text that found nobody into the field that it most likely belongs to. */
export function parseSearchText(searchText: string): { contact: ContactValues; plate: string } {
  const text = searchText.trim();
  if (isPhoneLike(text)) return { contact: { ...EMPTY_CONTACT, phone: text }, plate: '' };
  if (text.includes('@')) return { contact: { ...EMPTY_CONTACT, email: text }, plate: '' };
  if (/\d/.test(toLatinDigits(text))) return { contact: EMPTY_CONTACT, plate: text.toUpperCase() };
  return { contact: { ...EMPTY_CONTACT, name: text }, plate: '' };
}
