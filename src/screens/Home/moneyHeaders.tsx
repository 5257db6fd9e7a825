import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomeHeaderProps } from '../../components';
import type { QueryState } from '../../components/data';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import { RoleHomeHeader, useAppNavigation } from '../../navigation';
import type { AccountantHome, OwnerHome, Period } from '../../services/api/generated';

const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;

interface HeaderProps<Home> {
  title: string;
  query: QueryState<Home>;
}

/** The day that the figures of `home` are for, which is not today if they were cached earlier. */
function useHomeDay(home: { today: string } | undefined): Period {
  const { getToday } = useFormatters();
  const date = home?.today ?? getToday();
  return { from: date, to: date };
}

function CollectedTodayHeader({
  title,
  query,
  stats,
}: HeaderProps<OwnerHome | AccountantHome> & Pick<HomeHeaderProps, 'stats'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currencyFormat = useCurrencyFormat();
  const home = query.currentData;
  const day = useHomeDay(home);
  const hero = {
    ...currencyFormat,
    label: t('home.collectedToday'),
    amount: home?.money.collected_today,
    onPress: () => navigation.navigate('Payments', day),
  };
  return <RoleHomeHeader title={title} query={query} hero={hero} stats={stats} />;
}

/** Today's collections above what was invoiced and what is unpaid. */
export function InvoicingHeader({ title, query }: HeaderProps<OwnerHome>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const home = query.currentData;
  const day = useHomeDay(home);
  const stats = [
    {
      label: t('home.invoicedToday'),
      value: home && formatAmount(home.money.invoiced_today),
      onPress: () => navigation.navigate('Invoices', day),
    },
    {
      label: t('home.unpaid'),
      value: home && formatAmount(home.money.unpaid_invoices.amount),
      onPress: () => navigation.navigate('Invoices', { filter: 'unpaid' }),
    },
  ];
  return <CollectedTodayHeader title={title} query={query} stats={stats} />;
}

/** Today's collections above their split by payment method. */
export function PaymentMethodsHeader({ title, query }: HeaderProps<AccountantHome>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatters();
  const home = query.currentData;
  const day = useHomeDay(home);
  const stats = PAYMENT_METHODS.map(method => {
    const amount = home?.collected_by_method.find(item => item.method === method)?.amount;
    return {
      label: t(`common.paymentMethods.${method}`),
      value: amount && formatAmount(amount),
      onPress: () => navigation.navigate('Payments', { ...day, method }),
    };
  });
  return <CollectedTodayHeader title={title} query={query} stats={stats} />;
}
