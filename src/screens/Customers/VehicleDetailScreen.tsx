import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  DashedRule,
  EmptyState,
  KeyValueRow,
  ListRow,
  RowGroup,
  Screen,
  Section,
  useDisclosure,
  VehicleOutline,
  type HeaderAction,
} from '../../components';
import { PagedList, QueryScreen } from '../../components/data';
import { useFormatters, useHasRole, usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api, useGetVehicleQuery, type Vehicle } from '../../services/api/generated';
import { formatVehicleTitle } from '../../utils';
import { VehicleCard } from './VehicleCard';
import { VehicleMenu } from './VehicleMenu';
import { VisitCard } from './VisitCard';

export function VehicleDetailScreen({ route }: RouteProps<'VehicleDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetVehicleQuery({ id: route.params.vehicleId });
  return (
    <QueryScreen title={t('customers.vehicle.title')} query={query}>
      {vehicle => <VehicleDetail vehicle={vehicle} />}
    </QueryScreen>
  );
}

function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReception = useHasRole()('reception');
  const menu = useDisclosure();
  const vehicleId = vehicle.id;
  const visits = usePagedQuery(api.endpoints.listVehicleVisits, { id: vehicleId });

  const openOrder = vehicle.open_work_order;
  const actions: HeaderAction[] = [
    {
      icon: 'create-outline',
      label: t('common.actions.edit'),
      onPress: () =>
        navigation.navigate('VehicleForm', { customerId: vehicle.customer_id, vehicleId }),
    },
    { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
  ];
  const footer = openOrder ? (
    <Button
      label={t('checkIn.openOrder', { number: openOrder.number })}
      onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: openOrder.id })}
    />
  ) : (
    isReception && (
      <Button
        icon="log-in-outline"
        label={t('checkIn.title')}
        onPress={() => navigation.navigate('CheckIn', { vehicleId })}
      />
    )
  );

  return (
    <Screen
      title={t('customers.vehicle.title')}
      subtitle={vehicle.customer_name}
      actions={isReception ? actions : undefined}
      footer={footer}
      isScrollable={false}
    >
      <PagedList
        query={visits}
        header={<VehicleOverview vehicle={vehicle} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('customers.vehicle.noVisits')}
            message={t('customers.vehicle.noVisitsHint')}
            isCompact
          />
        }
        renderItem={visit => <VisitCard visit={visit} currentOwnerId={vehicle.customer_id} />}
      />
      <VehicleMenu {...menu.sheetProps} vehicle={vehicle} />
    </Screen>
  );
}

function VehicleOverview({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatOdometer, formatDate } = useFormatters();
  const { vin, last_odometer: odometer, last_visit_at: visitedAt } = vehicle;

  return (
    <>
      <VehicleCard vehicle={vehicle} subtitle={vehicle.colour ?? ''}>
        <VehicleOutline view="left" isCropped accessibilityLabel={formatVehicleTitle(vehicle)} />
        {Boolean(visitedAt ?? vin) && <DashedRule />}
        {typeof odometer === 'number' && (
          <KeyValueRow
            label={t('checkIn.odometer')}
            value={formatOdometer(odometer)}
            emphasis="strong"
          />
        )}
        {visitedAt && (
          <KeyValueRow label={t('customers.vehicle.lastVisit')} value={formatDate(visitedAt)} />
        )}
        {vin && <KeyValueRow label={t('customers.vehicle.vin')} value={vin} />}
      </VehicleCard>
      <RowGroup>
        <ListRow
          leading={<Avatar name={vehicle.customer_name} />}
          title={vehicle.customer_name}
          subtitle={t('customers.vehicle.owner')}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: vehicle.customer_id })}
        />
      </RowGroup>
      <Section title={t('customers.vehicle.history')} />
    </>
  );
}
