import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useIsOnline, usePagedQuery, type PagedQuery } from '../../hooks';
import { api, type CustomerPage } from '../../services/api/generated';
import { RECENT_CUSTOMERS } from '../../services/api/prefetch';
import { filterCustomers } from './customerSearch';

/** Lists recent customers, or searches for `q`: on the server, and offline among the recent ones. */
export function useCustomerSearch(q?: string): PagedQuery<CustomerPage> {
  const isOnline = useIsOnline();
  const recent = usePagedQuery(api.endpoints.listCustomers, RECENT_CUSTOMERS.args);
  const remote = usePagedQuery(api.endpoints.listCustomers, q && isOnline ? { q } : skipToken);
  const localMatches = useMemo(
    () => (q && recent.items ? filterCustomers(recent.items, q) : undefined),
    [q, recent.items],
  );

  if (!q) return recent;
  if (!isOnline) return { ...recent, items: localMatches };
  const hasLocalMatches = Boolean(localMatches?.length);
  return !remote.items && hasLocalMatches ? { ...remote, items: localMatches } : remote;
}
