import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type Disclosure } from '../../components';
import type { EstimateCustomer } from '../../services/api/generated';
import type { DeliveryMethod } from './useEstimateDelivery';

type DeliverySheetProps = Disclosure['sheetProps'] & {
  customer: EstimateCustomer;
  /** Warns that the earlier link stops working. */
  isResend?: boolean;
  onSelect(method: DeliveryMethod): void;
  onRecordResponse?(): void;
};

export function DeliverySheet({
  customer,
  isResend,
  onSelect,
  onRecordResponse,
  ...sheetProps
}: DeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('estimates.delivery.title', { name: customer.name })}
      subtitle={t(isResend ? 'estimates.delivery.resendSubtitle' : 'estimates.delivery.subtitle')}
      actions={[
        {
          icon: 'share-outline',
          label: t('estimates.delivery.share'),
          description: t('estimates.delivery.shareDescription'),
          onPress: () => onSelect('share'),
        },
        {
          icon: 'mail-outline',
          label: t('estimates.delivery.email'),
          description: customer.email ?? t('estimates.delivery.noEmail'),
          isDisabled: !customer.email,
          onPress: () => onSelect('email'),
        },
        onRecordResponse && {
          icon: 'chatbubbles-outline',
          label: t('estimates.record.title'),
          description: t('estimates.delivery.recordDescription'),
          onPress: onRecordResponse,
        },
      ]}
    />
  );
}
