import { useGetHomeQuery, type Home, type Role } from '../../services/api/generated';

export interface HomeQuery<HomeRole extends Role> {
  currentData?: Extract<Home, { role: HomeRole }>;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Loads the home of `role`, with the response narrowed to that role's fields. */
export function useHomeQuery<HomeRole extends Role>(role: HomeRole): HomeQuery<HomeRole> {
  return useGetHomeQuery({ role }) as HomeQuery<HomeRole>;
}
