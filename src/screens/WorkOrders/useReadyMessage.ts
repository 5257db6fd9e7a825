import type { WorkOrderSummary } from '../../services/api/generated';
import { useCustomerMessages } from '../Invoices/useCustomerMessages';

type ReadyOrder = Pick<
  WorkOrderSummary,
  'customer_locale' | 'customer_name' | 'vehicle' | 'payment_state' | 'balance'
>;

/** Returns a function that shares the "your car is ready" message, in the customer's language. */
export function useReadyMessage(): (order: ReadyOrder) => unknown {
  const { shareCustomerMessage } = useCustomerMessages();
  return order =>
    shareCustomerMessage({
      kind: 'vehicleReady',
      locale: order.customer_locale,
      customerName: order.customer_name,
      vehicle: order.vehicle,
      balance: order.payment_state === 'unpaid' ? (order.balance ?? undefined) : undefined,
    });
}
