import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { AccountantHome } from '../../services/api/generated';
import { CollectionsScreen } from './CollectionsScreen';

function MoneyLinks({ home }: { home: AccountantHome }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { money, unpaid_bills: bills, payroll } = home;
  const describeUnpaid = (unpaid: number, amount: string): string =>
    unpaid > 0
      ? t('home.money.unpaidTotal', { unpaid, amount: formatMoney(amount) })
      : t('home.money.nothingUnpaid');
  // A row opens the list that its subtitle counts, or the whole list if nothing is unpaid.
  const chooseFilter = (unpaidCount: number): { filter?: 'unpaid' } =>
    unpaidCount > 0 ? { filter: 'unpaid' } : {};

  return (
    <RowGroup>
      <ListRow
        icon="receipt-outline"
        tone="blue"
        title={t('home.money.invoices')}
        subtitle={describeUnpaid(money.unpaid_invoices.count, money.unpaid_invoices.amount)}
        onPress={() => navigation.navigate('Invoices', chooseFilter(money.unpaid_invoices.count))}
      />
      <ListRow
        icon="cash-outline"
        tone="green"
        title={t('home.money.payments')}
        subtitle={t('home.money.paymentsHint')}
        onPress={() => navigation.navigate('Payments')}
      />
      <ListRow
        icon="business-outline"
        tone="amber"
        title={t('home.money.bills')}
        subtitle={describeUnpaid(bills.count, bills.amount)}
        onPress={() => navigation.navigate('SupplierBills', chooseFilter(bills.count))}
      />
      <ListRow
        icon="people-outline"
        tone="violet"
        title={t('home.money.payroll')}
        subtitle={describeUnpaid(payroll.unpaid_count, payroll.unpaid_amount)}
        onPress={() => navigation.navigate('Payroll', chooseFilter(payroll.unpaid_count))}
      />
      <ListRow
        icon="bar-chart-outline"
        tone="teal"
        title={t('reports.title')}
        subtitle={t('home.money.reportsHint')}
        onPress={() => navigation.navigate('Reports')}
      />
    </RowGroup>
  );
}

/** The owner's way into everything that the accountant's tabs hold. */
export function MoneyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CollectionsScreen title={t('home.money.title')}>
      {home => <MoneyLinks home={home} />}
    </CollectionsScreen>
  );
}
