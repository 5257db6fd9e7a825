import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { i18n } from '../../i18n';
import type { WorkOrderSummary } from '../../services/api/generated';
import { formatDuration, getElapsedSeconds } from '../../utils';
import { getPriorityLevel, PRIORITY_APPEARANCES } from './priority';

/** `1 h 20 min late` */
export function formatLateness(promisedAt: string): string {
  return i18n.t('workOrders.late', { duration: formatDuration(getElapsedSeconds(promisedAt)) });
}

export function LateChip({ promisedAt }: { promisedAt: string }): ReactElement {
  return <StatusChip icon="alarm-outline" tone="red" label={formatLateness(promisedAt)} />;
}

export function PriorityChip({ priority }: { priority: number }): ReactElement {
  const { t } = useTranslation();
  const level = getPriorityLevel(priority);
  return (
    <StatusChip {...PRIORITY_APPEARANCES[level]} label={t(`workOrders.priorityBadges.${level}`)} />
  );
}

export function WaitingForPartsChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip icon="cube-outline" tone="amber" label={t('workOrders.waitingForParts')} />;
}

type Payment = Pick<WorkOrderSummary, 'payment_state' | 'balance'>;

export function PaymentChip({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const state = payment.payment_state;
  const label = t(`workOrders.paymentStates.${state}`, {
    balance: formatMoney(payment.balance ?? 0),
  });
  const appearances = {
    not_invoiced: { icon: 'receipt-outline', tone: 'gray' },
    unpaid: { icon: 'cash-outline', tone: 'amber' },
    on_terms: { icon: 'calendar-outline', tone: 'blue' },
    paid: { icon: 'checkmark', tone: 'green' },
  } as const;
  return <StatusChip {...appearances[state]} label={label} />;
}
