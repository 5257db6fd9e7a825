import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  DashedRule,
  HeroAmount,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
  Summary,
  type ListRowProps,
} from '../../components';
import { useDeviceServices } from '../../device';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { SupplierOrderDetail, SupplierOrderLine } from '../../services/api/generated';
import { formatNumber, formatPhone, joinDetails } from '../../utils';
import { formatQuantity } from '../Parts/quantities';
import { SupplierOrderChip } from './SupplierOrderChip';

function getLineAppearance(line: SupplierOrderLine): Pick<ListRowProps, 'icon' | 'tone'> {
  if (line.received_qty === line.qty) return { icon: 'checkmark', tone: 'green' };
  if (Number(line.received_qty) > 0) return { icon: 'hourglass-outline', tone: 'amber' };
  return { icon: 'cube-outline', tone: 'violet' };
}

/** An order's total, supplier and lines. */
export function SupplierOrderSummary({ order }: { order: SupplierOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { links } = useDeviceServices();
  const currencyFormat = useCurrencyFormat();
  const { formatAmount } = useFormatters();
  const phone = order.supplier_phone;

  function describeLine({ part, qty, received_qty: receivedQty, cost }: SupplierOrderLine): string {
    const orderedQty = formatQuantity(qty, part.unit);
    const isReceiving = order.is_partly_received || order.status === 'received';
    return joinDetails(
      part.sku,
      isReceiving
        ? t('suppliers.orders.receivedOf', { received: formatNumber(receivedQty), qty: orderedQty })
        : t('invoices.bill.unitPrice', { qty: orderedQty, price: formatAmount(cost) }),
    );
  }

  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <HeroAmount label={t('common.labels.total')} amount={order.total} {...currencyFormat} />
          <SupplierOrderChip order={order} />
        </Row>
        <DashedRule />
        <Summary
          leading={<Avatar name={order.supplier_name} />}
          title={order.supplier_name}
          subtitle={formatPhone(phone)}
          trailing={
            phone && (
              <IconButton
                variant="muted"
                icon="call-outline"
                label={t('common.actions.call')}
                onPress={() => links.dialPhoneNumber(phone)}
              />
            )
          }
        />
      </Card>
      <Section
        title={t('suppliers.orders.parts')}
        detail={t('suppliers.orders.lineCount', { count: order.line_count })}
      >
        <RowGroup>
          {order.lines.map(line => (
            <ListRow
              key={line.id}
              {...getLineAppearance(line)}
              title={getLocalizedName(line.part)}
              subtitle={describeLine(line)}
              value={formatAmount(line.total)}
              hasChevron={false}
              onPress={() => navigation.navigate('PartDetail', { partId: line.part_id })}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
