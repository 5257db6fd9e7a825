import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type Disclosure } from '../../components';
import { QueryError } from '../../components/data';
import { useListTechniciansQuery } from '../../services/api/generated';
import { buildTechnicianOption } from './technicianOption';

type TechnicianPickerProps = Disclosure['sheetProps'] & {
  /** The membership id of the current technician. */
  value?: string | null;
  /** Receives null for "Unassigned", which is offered while there is a `value`. */
  onSelect: (technicianId: string | null) => void;
};

const UNASSIGNED = 'unassigned';

export function TechnicianPicker({
  value,
  onSelect,
  ...sheetProps
}: TechnicianPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useListTechniciansQuery(sheetProps.isVisible ? undefined : skipToken);
  const options = query.data?.items.map(buildTechnicianOption) ?? [];
  const unassigned = {
    value: UNASSIGNED,
    label: t('tasks.unassigned'),
    icon: 'person-remove-outline',
    tone: 'gray',
  } as const;

  return (
    <PickerSheet
      {...sheetProps}
      title={t('tasks.chooseTechnician')}
      options={value && options.length > 0 ? [...options, unassigned] : options}
      value={value}
      isLoading={query.isFetching}
      empty={
        query.error ? (
          <QueryError error={query.error} onRetry={query.refetch} isCompact />
        ) : undefined
      }
      onSelect={id => onSelect(id === UNASSIGNED ? null : id)}
    />
  );
}
