import type { ListRowProps } from '../../components';
import type { Formatters } from '../../hooks';
import { i18n } from '../../i18n';
import type { AppNavigation } from '../../navigation';
import type {
  AccountantHome,
  MoneyFigures,
  OpenBalance,
  OrderFigures,
  OwnerHome,
  PayrollSummary,
} from '../../services/api/generated';
import {
  formatDuration,
  formatVehicleTitle,
  getDaysFromToday,
  getElapsedSeconds,
  joinDetails,
} from '../../utils';

/** A row that needs action. It is shown while `count` is above zero. */
export interface HomeAlert extends ListRowProps {
  count: number;
}

export interface AlertContext extends Formatters {
  navigate: AppNavigation['navigate'];
}

export function buildOrderAlerts(
  { views, most_delayed }: OrderFigures,
  { navigate }: AlertContext,
): HomeAlert[] {
  return [
    {
      count: views.late,
      icon: 'alarm-outline',
      tone: 'red',
      title: i18n.t('home.alerts.late', { count: views.late }),
      subtitle:
        most_delayed &&
        i18n.t('home.alerts.lateHint', {
          vehicle: formatVehicleTitle({ ...most_delayed.vehicle, year: null }),
          duration: formatDuration(getElapsedSeconds(most_delayed.promised_at)),
        }),
      onPress: () => navigate('WorkOrders', { view: 'late' }),
    },
    {
      count: views.awaiting_estimate,
      icon: 'create-outline',
      tone: 'violet',
      title: i18n.t('home.alerts.awaitingEstimate', { count: views.awaiting_estimate }),
      subtitle: i18n.t('home.alerts.awaitingEstimateHint'),
      onPress: () => navigate('WorkOrders', { view: 'awaiting_estimate' }),
    },
    {
      count: views.stalled_estimate,
      icon: 'document-text-outline',
      tone: 'amber',
      title: i18n.t('home.alerts.stalled', { count: views.stalled_estimate }),
      subtitle: i18n.t('home.alerts.stalledHint'),
      onPress: () => navigate('WorkOrders', { view: 'stalled_estimate' }),
    },
    {
      count: views.unassigned_tasks,
      icon: 'construct-outline',
      tone: 'teal',
      title: i18n.t('home.alerts.unassigned', { count: views.unassigned_tasks }),
      subtitle: i18n.t('home.alerts.unassignedHint'),
      onPress: () => navigate('WorkOrders', { view: 'unassigned_tasks' }),
    },
  ];
}

function describeOverdueBalance(
  { amount, earliest_due_date }: OpenBalance,
  context: AlertContext,
): string {
  const dayCount = earliest_due_date ? -getDaysFromToday(earliest_due_date, context.timeZone) : 0;
  return joinDetails(
    context.formatMoney(amount),
    i18n.t('home.alerts.oldest', { count: dayCount }),
  );
}

function buildOverdueInvoicesAlert(
  { overdue_invoices: invoices }: MoneyFigures,
  context: AlertContext,
): HomeAlert {
  return {
    count: invoices.count,
    icon: 'alert-circle-outline',
    tone: 'red',
    title: i18n.t('home.alerts.overdueInvoices', { count: invoices.count }),
    subtitle: describeOverdueBalance(invoices, context),
    onPress: () => context.navigate('Invoices', { filter: 'overdue' }),
  };
}

function buildOverdueBillsAlert(
  { overdue_bills: bills }: MoneyFigures,
  context: AlertContext,
): HomeAlert {
  return {
    count: bills.count,
    icon: 'business-outline',
    tone: 'red',
    title: i18n.t('home.alerts.overdueBills', { count: bills.count }),
    subtitle: describeOverdueBalance(bills, context),
    onPress: () => context.navigate('SupplierBills', { filter: 'overdue' }),
  };
}

function buildUninvoicedAlert(count: number, { navigate }: AlertContext): HomeAlert {
  return {
    count,
    icon: 'receipt-outline',
    tone: 'amber',
    title: i18n.t('home.alerts.uninvoiced', { count }),
    subtitle: i18n.t('home.alerts.issueInvoice'),
    onPress: () => navigate('WorkOrders', { view: 'delivered_without_invoice' }),
  };
}

