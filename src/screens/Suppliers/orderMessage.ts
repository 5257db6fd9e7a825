import { getLocalizedName, i18n } from '../../i18n';
import type { SupplierOrderDetail } from '../../services/api/generated';
import { formatQuantity } from '../Parts/quantities';
import { formatOrderNumber } from './supplierOrderState';

/** Writes the order as a message to its supplier. It leaves out costs, which the supplier quotes. */
export function buildOrderMessage(order: SupplierOrderDetail, workshopName: string): string {
  const lines = order.lines.map(({ part, qty }, index) =>
    i18n.t('suppliers.message.line', {
      position: index + 1,
      name: getLocalizedName(part),
      sku: part.sku,
      qty: formatQuantity(qty, part.unit),
    }),
  );
  const heading = i18n.t('suppliers.message.heading', {
    supplier: order.supplier_name,
    workshop: workshopName,
    number: formatOrderNumber(order.number),
  });
  return [heading, lines.join('\n'), i18n.t('suppliers.message.closing')].join('\n\n');
}
