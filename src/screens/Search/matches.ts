import type { SearchResults } from '../../services/api/generated';

export const SEARCH_GROUPS = ['work_orders', 'vehicles', 'customers', 'invoices', 'parts'] as const;

export type SearchGroup = (typeof SEARCH_GROUPS)[number];

/** The server returns at most this many records per group. */
export const MAX_GROUP_SIZE = 8;

/** The list that holds all of a group's matches. Vehicles are listed under their customers. */
export const LIST_SCREENS = {
  work_orders: 'WorkOrders',
  vehicles: 'Customers',
  customers: 'Customers',
  invoices: 'Invoices',
  parts: 'Parts',
} as const satisfies Record<SearchGroup, string>;

export type SearchMatch = {
  [Group in SearchGroup]: { group: Group; record: SearchResults[Group][number] };
}[SearchGroup];

export function listMatches(results: SearchResults, group: SearchGroup): SearchMatch[] {
  return results[group].map(record => ({ group, record }) as SearchMatch);
}

export function getMatchId(match: SearchMatch): string {
  return match.group === 'vehicles' ? match.record.vehicle.id : match.record.id;
}
