import { selectRoles } from '../../redux/sessionSlice';
import type { AppThunk } from '../../redux/store';
import { extendedApi } from './extendedApi';
import { api } from './generated';

/** The paged query that check-in searches while offline. */
export const RECENT_CUSTOMERS = {
  endpointName: api.endpoints.listCustomers.name,
  args: { limit: 200 },
};

/** Caches what a check-in needs, so that the first one of the day can happen offline. */
export function prefetchOfflineData(): AppThunk {
  return (dispatch, getState) => {
    if (!selectRoles(getState()).includes('reception')) return;
    const options = { subscribe: false, forceRefetch: true };
    void dispatch(extendedApi.endpoints.pages.initiate(RECENT_CUSTOMERS, options));
  };
}
