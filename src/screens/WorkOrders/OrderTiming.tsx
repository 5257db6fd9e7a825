import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks';
import type { WorkOrderSummary } from '../../services/api/generated';
import { formatLateness } from './chips';

type TimedOrder = Pick<
  WorkOrderSummary,
  'is_late' | 'promised_at' | 'closed_at' | 'estimate_state' | 'estimate_viewed_at'
>;

/** The one time that matters most about an order, or `fallback` if it has none. */
export function OrderTiming({
  order,
  fallback,
}: {
  order: TimedOrder;
  fallback?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { promised_at: promisedAt, estimate_viewed_at: viewedAt } = order;
  if (order.is_late && promisedAt) {
    return (
      <AppText variant="label" tone="red">
        {formatLateness(promisedAt)}
      </AppText>
    );
  }

  function describeTiming(): string | undefined {
    if (order.closed_at) return t('workOrders.closed', { time: formatDateTime(order.closed_at) });
    if (order.estimate_state === 'awaiting' && viewedAt) {
      return t('workOrders.viewed', { time: formatDateTime(viewedAt) });
    }
    return promisedAt ? t('workOrders.promised', { time: formatDateTime(promisedAt) }) : fallback;
  }
  return (
    <AppText variant="caption" tone="secondary">
      {describeTiming()}
    </AppText>
  );
}
