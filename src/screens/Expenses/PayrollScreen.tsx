import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  FilterChips,
  Notice,
  Screen,
  useDisclosure,
} from '../../components';
import { ConfirmWriteSheet, PagedList } from '../../components/data';
import { useFormatters, usePagedQuery, useSubmit } from '../../hooks';
import { useAppNavigation, useCanOpen, type RouteProps } from '../../navigation';
import {
  api,
  useGeneratePayrollMutation,
  usePayPayrollMutation,
} from '../../services/api/generated';
import { MonthStepper } from './MonthStepper';
import { PayrollRow } from './PayrollRow';
import { PayrollTotals } from './PayrollTotals';

export function PayrollScreen({ route }: RouteProps<'Payroll'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const { formatMoney, formatMonth, getToday } = useFormatters();
  const [month, setMonth] = useState(route.params?.month ?? getToday().slice(0, 'YYYY-MM'.length));
  const [filter, setFilter] = useState<'all' | 'unpaid'>(route.params?.filter ?? 'all');
  const payroll = usePagedQuery(api.endpoints.listPayroll, { month, unpaid: filter === 'unpaid' });
  const payAllSheet = useDisclosure();
  const [generatePayroll] = useGeneratePayrollMutation();
  const [payPayroll] = usePayPayrollMutation();
  const generation = useSubmit(() => generatePayroll({ payrollMonth: { month } }).unwrap(), {
    successMessage: t('expenses.payroll.generated'),
  });
  const summary = payroll.firstPage;
  const emptyState = summary?.month_count ? 'unpaid' : 'all';

  const { missing_entry_count: missingCount = 0, unpaid_count: unpaidCount = 0 } = summary ?? {};
  const teamAction = canOpen('Team')
    ? { label: t('expenses.payroll.openTeam'), onPress: () => navigation.navigate('Team') }
    : undefined;
  const hasNoStaff = !summary?.month_count && !missingCount && !summary?.missing_base_count;
  const footer = missingCount + unpaidCount > 0 && (
    <>
      {missingCount > 0 && (
        <Button
          variant={unpaidCount > 0 ? 'tinted' : 'primary'}
          icon="people-outline"
          label={
            summary?.month_count
              ? t('expenses.payroll.addMissing', { count: missingCount })
              : t('expenses.payroll.generate')
          }
          isLoading={generation.isSubmitting}
          onPress={generation.submit}
        />
      )}
      {unpaidCount > 0 && (
        <Button
          icon="checkmark-done"
          label={t('expenses.payroll.payAll')}
          onPress={payAllSheet.open}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('expenses.payroll.title')}
      toolbar={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={[
            {
              value: 'all',
              label: t('common.labels.all'),
              count: summary?.month_count || undefined,
            },
            {
              value: 'unpaid',
              label: t('expenses.payroll.unpaid'),
              count: unpaidCount || undefined,
            },
          ]}
        />
      }
      footer={footer}
      isScrollable={false}
    >
      <PagedList
        query={payroll}
        variant="rows"
        renderItem={entry => <PayrollRow entry={entry} />}
        header={
          <Card>
            <MonthStepper month={month} onChange={setMonth} />
            {summary?.month_count ? <PayrollTotals summary={summary} /> : null}
          </Card>
        }
        footer={
          summary?.missing_base_count ? (
            <Notice
              message={t('expenses.payroll.missingBase', { count: summary.missing_base_count })}
              action={teamAction}
            />
          ) : null
        }
        empty={
          <EmptyState
            isCompact
            icon="people-outline"
            title={t(`expenses.payroll.empty.${emptyState}.title`, { month: formatMonth(month) })}
            message={t(`expenses.payroll.empty.${emptyState}.message`)}
            action={hasNoStaff ? teamAction : undefined}
          />
        }
      />
      <ConfirmWriteSheet
        {...payAllSheet.sheetProps}
        title={t('expenses.payroll.payAllTitle', { month: formatMonth(month) })}
        message={t('expenses.payroll.payAllMessage', {
          amount: formatMoney(summary?.unpaid_amount ?? 0),
        })}
        confirmLabel={t('expenses.payroll.confirmPayment')}
        successMessage={t('expenses.payroll.markedAllPaid')}
        onConfirm={() => payPayroll({ payrollMonth: { month } }).unwrap()}
      />
    </Screen>
  );
}