function buildPayrollAlert(payroll: PayrollSummary, context: AlertContext): HomeAlert {
  const month = context.formatMonth(payroll.month);
  const appearance = { icon: 'people-outline', tone: 'violet' } as const;
  if (payroll.total_count === 0) {
    return {
      ...appearance,
      count: payroll.missing_entry_count,
      title: i18n.t('home.alerts.payrollMissing', { month }),
      subtitle: i18n.t('home.alerts.payrollMissingHint'),
      onPress: () => context.navigate('Payroll', { month: payroll.month }),
    };
  }
  return {
    ...appearance,
    count: payroll.unpaid_count,
    title: i18n.t('home.alerts.payroll', { month, unpaid: payroll.unpaid_count }),
    subtitle: context.formatMoney(payroll.unpaid_amount),
    onPress: () => context.navigate('Payroll', { month: payroll.month, filter: 'unpaid' }),
  };
}

export function buildOwnerAlerts(home: OwnerHome, context: AlertContext): HomeAlert[] {
  const { navigate } = context;
  return [
    ...buildOrderAlerts(home.orders, context),
    buildOverdueInvoicesAlert(home.money, context),
    {
      count: home.join_request_count,
      icon: 'person-add-outline',
      tone: 'blue',
      title: i18n.t('home.alerts.joinRequests', { count: home.join_request_count }),
      subtitle: i18n.t('home.alerts.joinRequestsHint'),
      onPress: () => navigate('Team', { status: 'pending' }),
    },
    {
      count: home.shortage_count,
      icon: 'cube-outline',
      tone: 'violet',
      title: i18n.t('home.alerts.shortages', { count: home.shortage_count }),
      subtitle: i18n.t('home.alerts.shortagesHint'),
      onPress: () => navigate('PartRequests', { filter: 'short' }),
    },
    buildOverdueBillsAlert(home.money, context),
    buildUninvoicedAlert(home.orders.views.delivered_without_invoice, context),
    {
      // The getting-started list has its own row for the tax details.
      count: Number(home.is_tax_profile_incomplete && !home.getting_started),
      icon: 'shield-checkmark-outline',
      tone: 'amber',
      title: i18n.t('home.alerts.taxProfile'),
      subtitle: i18n.t('home.alerts.taxProfileHint'),
      onPress: () => navigate('TaxSettings'),
    },
  ];
}

/** Returns 0 when the overdue row already shows every unpaid record. */
function countUnlessAllOverdue(unpaid: OpenBalance, overdue: OpenBalance): number {
  return unpaid.count > overdue.count ? unpaid.count : 0;
}

export function buildAccountantAlerts(home: AccountantHome, context: AlertContext): HomeAlert[] {
  const { navigate, formatMoney } = context;
  const { order_views: views, unpaid_bills: bills } = home;
  const { unpaid_invoices: invoices } = home.money;
  const nextDueDate = home.money.overdue_bills.count === 0 && bills.earliest_due_date;
  return [
    buildOverdueInvoicesAlert(home.money, context),
    {
      count: views.ready_to_invoice,
      icon: 'receipt-outline',
      tone: 'green',
      title: i18n.t('home.alerts.readyToInvoice', { count: views.ready_to_invoice }),
      subtitle: formatMoney(home.ready_to_invoice_amount),
      onPress: () => navigate('WorkOrders', { view: 'ready_to_invoice' }),
    },
    buildUninvoicedAlert(views.delivered_without_invoice, context),
    {
      count: countUnlessAllOverdue(invoices, home.money.overdue_invoices),
      icon: 'time-outline',
      tone: 'blue',
      title: i18n.t('home.alerts.unpaidInvoices', { count: invoices.count }),
      subtitle: formatMoney(invoices.amount),
      onPress: () => navigate('Invoices', { filter: 'unpaid' }),
    },
    buildOverdueBillsAlert(home.money, context),
    {
      count: countUnlessAllOverdue(bills, home.money.overdue_bills),
      icon: 'business-outline',
      tone: 'amber',
      title: i18n.t('home.alerts.unpaidBills', { count: bills.count }),
      subtitle: joinDetails(
        formatMoney(bills.amount),
        nextDueDate &&
          i18n.t('home.alerts.nextDue', { date: context.formatShortDate(nextDueDate) }),
      ),
      onPress: () => navigate('SupplierBills', { filter: 'unpaid' }),
    },
    buildPayrollAlert(home.payroll, context),
  ];
}
