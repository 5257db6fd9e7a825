import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, Stack } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { SupplierOrder } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { SupplierOrderChip } from './SupplierOrderChip';
import { formatOrderNumber, getOrderTime } from './supplierOrderState';

/** An order with its total and status, which opens its detail. */
export function SupplierOrderRow({ order }: { order: SupplierOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatters();
  return (
    <ListRow
      title={order.supplier_name}
      subtitle={joinDetails(
        formatOrderNumber(order.number),
        t('suppliers.orders.lineCount', { count: order.line_count }),
        formatShortDate(getOrderTime(order)),
      )}
      hasChevron={false}
      trailing={
        <Stack gap="xs" align="flex-end">
          <AppText variant="bodyStrong">{formatAmount(order.total)}</AppText>
          <SupplierOrderChip order={order} />
        </Stack>
      }
      onPress={() => navigation.navigate('SupplierOrderDetail', { supplierOrderId: order.id })}
    />
  );
}
