import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Row } from '../../components';
import { limits } from '../../constants';
import { FormTextField } from '../../forms';
import { useDebouncedValue } from '../../hooks';
import { useListCustomersQuery, type Vehicle } from '../../services/api/generated';
import { formatVehicleTitle } from '../../utils';
import { hasPlate } from './customerSearch';
import type { VehicleValues } from './schemas';

interface VehicleFieldsProps {
  /** The vehicle being edited, which is no duplicate of itself. */
  vehicleId?: string;
  /** Offers to continue with the vehicle that already has the typed plate. */
  onChooseExisting?: (vehicle: Vehicle) => void;
  onSubmit?: () => void;
}

const MIN_PLATE_LENGTH = 3;

/** The `vehicle` fields of the form in the nearest `FormProvider`. */
export function VehicleFields({
  vehicleId,
  onChooseExisting,
  onSubmit,
}: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ vehicle: VehicleValues }>();
  const plate = useDebouncedValue(
    useWatch({ control: form.control, name: 'vehicle.plate' }),
  ).trim();
  const isSearchable = plate.length >= MIN_PLATE_LENGTH && plate.length <= limits.nameLength;
  const owners = useListCustomersQuery(isSearchable ? { q: plate, limit: 10 } : skipToken);
  const duplicate = owners.currentData?.items
    .flatMap(owner => owner.vehicles)
    .find(vehicle => vehicle.id !== vehicleId && hasPlate(vehicle, plate));

  return (
    <>
      <FormTextField
        form={form}
        name="vehicle.plate"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('customers.vehicle.plate')}
        next="vehicle.make"
      />
      {duplicate && (
        <Notice
          tone="amber"
          message={t('customers.vehicle.duplicatePlate', {
            vehicle: formatVehicleTitle(duplicate),
            name: duplicate.customer_name,
          })}
          action={
            onChooseExisting && {
              label: t('customers.vehicle.chooseExisting'),
              onPress: () => onChooseExisting(duplicate),
            }
          }
        />
      )}
      <Row gap="md" align="flex-start">
        <FormTextField
          form={form}
          name="vehicle.make"
          kind="name"
          flex
          label={t('customers.vehicle.make')}
          placeholder={t('customers.vehicle.examples.make')}
          next="vehicle.model"
        />
        <FormTextField
          form={form}
          name="vehicle.model"
          kind="name"
          flex
          label={t('customers.vehicle.model')}
          placeholder={t('customers.vehicle.examples.model')}
          next="vehicle.year"
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormTextField
          form={form}
          name="vehicle.year"
          kind="integer"
          flex
          isOptional
          label={t('customers.vehicle.year')}
          next="vehicle.colour"
        />
        <FormTextField
          form={form}
          name="vehicle.colour"
          kind="name"
          flex
          isOptional
          label={t('customers.vehicle.colour')}
          placeholder={t('customers.vehicle.examples.colour')}
          next="vehicle.vin"
        />
      </Row>
      <FormTextField
        form={form}
        name="vehicle.vin"
        kind="code"
        isOptional
        label={t('customers.vehicle.vin')}
        onSubmit={onSubmit}
      />
    </>
  );
}
