import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { useHasRole } from '../../hooks';
import type { PartRequest } from '../../services/api/generated';
import { formatQuantity } from './quantities';

const STATUS_APPEARANCES = {
  requested: { icon: 'time-outline', tone: 'amber' },
  issued: { icon: 'checkmark', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
  cancelled: { icon: 'ban-outline', tone: 'gray' },
  returned: { icon: 'arrow-undo-outline', tone: 'gray' },
} as const;

/** A request's status. On an open request, a storekeeper sees whether stock covers it. */
export function RequestStatusChip({ request }: { request: PartRequest }): ReactElement {
  const { t } = useTranslation();
  const isStorekeeper = useHasRole()('storekeeper');
  const qty = formatQuantity(request.on_hand, request.part.unit);

  if (request.is_short) {
    const stockLabel =
      Number(request.on_hand) > 0 ? t('parts.stock.short', { qty }) : t('parts.stock.none');
    const label = isStorekeeper ? stockLabel : t('parts.requests.awaitingStock');
    return <StatusChip tone="red" icon="alert-circle-outline" label={label} />;
  }
  if (request.status === 'requested' && isStorekeeper) {
    return <StatusChip tone="green" label={t('parts.stock.available', { qty })} />;
  }
  const status = request.returned_qty === request.qty ? 'returned' : request.status;
  return (
    <StatusChip {...STATUS_APPEARANCES[status]} label={t(`parts.requests.statuses.${status}`)} />
  );
}
