import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { Part } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { formatQuantity } from './quantities';
import { StockChip } from './StockChip';

/** A part with its stock level, which opens its detail. */
export function PartRow({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = getLocalizedName(part);
  const subtitle = joinDetails(
    part.sku,
    Number(part.on_order) > 0 &&
      t('parts.stock.onOrder', { qty: formatQuantity(part.on_order, part.unit) }),
  );
  const stock = t('parts.stock.available', { qty: formatQuantity(part.on_hand, part.unit) });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<StockChip part={part} />}
      accessibilityLabel={[title, subtitle, stock].join(', ')}
      onPress={() => navigation.navigate('PartDetail', { partId: part.id })}
    />
  );
}
