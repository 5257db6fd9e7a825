import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowValue } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { SupplierOrder } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { SupplierOrderChip } from './SupplierOrderChip';
import { formatOrderNumber, getOrderState, getOrderTime } from './supplierOrderState';

/** An order with its total and status, which opens its detail. */
export function SupplierOrderRow({ order }: { order: SupplierOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatters();
  const subtitle = joinDetails(
    formatOrderNumber(order.number),
    t('suppliers.orders.lineCount', { count: order.line_count }),
    formatShortDate(getOrderTime(order)),
  );
  const total = formatAmount(order.total);
  const state = t(`suppliers.orders.states.${getOrderState(order)}`);
  return (
    <ListRow
      title={order.supplier_name}
      subtitle={subtitle}
      accessibilityLabel={[order.supplier_name, subtitle, total, state].join(', ')}
      hasChevron={false}
      trailing={
        <RowValue value={total}>
          <SupplierOrderChip order={order} />
        </RowValue>
      }
      onPress={() => navigation.navigate('SupplierOrderDetail', { supplierOrderId: order.id })}
    />
  );
}
