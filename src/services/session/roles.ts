import type { Role } from '../api/generated';

/** In the order of precedence for the first home that a member sees. */
const ROLES: readonly Role[] = ['owner', 'reception', 'technician', 'storekeeper', 'accountant'];

/** Returns the roles in which a member with `assignedRoles` can act. The owner acts in all. */
export function expandRoles(assignedRoles: readonly Role[]): Role[] {
  return ROLES.filter(role => assignedRoles.includes('owner') || assignedRoles.includes(role));
}
