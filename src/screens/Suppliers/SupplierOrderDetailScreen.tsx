import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  Notice,
  Row,
  Screen,
  useDisclosure,
  useRecordDisclosure,
} from '../../components';
import { ConfirmWriteSheet, QueryScreen } from '../../components/data';
import { useDeviceServices } from '../../device';
import { useFormatters, useSubmit, useWorkshop } from '../../hooks';
import { useAppNavigation, useCanOpen, type RouteProps } from '../../navigation';
import {
  useCancelSupplierOrderMutation,
  useCloseSupplierOrderMutation,
  useGetSupplierOrderQuery,
  useSubmitSupplierOrderMutation,
  type SupplierOrderDetail,
  type SupplierOrderLine,
} from '../../services/api/generated';
import { listOutstandingLines } from './orderLines';
import { buildOrderMessage } from './orderMessage';
import { ReceiveDeliverySheet } from './ReceiveDeliverySheet';
import { formatOrderNumber, getOrderTime } from './supplierOrderState';
import { SupplierOrderSummary } from './SupplierOrderSummary';

export function SupplierOrderDetailScreen({
  route,
}: RouteProps<'SupplierOrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetSupplierOrderQuery({ id: route.params.supplierOrderId });
  return (
    <QueryScreen title={t('suppliers.orders.detailTitle')} query={query}>
      {order => <OrderDetail order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function OrderDetail({
  order,
  onRefresh,
}: {
  order: SupplierOrderDetail;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const workshop = useWorkshop();
  const { sharing } = useDeviceServices();
  const { formatDateTime } = useFormatters();
  const menu = useDisclosure();
  const endSheet = useRecordDisclosure<'close' | 'cancel'>();
  const deliverySheet = useRecordDisclosure<SupplierOrderLine[]>();
  const [submitOrder] = useSubmitSupplierOrderMutation();
  const [closeOrder] = useCloseSupplierOrderMutation();
  const [cancelOrder] = useCancelSupplierOrderMutation();

  const { id, status } = order;
  const number = formatOrderNumber(order.number);
  const isOpen = status === 'draft' || status === 'ordered';
  const ending = order.is_partly_received ? 'close' : 'cancel';
  const submission = useSubmit(() => submitOrder({ id }).unwrap(), {
    successMessage: t('suppliers.orders.submitted'),
  });
  const share = useSubmit(() => sharing.shareText(buildOrderMessage(order, workshop.name)));
  const addBillAction = canOpen('SupplierBillForm') && {
    icon: 'receipt-outline' as const,
    label: t('expenses.bills.add'),
    onPress: () => navigation.navigate('SupplierBillForm', { order }),
  };

  const footers = {
    draft: (
      <Row>
        <Button
          variant="outline"
          icon="create-outline"
          label={t('common.actions.edit')}
          onPress={() => navigation.navigate('SupplierOrderForm', { supplierOrderId: id })}
        />
        <Button
          flex
          icon="paper-plane-outline"
          label={t('suppliers.orders.submit')}
          isLoading={submission.isSubmitting}
          onPress={submission.submit}
        />
      </Row>
    ),
    ordered: (
      <Button
        icon="download-outline"
        label={t('suppliers.delivery.title')}
        onPress={() => deliverySheet.open(listOutstandingLines(order))}
      />
    ),
    received: addBillAction ? <Button {...addBillAction} /> : undefined,
    cancelled: undefined,
  };
  const shareAction = {
    icon: 'share-outline' as const,
    label: t('suppliers.orders.share'),
    onPress: share.submit,
  };
  const menuAction = {
    icon: 'ellipsis-horizontal' as const,
    label: t('common.actions.more'),
    onPress: menu.open,
  };

  return (
    <Screen
      title={number}
      subtitle={t(`suppliers.orders.timeline.${status}`, {
        time: formatDateTime(getOrderTime(order)),
      })}
      actions={isOpen ? [shareAction, menuAction] : []}
      footer={footers[status]}
      onRefresh={onRefresh}
    >
      <SupplierOrderSummary order={order} />
      {status === 'ordered' && !order.is_partly_received && (
        <Notice
          tone="blue"
          message={t('suppliers.orders.shareHint')}
          action={{ label: t('common.actions.share'), onPress: share.submit }}
        />
      )}
      <ActionSheet
        {...menu.sheetProps}
        title={number}
        actions={[
          status === 'ordered' && addBillAction,
          {
            icon: 'close-circle-outline',
            label: t(`suppliers.orders.${ending}.action`),
            isDestructive: true,
            onPress: () => endSheet.open(ending),
          },
        ]}
      />
      {endSheet.record && (
        <ConfirmWriteSheet
          {...endSheet.sheetProps}
          title={t(`suppliers.orders.${endSheet.record}.title`, { number })}
          message={t(`suppliers.orders.${endSheet.record}.message`)}
          confirmLabel={t(`suppliers.orders.${endSheet.record}.action`)}
          cancelLabel={t('suppliers.orders.keep')}
          successMessage={t(`suppliers.orders.${endSheet.record}.done`)}
          isDestructive
          onConfirm={() =>
            (endSheet.record === 'close' ? closeOrder : cancelOrder)({ id }).unwrap()
          }
        />
      )}
      {deliverySheet.record && (
        <ReceiveDeliverySheet
          {...deliverySheet.sheetProps}
          orderId={id}
          lines={deliverySheet.record}
        />
      )}
    </Screen>
  );
}
