import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import { QueryScreen } from '../../components/data';
import { DiscardGuard, pickChangedFields, useZodForm } from '../../forms';
import { useSubmit } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useUpdateVehicleMutation,
  type Vehicle,
} from '../../services/api/generated';
import { toVehicleValues, vehicleSchema } from './schemas';
import { VehicleFields } from './VehicleFields';

const formSchema = z.object({ vehicle: vehicleSchema });

export function VehicleFormScreen({ route }: RouteProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  const { customerId, vehicleId } = route.params;
  const query = useGetVehicleQuery(vehicleId ? { id: vehicleId } : skipToken);

  if (!vehicleId) return <VehicleForm customerId={customerId} />;
  return (
    <QueryScreen title={t('customers.vehicle.editTitle')} query={query} requiresFreshData>
      {vehicle => <VehicleForm customerId={customerId} vehicle={vehicle} />}
    </QueryScreen>
  );
}

function VehicleForm({
  customerId,
  vehicle,
}: {
  customerId: string;
  vehicle?: Vehicle;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const form = useZodForm(formSchema, { vehicle: toVehicleValues(vehicle) });

  const { submit, isSubmitting } = useSubmit(
    async ({ vehicle: vehicleDetails }: z.output<typeof formSchema>) => {
      const request = vehicle
        ? updateVehicle({
            id: vehicle.id,
            vehicleUpdate: pickChangedFields(form, vehicleDetails, 'vehicle'),
          })
        : createVehicle({ newVehicle: { ...vehicleDetails, customer_id: customerId } });
      await request.unwrap();
      navigation.goBack();
    },
    { form, successMessage: t(vehicle ? 'common.states.saved' : 'customers.vehicle.added') },
  );
  const save = form.handleSubmit(submit);

  return (
    <Screen
      title={t(vehicle ? 'customers.vehicle.editTitle' : 'customers.vehicle.newTitle')}
      footer={<Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={save} />}
    >
      <FormProvider {...form}>
        <VehicleFields vehicleId={vehicle?.id} onSubmit={save} />
      </FormProvider>
      <DiscardGuard isDirty={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
