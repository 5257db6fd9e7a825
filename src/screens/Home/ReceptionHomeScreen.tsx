import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters } from '../../hooks';
import { RoleHomeHeader, useAppNavigation } from '../../navigation';
import type { ReceptionHome } from '../../services/api/generated';
import { AppointmentRow } from '../Appointments/AppointmentRow';
import { ReadyOrderCard } from '../WorkOrders/ReadyOrderCard';
import { buildOrderAlerts } from './alerts';
import { AlertSection } from './AlertSection';
import { HomeSection } from './HomeSection';
import { HomeSkeleton } from './HomeSkeleton';
import { useHomeQuery } from './useHomeQuery';

export function ReceptionHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLongDate, getToday } = useFormatters();
  const query = useHomeQuery('reception');
  const date = query.currentData?.today ?? getToday();
  const stages = query.currentData?.orders.stages;
  const title = formatLongDate(date);
  const openAppointments = (): void => navigation.navigate('Appointments', { date });
  const openReadyOrders = (): void => navigation.navigate('WorkOrders', { stage: 'ready' });

  /** The section omits customers who have arrived, whom the header's tile counts. */
  function describeAppointmentCount(home: ReceptionHome): string | undefined {
    const counts = { current: home.appointments.length, total: home.appointment_count };
    const isPartial = counts.current > 0 && counts.current < counts.total;
    return isPartial ? t('common.labels.progress', counts) : undefined;
  }

  const stats = [
    {
      label: t('home.reception.booked'),
      value: query.currentData?.appointment_count,
      onPress: openAppointments,
    },
    {
      label: t('home.forApproval'),
      value: stages?.awaiting_approval,
      onPress: () => navigation.navigate('WorkOrders', { stage: 'awaiting_approval' }),
    },
    { label: t('common.stages.ready'), value: stages?.ready, onPress: openReadyOrders },
  ];

  return (
    <Screen
      title={title}
      header={<RoleHomeHeader title={title} query={query} stats={stats} />}
      floatingAction={{
        icon: 'add',
        label: t('checkIn.start'),
        onPress: () => navigation.navigate('CheckIn'),
      }}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<HomeSkeleton shape="cards" />}>
        {home => (
          <>
            <AlertSection
              isHiddenWhenEmpty
              title={t('home.alerts.title')}
              buildAlerts={context => buildOrderAlerts(home.orders, context)}
            />
            <HomeSection
              title={t('home.reception.ready')}
              onSeeAll={openReadyOrders}
              empty={{
                icon: 'key-outline',
                title: t('home.reception.noReadyTitle'),
                subtitle: t('home.reception.noReadyMessage'),
              }}
            >
              {home.ready_orders.map(order => (
                <ReadyOrderCard key={order.id} order={order} />
              ))}
            </HomeSection>
            <HomeSection
              title={t('home.reception.appointments')}
              detail={describeAppointmentCount(home)}
              variant="rows"
              onSeeAll={openAppointments}
              empty={{
                icon: 'calendar-outline',
                title: t('home.reception.noAppointmentsTitle'),
                action: {
                  label: t('home.reception.book'),
                  onPress: () => navigation.navigate('AppointmentForm', { date }),
                },
              }}
            >
              {home.appointments.map(appointment => (
                <AppointmentRow key={appointment.id} appointment={appointment} />
              ))}
            </HomeSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
