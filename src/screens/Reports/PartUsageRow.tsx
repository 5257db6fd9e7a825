import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormatters } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation, useCanOpen } from '../../navigation';
import type { PartUsage } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { formatQuantity } from '../Parts/quantities';

export function PartUsageRow({ usage }: { usage: PartUsage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const { formatAmount } = useFormatters();
  const openPart = (): void => navigation.navigate('PartDetail', { partId: usage.part_id });
  return (
    <ListRow
      title={getLocalizedName(usage)}
      subtitle={joinDetails(
        usage.sku,
        t('reports.parts.used', { quantity: formatQuantity(usage.qty, usage.unit) }),
      )}
      value={formatAmount(usage.cost)}
      onPress={canOpen('PartDetail') ? openPart : undefined}
    />
  );
}
