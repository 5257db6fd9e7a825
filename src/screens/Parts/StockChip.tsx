import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import type { Part } from '../../services/api/generated';
import { formatNumber } from '../../utils';
import { formatQuantity } from './quantities';

export function StockChip({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation();
  const qty = formatQuantity(part.on_hand, part.unit);

  if (part.is_archived) {
    return <StatusChip icon="archive-outline" label={t('parts.stock.archived')} />;
  }
  if (Number(part.on_hand) === 0) {
    return <StatusChip tone="red" icon="alert-circle-outline" label={t('parts.stock.none')} />;
  }
  if (part.is_low_stock) {
    const min = formatNumber(part.min_level);
    return <StatusChip tone="amber" label={t('parts.stock.low', { qty, min })} />;
  }
  return <StatusChip tone="green" label={t('parts.stock.available', { qty })} />;
}
