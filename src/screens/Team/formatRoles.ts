import { i18n } from '../../i18n';
import type { Role } from '../../services/api/generated';
import { joinDetails } from '../../utils';

export function formatRoles(roles: Role[]): string {
  return joinDetails(...roles.map(role => i18n.t(`common.roles.${role}`)));
}
