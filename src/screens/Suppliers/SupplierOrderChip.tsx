import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import type { SupplierOrder } from '../../services/api/generated';
import { getOrderState, ORDER_STATE_APPEARANCES } from './supplierOrderState';

export function SupplierOrderChip({ order }: { order: SupplierOrder }): ReactElement {
  const { t } = useTranslation();
  const state = getOrderState(order);
  return (
    <StatusChip {...ORDER_STATE_APPEARANCES[state]} label={t(`suppliers.orders.states.${state}`)} />
  );
}
