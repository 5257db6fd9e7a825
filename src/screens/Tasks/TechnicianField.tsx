import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField, type FieldBinding } from '../../forms';
import { useListTechniciansQuery } from '../../services/api/generated';
import { buildTechnicianOption } from './technicianOption';

/** Holds a membership id. With one technician the server assigns them, so it renders nothing. */
export function TechnicianField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement | null {
  const { t } = useTranslation();
  const technicians = useListTechniciansQuery().currentData?.items ?? [];
  if (technicians.length <= 1) return null;
  return (
    <FormSelectField
      {...binding}
      isOptional
      icon="construct-outline"
      label={t('tasks.technician')}
      options={technicians.map(buildTechnicianOption)}
    />
  );
}
