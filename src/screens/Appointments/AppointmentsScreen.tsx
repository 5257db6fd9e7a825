import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateTimeDialog,
  EmptyState,
  RowGroup,
  Screen,
  Section,
  useDisclosure,
  useRecordDisclosure,
  type Action,
  type HeaderAction,
} from '../../components';
import { PagedList } from '../../components/data';
import { useFormatters, usePagedQuery } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { api, useListAppointmentsQuery, type Appointment } from '../../services/api/generated';
import { AppointmentMenu } from './AppointmentMenu';
import { AppointmentRow } from './AppointmentRow';
import { WeekStrip } from './WeekStrip';

export function AppointmentsScreen({ route }: RouteProps<'Appointments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone, getToday, formatLongDate } = useFormatters();
  const menu = useRecordDisclosure<Appointment>();
  const datePicker = useDisclosure();
  const [chosenDate, setChosenDate] = useState(route.params?.date);
  const today = getToday();
  const date = chosenDate ?? today;
  const appointments = usePagedQuery(api.endpoints.listAppointments, { date });
  const cancelled =
    useListAppointmentsQuery({ date, status: 'cancelled' }).currentData?.items ?? [];
  const count = appointments.firstPage?.total_count;

  const bookAction: Action = {
    icon: 'add',
    label: t('appointments.book'),
    onPress: () => navigation.navigate('AppointmentForm', { date: date < today ? today : date }),
  };
  const todayAction: HeaderAction = {
    icon: 'today-outline',
    label: t('common.time.today'),
    onPress: () => setChosenDate(undefined),
  };
  const dateAction: HeaderAction = {
    icon: 'calendar-outline',
    label: t('appointments.chooseDate'),
    onPress: datePicker.open,
  };
  const renderRow = (appointment: Appointment): ReactElement => (
    <AppointmentRow
      key={appointment.id}
      appointment={appointment}
      onPress={() => menu.open(appointment)}
    />
  );

  return (
    <Screen
      title={t('appointments.title')}
      actions={date === today ? [dateAction] : [todayAction, dateAction]}
      toolbar={<WeekStrip date={date} onChange={setChosenDate} />}
      floatingAction={count === 0 ? undefined : bookAction}
      isScrollable={false}
    >
      <PagedList
        query={appointments}
        variant="rows"
        header={
          <Section
            title={formatLongDate(date)}
            detail={count ? t('appointments.count', { count }) : undefined}
          />
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('appointments.emptyTitle')}
            message={t('appointments.emptyMessage')}
            action={bookAction}
          />
        }
        renderItem={renderRow}
        footer={
          cancelled.length > 0 ? (
            <Section title={t('appointments.cancelledTitle')}>
              <RowGroup>{cancelled.map(renderRow)}</RowGroup>
            </Section>
          ) : null
        }
      />
      {menu.record && <AppointmentMenu {...menu.sheetProps} appointment={menu.record} />}
      {datePicker.sheetProps.isVisible && (
        <DateTimeDialog
          mode="date"
          value={date}
          timeZone={timeZone}
          label={t('appointments.chooseDate')}
          onChange={setChosenDate}
          onClose={datePicker.close}
        />
      )}
    </Screen>
  );
}
