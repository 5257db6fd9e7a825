import { QueryStatus } from '@reduxjs/toolkit/query';
import { isRefusal } from '../services/api/errors';
import { RECENT_CUSTOMERS } from '../services/api/prefetch';

/**
 * Android's AsyncStorage reads at most about 2 MB per key. An Arabic character takes two bytes,
 * and redux-persist escapes the JSON once more.
 */
export const MAX_CACHE_LENGTH = 750_000;
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 2;
const MAX_PAGE_COUNT = 2;

interface CacheEntry {
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
}

type CacheEntries = Record<string, CacheEntry | undefined>;

function isSearchResult({ originalArgs }: CacheEntry): boolean {
  const queryArgs = (originalArgs ?? {}) as { q?: string; args?: { q?: string } };
  return Boolean(queryArgs.q ?? queryArgs.args?.q);
}

/** A refused refetch leaves the old data in the entry, though the user may no longer see it. */
function shouldPersist(entry: CacheEntry): boolean {
  return Boolean(entry.data) && !isRefusal(entry.error) && !isSearchResult(entry);
}

/** Recent entries come first, after the customers that an offline check-in searches. */
function getPriority(entry: CacheEntry): number {
  const isRecentCustomers = JSON.stringify(entry.originalArgs) === JSON.stringify(RECENT_CUSTOMERS);
  return isRecentCustomers ? Number.MAX_SAFE_INTEGER : (entry.fulfilledTimeStamp ?? 0);
}

/** Rehydration drops an entry that is pending or failed, so every entry is stored as fulfilled. */
function toStoredEntry(entry: CacheEntry): CacheEntry {
  const fulfilledEntry = { ...entry, status: QueryStatus.fulfilled, error: undefined };
  if (entry.endpointName !== 'pages') return fulfilledEntry;
  const { pages, pageParams } = entry.data as { pages: unknown[]; pageParams: unknown[] };
  return {
    ...fulfilledEntry,
    data: {
      pages: pages.slice(0, MAX_PAGE_COUNT),
      pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
    },
  };
}

const storedLengths = new WeakMap<CacheEntry, number>();

function measureEntry(entry: CacheEntry): number {
  const length = storedLengths.get(entry) ?? JSON.stringify(toStoredEntry(entry)).length;
  storedLengths.set(entry, length);
  return length;
}

/** Returns the entries of the highest priority that fit in `MAX_CACHE_LENGTH` characters. */
export function selectEntriesToPersist(entries: CacheEntries): CacheEntries {
  const candidates = Object.entries(entries)
    .flatMap(([key, entry]) => (entry && shouldPersist(entry) ? [{ key, entry }] : []))
    .sort((a, b) => getPriority(b.entry) - getPriority(a.entry));
  const selected: CacheEntries = {};
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { key, entry } of candidates) {
    const length = key.length + measureEntry(entry);
    if (length <= Math.min(MAX_ENTRY_LENGTH, remainingLength)) {
      selected[key] = toStoredEntry(entry);
      remainingLength -= length;
    }
  }
  return selected;
}
