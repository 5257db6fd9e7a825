import type { ReactElement } from 'react';
import { ListRow, RowValue, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { PortalInvoice } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
import { getDocumentChipProps } from '../Invoices/appearances';

export function PortalInvoiceRow({ invoice }: { invoice: PortalInvoice }): ReactElement {
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormatters(invoice.workshop);
  const vehicleTitle = formatVehicleTitle({ ...invoice.vehicle, year: null });
  const total = formatMoney(invoice.total);
  return (
    <ListRow
      title={invoice.number}
      subtitle={joinDetails(formatDate(invoice.issued_at), vehicleTitle)}
      accessibilityLabel={[invoice.number, vehicleTitle, total].join(', ')}
      trailing={
        <RowValue value={total}>
          <StatusChip {...getDocumentChipProps(invoice)} />
        </RowValue>
      }
      onPress={() => navigation.navigate('CustomerInvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
