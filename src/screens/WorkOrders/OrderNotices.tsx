import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useHasRole, useSubmit } from '../../hooks';
import {
  useConfirmCustomerAccountMutation,
  useUpdateWorkOrderMutation,
  type OfficeView,
  type WorkOrderDetail,
} from '../../services/api/generated';
import { findStalledEstimate, isOrderOpen } from './orderState';

/** What the office has to know or decide about an order. */
export function OrderNotices({
  order,
  office,
}: {
  order: WorkOrderDetail;
  office: OfficeView;
}): ReactElement {
  const { t } = useTranslation();
  const isReception = useHasRole()('reception');
  const [updateWorkOrder] = useUpdateWorkOrderMutation();
  const [confirmAccount] = useConfirmCustomerAccountMutation();
  const dismissal = useSubmit(() =>
    updateWorkOrder({ id: order.id, workOrderUpdate: { is_possible_duplicate: false } }).unwrap(),
  );
  const confirmation = useSubmit(
    (userId: string) => confirmAccount({ id: order.customer_id, userId }).unwrap(),
    {
      successMessage: t('workOrders.account.confirmed'),
    },
  );
  const stalledEstimate = findStalledEstimate({ ...office, stage: order.stage });

  return (
    <>
      {office.cancellation_reason ? (
        <Notice
          tone="gray"
          title={t('workOrders.cancellation.noticeTitle')}
          message={office.cancellation_reason}
        />
      ) : null}
      {isReception && isOrderOpen(order) && order.is_possible_duplicate && (
        <Notice
          tone="amber"
          title={t('workOrders.duplicate.title')}
          message={t('workOrders.duplicate.message')}
          action={{ label: t('workOrders.duplicate.dismiss'), onPress: () => dismissal.submit() }}
        />
      )}
      {stalledEstimate && (
        <Notice
          tone="amber"
          title={t(`workOrders.stalledEstimates.${stalledEstimate}.title`)}
          message={t(`workOrders.stalledEstimates.${stalledEstimate}.message`)}
        />
      )}
      {isReception &&
        office.unconfirmed_accounts.map(({ user_id: userId, display_name: name, email }) => (
          <Notice
            key={userId}
            icon="person-circle-outline"
            title={t('workOrders.account.title', { customer: order.customer_name })}
            message={t('workOrders.account.message', { name, email })}
            action={{
              label: t('workOrders.account.confirm'),
              onPress: () => confirmation.submit(userId),
            }}
          />
        ))}
    </>
  );
}
