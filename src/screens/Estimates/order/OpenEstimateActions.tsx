import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button, IconButton, Row, useDisclosure } from '../../../components';
import { ConfirmWriteSheet } from '../../../components/data';
import { useSubmit } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import {
  useWithdrawEstimateMutation,
  type Estimate,
  type EstimateOverview,
} from '../../../services/api/generated';
import { DeliverySheet } from '../DeliverySheet';
import { useEstimateDelivery, type DeliveryMethod } from '../useEstimateDelivery';
import { getEstimateTitle } from './describeEstimate';

interface OpenEstimateActionsProps {
  workOrderId: string;
  overview: EstimateOverview;
  estimate: Estimate;
}

/** What reception can do with a draft, or with an estimate that has no answer yet. */
export function OpenEstimateActions({
  workOrderId,
  overview,
  estimate,
}: OpenEstimateActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const deliverySheet = useDisclosure();
  const withdrawalPrompt = useDisclosure();
  const { deliverEstimate, shareLink } = useEstimateDelivery(workOrderId, overview);
  const [withdrawEstimate] = useWithdrawEstimateMutation();
  const delivery = useSubmit((method: DeliveryMethod) => deliverEstimate(estimate.id, method));

  const isDraft = estimate.status === 'draft';
  const removal = isDraft ? 'deleteDraft' : 'withdraw';
  const { approval_url: approvalUrl } = overview;
  const openResponseForm = (): void => navigation.navigate('RecordResponse', { workOrderId });

  return (
    <Row>
      <Button
        isCompact
        variant="outline"
        label={t('estimates.record.title')}
        onPress={openResponseForm}
      />
      <Button
        flex
        isCompact
        variant="tinted"
        label={t(isDraft ? 'common.actions.send' : 'estimates.order.resend')}
        isLoading={delivery.isSubmitting}
        onPress={deliverySheet.open}
      />
      <IconButton
        variant="muted"
        icon="ellipsis-horizontal"
        label={t('estimates.order.more')}
        onPress={menu.open}
      />
      <ActionSheet
        {...menu.sheetProps}
        title={getEstimateTitle(overview, estimate)}
        actions={[
          {
            icon: 'create-outline',
            label: t('common.actions.edit'),
            onPress: () => navigation.navigate('EstimateEditor', { workOrderId }),
          },
          approvalUrl
            ? {
                icon: 'share-outline',
                label: t('estimates.order.shareAgain'),
                onPress: () => shareLink(approvalUrl, estimate.total),
              }
            : null,
          {
            icon: 'trash-outline',
            label: t(`estimates.${removal}.action`),
            isDestructive: true,
            onPress: withdrawalPrompt.open,
          },
        ]}
      />
      <DeliverySheet
        {...deliverySheet.sheetProps}
        customer={overview.customer}
        isResend={!isDraft}
        onSelect={delivery.submit}
      />
      <ConfirmWriteSheet
        {...withdrawalPrompt.sheetProps}
        isDestructive
        title={t(`estimates.${removal}.title`)}
        message={t(`estimates.${removal}.message`)}
        confirmLabel={t(`estimates.${removal}.action`)}
        onConfirm={() =>
          withdrawEstimate({ id: workOrderId, estimateId: estimate.id, emptyBody: {} }).unwrap()
        }
      />
    </Row>
  );
}
