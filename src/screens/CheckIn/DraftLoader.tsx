import { skipToken } from '@reduxjs/toolkit/query';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailSkeleton, Screen } from '../../components';
import { useDeviceServices } from '../../device';
import { useIsOnline } from '../../hooks';
import {
  useGetAppointmentQuery,
  useGetCustomerQuery,
  useGetVehicleQuery,
} from '../../services/api/generated';
import { useCustomerSearch } from '../Customers/useCustomerSearch';
import { createDraft, type CheckInDraft } from './draft';
import type { CheckInParams } from './routes';

interface DraftLoaderProps {
  params: CheckInParams;
  onLoaded: (draft: CheckInDraft) => void;
}

/**
 * Builds a draft from the records that `params` name. One that cannot be fetched is looked up among
 * the recent customers, and failing that, the check-in starts at the search.
 */
export function DraftLoader({ params, onLoaded }: DraftLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useDeviceServices();
  const isOnline = useIsOnline();
  const { appointmentId } = params;
  const appointment = useGetAppointmentQuery(
    appointmentId && !params.customerId ? { id: appointmentId } : skipToken,
  );
  const customerId = params.customerId ?? appointment.currentData?.customer_id;
  const vehicleId = params.vehicleId ?? appointment.currentData?.vehicle_id;
  const customer = useGetCustomerQuery(customerId && !vehicleId ? { id: customerId } : skipToken);
  const vehicle = useGetVehicleQuery(vehicleId ? { id: vehicleId } : skipToken);
  const recentCustomers = useCustomerSearch().items ?? [];
  const isLoading = isOnline && [appointment, customer, vehicle].some(query => query.isLoading);

  useLayoutEffect(() => {
    if (isLoading) return;
    const complaint = params.complaint ?? appointment.currentData?.note ?? '';
    const recentVehicles = recentCustomers.flatMap(recent => recent.vehicles);
    const origin = {
      customer: customer.currentData ?? recentCustomers.find(({ id }) => id === customerId),
      vehicle: vehicle.currentData ?? recentVehicles.find(({ id }) => id === vehicleId),
      appointment:
        appointmentId && customerId ? { id: appointmentId, customerId, complaint } : null,
    };
    onLoaded(createDraft(origin, crypto.generateUuid));
  });

  return (
    <Screen title={t('checkIn.title')}>
      <DetailSkeleton />
    </Screen>
  );
}
