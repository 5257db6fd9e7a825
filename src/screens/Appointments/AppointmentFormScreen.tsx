import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen, SelectField, showToast, useDisclosure } from '../../components';
import { QueryScreen } from '../../components/data';
import {
  DiscardGuard,
  FormDateTimeField,
  FormSelectField,
  FormTextField,
  noteSchema,
  optional,
  pickChangedFields,
  textSchema,
  useZodForm,
} from '../../forms';
import { useFormatters, useSubmit } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useGetCustomerQuery,
  useUpdateAppointmentMutation,
  type Appointment,
} from '../../services/api/generated';
import { formatVehicleTitle, joinDetails, toTimestamp } from '../../utils';
import { CustomerPicker, type PickedCustomer } from '../Customers/CustomerPicker';
import { BookedTimes } from './BookedTimes';

const appointmentSchema = z.object({
  customer_id: textSchema(),
  vehicle_id: optional(textSchema()),
  date: textSchema(),
  time: textSchema(),
  note: optional(noteSchema()),
});

interface AppointmentFormProps {
  appointment?: Appointment;
  params?: RouteProps<'AppointmentForm'>['route']['params'];
}

export function AppointmentFormScreen({ route }: RouteProps<'AppointmentForm'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.appointmentId;
  const query = useGetAppointmentQuery(id ? { id } : skipToken);

  if (!id) return <AppointmentForm params={route.params} />;
  return (
    <QueryScreen title={t('appointments.editTitle')} query={query} requiresFreshData>
      {appointment => <AppointmentForm appointment={appointment} />}
    </QueryScreen>
  );
}

function AppointmentForm({ appointment, params }: AppointmentFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone, getToday, toLocalDate, formatTime, formatDateTime } = useFormatters();
  const picker = useDisclosure();
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [pickedCustomer, setPickedCustomer] = useState<PickedCustomer>();
  const form = useZodForm(appointmentSchema, {
    customer_id: appointment?.customer_id ?? params?.customerId ?? '',
    vehicle_id: appointment?.vehicle_id ?? params?.vehicleId ?? '',
    date: appointment ? toLocalDate(appointment.starts_at) : (params?.date ?? getToday()),
    time: appointment ? formatTime(appointment.starts_at) : '',
    note: appointment?.note ?? '',
  });
  const [customerId, chosenDate] = useWatch({
    control: form.control,
    name: ['customer_id', 'date'],
  });
  const customer =
    useGetCustomerQuery(customerId ? { id: customerId } : skipToken).currentData ?? pickedCustomer;

  function chooseCustomer(chosen: PickedCustomer): void {
    const onlyVehicle = chosen.vehicles.length === 1 ? chosen.vehicles[0] : undefined;
    setPickedCustomer(chosen);
    form.setValue('customer_id', chosen.id, { shouldDirty: true, shouldValidate: true });
    form.setValue('vehicle_id', onlyVehicle?.id ?? '');
  }

  async function saveAppointment(values: z.output<typeof appointmentSchema>): Promise<void> {
    const { date, time, ...fields } = values;
    const startsAt = toTimestamp(date, time, timeZone);
    if (appointment) {
      const {
        date: changedDate,
        time: changedTime,
        ...changedFields
      } = pickChangedFields(form, values);
      const isMoved = Boolean(changedDate ?? changedTime);
      const appointmentUpdate = { ...changedFields, starts_at: isMoved ? startsAt : undefined };
      await updateAppointment({ id: appointment.id, appointmentUpdate }).unwrap();
      showToast(t('common.states.saved'));
    } else {
      await createAppointment({ appointmentDetails: { ...fields, starts_at: startsAt } }).unwrap();
      showToast(t('appointments.booked', { time: formatDateTime(startsAt) }));
    }
    navigation.goBack();
  }

  const { submit, isSubmitting } = useSubmit(saveAppointment, { form });

  return (
    <Screen
      title={t(appointment ? 'appointments.editTitle' : 'appointments.newTitle')}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <SelectField
        label={t('customers.detailTitle')}
        icon="person-outline"
        text={customer?.name ?? appointment?.customer_name}
        error={form.formState.errors.customer_id?.message}
        onPress={picker.open}
      />
      {customer && customer.vehicles.length > 0 && (
        <FormSelectField
          form={form}
          name="vehicle_id"
          icon="car-outline"
          isOptional
          label={t('customers.vehicle.title')}
          options={customer.vehicles.map(vehicle => ({
            value: vehicle.id,
            label: joinDetails(formatVehicleTitle(vehicle), vehicle.plate ?? vehicle.vin),
          }))}
        />
      )}
      <FormDateTimeField
        form={form}
        name="date"
        mode="date"
        timeZone={timeZone}
        minimumDate={getToday()}
        label={t('common.labels.date')}
      />
      <FormDateTimeField
        form={form}
        name="time"
        mode="time"
        timeZone={timeZone}
        label={t('common.labels.time')}
      />
      <FormTextField
        form={form}
        name="note"
        kind="multiline"
        isOptional
        label={t('common.labels.note')}
        placeholder={t('appointments.notePlaceholder')}
      />
      <BookedTimes date={chosenDate} excludedId={appointment?.id} />
      <CustomerPicker {...picker.sheetProps} onSelect={chooseCustomer} />
      <DiscardGuard isDirty={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
