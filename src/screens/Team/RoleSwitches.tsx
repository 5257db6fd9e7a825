import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, Notice, ROLE_APPEARANCES, RowGroup, SwitchRow } from '../../components';
import type { Role } from '../../services/api/generated';

const ROLES: Role[] = ['technician', 'reception', 'storekeeper', 'accountant', 'owner'];

interface RoleSwitchesProps {
  roles: Role[];
  error?: string;
  onChange(roles: Role[]): void;
}

export function RoleSwitches({ roles, error, onChange }: RoleSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const hasOneCashierRole =
    !roles.includes('owner') && roles.includes('reception') !== roles.includes('accountant');

  return (
    <>
      {error && <FieldError message={error} />}
      <RowGroup>
        {ROLES.map(role => (
          <SwitchRow
            key={role}
            {...ROLE_APPEARANCES[role]}
            title={t(`common.roles.${role}`)}
            subtitle={t(`team.roleDescriptions.${role}`)}
            value={roles.includes(role)}
            onChange={isOn =>
              onChange(isOn ? [...roles, role] : roles.filter(held => held !== role))
            }
          />
        ))}
      </RowGroup>
      {hasOneCashierRole && (
        <Notice
          icon="bulb-outline"
          message={t('team.cashierSuggestion')}
          action={{
            label: t('team.giveBothRoles'),
            onPress: () =>
              onChange([...roles, roles.includes('reception') ? 'accountant' : 'reception']),
          }}
        />
      )}
    </>
  );
}
