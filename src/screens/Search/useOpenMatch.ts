import { useMode } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { getMatchId, type SearchGroup, type SearchMatch } from './matches';

export function useOpenMatch(): (match: SearchMatch) => void {
  const { navigate } = useAppNavigation();
  const isCustomer = useMode() === 'customer';
  const openers: Record<SearchGroup, (id: string) => void> = {
    work_orders: workOrderId =>
      navigate(isCustomer ? 'CustomerOrderDetail' : 'WorkOrderDetail', { workOrderId }),
    vehicles: vehicleId =>
      isCustomer
        ? navigate('CustomerOrders', { vehicleId })
        : navigate('VehicleDetail', { vehicleId }),
    customers: customerId => navigate('CustomerDetail', { customerId }),
    invoices: invoiceId =>
      navigate(isCustomer ? 'CustomerInvoiceDetail' : 'InvoiceDetail', { invoiceId }),
    parts: partId => navigate('PartDetail', { partId }),
  };
  return match => openers[match.group](getMatchId(match));
}
