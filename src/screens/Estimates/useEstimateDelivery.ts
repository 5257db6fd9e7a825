import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useSendEstimateMutation, type EstimateOverview } from '../../services/api/generated';
import { useCustomerMessages } from '../Invoices/useCustomerMessages';

export type DeliveryMethod = 'share' | 'email';

interface EstimateDelivery {
  /** Makes a new approval link, and emails it or opens the share sheet with it. */
  deliverEstimate(estimateId: string, method: DeliveryMethod): Promise<void>;
  shareLink(url: string, total: string): Promise<void>;
}

export function useEstimateDelivery(
  workOrderId: string,
  { customer, vehicle }: EstimateOverview,
): EstimateDelivery {
  const { t } = useTranslation();
  const { shareCustomerMessage } = useCustomerMessages();
  const [sendEstimate] = useSendEstimateMutation();

  async function shareLink(url: string, total: string): Promise<void> {
    const { locale, name: customerName } = customer;
    await shareCustomerMessage({ kind: 'estimate', locale, customerName, vehicle, total, url });
  }

  async function deliverEstimate(estimateId: string, method: DeliveryMethod): Promise<void> {
    const estimateDelivery = { send_email: method === 'email' };
    const link = await sendEstimate({ id: workOrderId, estimateId, estimateDelivery }).unwrap();
    if (method === 'share') await shareLink(link.approval_url, link.total);
    else showToast(t('estimates.delivery.emailed', { email: customer.email }));
  }

  return { deliverEstimate, shareLink };
}
