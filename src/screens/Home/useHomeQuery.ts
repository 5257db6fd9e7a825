import type { QueryState } from '../../components/data';
import { useGetHomeQuery, type Home, type Role } from '../../services/api/generated';

type HomeQuery<HomeRole extends Role> = QueryState<Extract<Home, { role: HomeRole }>>;

/** Loads the home of `role`, with the response narrowed to that role's fields. */
export function useHomeQuery<HomeRole extends Role>(role: HomeRole): HomeQuery<HomeRole> {
  return useGetHomeQuery({ role }) as HomeQuery<HomeRole>;
}
