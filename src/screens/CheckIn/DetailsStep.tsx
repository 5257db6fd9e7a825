import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FilterChips, Notice, Section } from '../../components';
import { FormTextField } from '../../forms';
import { useFormatters, useWorkshop } from '../../hooks';
import { useGetVehicleQuery } from '../../services/api/generated';
import { VehicleCard } from '../Customers/VehicleCard';
import { TechnicianField } from '../Tasks/TechnicianField';
import { ScheduleFields } from '../WorkOrders/ScheduleFields';
import { DeclinedWork } from './DeclinedWork';
import {
  appendComplaint,
  detailsSchema,
  getCustomerName,
  getVehicleDetails,
  type StepProps,
} from './draft';
import { FuelGauge } from './FuelGauge';
import { OpenOrderNotice } from './OpenOrderNotice';
import { StepScreen } from './StepScreen';
import { useDraftForm } from './useDraftForm';

const COMPLAINT_TOPICS = [
  'oilChange',
  'service',
  'brakes',
  'airConditioning',
  'warningLight',
  'noise',
  'battery',
  'tyres',
] as const;

export function DetailsStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft, notice } = props;
  const { formatOdometer } = useFormatters();
  const odometerUnit = useWorkshop().odometer_unit;
  const form = useDraftForm(props, 'details', detailsSchema);
  const vehicleQuery = useGetVehicleQuery(draft.vehicle ? { id: draft.vehicle.id } : skipToken);
  const vehicle = vehicleQuery.currentData ?? draft.vehicle;

  const openOrder = vehicle?.open_work_order;
  const lastOdometer = vehicle?.last_odometer ?? 0;
  const lastReading = { reading: formatOdometer(lastOdometer) };
  const odometer = detailsSchema.shape.odometer.safeParse(draft.details.odometer).data;
  const isOdometerSettled =
    form.formState.touchedFields.odometer ?? String(odometer).length >= String(lastOdometer).length;
  const isOdometerLower = isOdometerSettled && odometer !== undefined && odometer < lastOdometer;

  const addComplaint = (topic: string): void =>
    form.setValue('complaint', appendComplaint(draft.details.complaint, topic), {
      shouldValidate: true,
    });

  return (
    <StepScreen
      name="details"
      footer={
        <Button
          label={t('common.actions.next')}
          onPress={form.handleSubmit(() => updateDraft({ step: 'condition' }))}
        />
      }
    >
      {notice}
      <Section
        title={t('customers.vehicle.title')}
        action={{
          label: t('checkIn.changeVehicle'),
          onPress: () => updateDraft({ step: 'search', firstStep: 'search' }),
        }}
      />
      <VehicleCard vehicle={getVehicleDetails(draft)} subtitle={getCustomerName(draft)} />
      {openOrder && openOrder.id !== draft.workOrderId && (
        <OpenOrderNotice tone="amber" workOrderId={openOrder.id} number={openOrder.number} />
      )}
      <FormTextField
        form={form}
        name="odometer"
        kind="integer"
        isLarge
        autoFocus={draft.details.odometer === '' && !openOrder}
        label={t('checkIn.odometer')}
        suffix={t(`common.units.${odometerUnit}`)}
        hint={
          lastOdometer > 0 && !isOdometerLower ? t('checkIn.lastOdometer', lastReading) : undefined
        }
        next="complaint"
      />
      {isOdometerLower && <Notice tone="amber" message={t('checkIn.lowerOdometer', lastReading)} />}
      <Controller
        control={form.control}
        name="fuel_level"
        render={({ field }) => <FuelGauge level={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        form={form}
        name="complaint"
        kind="multiline"
        label={t('checkIn.complaint')}
        placeholder={t('checkIn.complaintPlaceholder')}
      />
      <FilterChips
        role="button"
        value={null}
        options={COMPLAINT_TOPICS.map(topic => ({
          value: topic,
          label: t(`checkIn.topics.${topic}`),
          icon: 'add',
        }))}
        onChange={topic => addComplaint(t(`checkIn.topics.${topic}`))}
      />
      {vehicle && (
        <DeclinedWork
          vehicleId={vehicle.id}
          complaint={draft.details.complaint}
          onAdd={addComplaint}
        />
      )}
      <Section title={t('workOrders.schedule.title')} />
      <FormProvider {...form}>
        <ScheduleFields />
      </FormProvider>
      <TechnicianField form={form} name="technician_id" />
    </StepScreen>
  );
}
