import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen, useDisclosure } from '../../components';
import { ConfirmWriteSheet, QueryScreen } from '../../components/data';
import {
  amountSchema,
  DiscardGuard,
  FormDateTimeField,
  FormMoneyField,
  FormSelectField,
  FormTextField,
  optional,
  pickChangedFields,
  textSchema,
  useZodForm,
} from '../../forms';
import { useCurrencyFormat, useFormatters, usePagedQuery, useSubmit } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  api,
  useCreateSupplierBillMutation,
  useDeleteSupplierBillMutation,
  useGetSupplierBillQuery,
  useUpdateSupplierBillMutation,
  type SupplierBill,
} from '../../services/api/generated';
import { addDays, joinDetails } from '../../utils';
import { SupplierField } from '../Suppliers/SupplierField';
import { formatOrderNumber, getOrderTime } from '../Suppliers/supplierOrderState';

const DEFAULT_TERM_DAYS = 30;
const RECENT_ORDER_COUNT = 200;

export function SupplierBillFormScreen({ route }: RouteProps<'SupplierBillForm'>): ReactElement {
  const { t } = useTranslation();
  const { supplierBillId, supplier, order } = route.params ?? {};
  const query = useGetSupplierBillQuery(supplierBillId ? { id: supplierBillId } : skipToken);

  if (supplierBillId) {
    return (
      <QueryScreen title={t('expenses.bills.editTitle')} query={query} requiresFreshData>
        {bill => <SupplierBillForm bill={bill} />}
      </QueryScreen>
    );
  }
  return (
    <SupplierBillForm
      bill={{
        supplier_id: order?.supplier_id ?? supplier?.id,
        supplier_name: order?.supplier_name ?? supplier?.name,
        supplier_order_id: order?.id,
        amount: order?.total,
      }}
    />
  );
}

/** Edits `bill` if it has an id, and otherwise takes its fields as defaults. */
function SupplierBillForm({ bill }: { bill: Partial<SupplierBill> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney, formatShortDate, getToday, timeZone } = useFormatters();
  const deleteSheet = useDisclosure();
  const [createBill] = useCreateSupplierBillMutation();
  const [updateBill] = useUpdateSupplierBillMutation();
  const [deleteBill] = useDeleteSupplierBillMutation();
  const { id } = bill;

  const schema = z.object({
    supplier_id: textSchema(),
    supplier_order_id: optional(textSchema()),
    reference: textSchema(),
    amount: amountSchema(currencyFormat.minorUnits, { isPositive: true }),
    due_date: textSchema(),
  });
  const form = useZodForm(schema, {
    supplier_id: bill.supplier_id ?? '',
    supplier_order_id: bill.supplier_order_id ?? '',
    reference: bill.reference ?? '',
    amount: bill.amount ?? '',
    due_date: bill.due_date ?? addDays(getToday(), DEFAULT_TERM_DAYS),
  });
  const supplierId = form.watch('supplier_id');
  const orderList = usePagedQuery(
    api.endpoints.listSupplierOrders,
    supplierId ? { supplierId, limit: RECENT_ORDER_COUNT } : skipToken,
  );
  const orders = orderList.items?.filter(order => order.ordered_at) ?? [];

  const { submit, isSubmitting } = useSubmit(
    async (supplierBillInput: z.output<typeof schema>) => {
      const request = id
        ? updateBill({ id, supplierBillUpdate: pickChangedFields(form, supplierBillInput) })
        : createBill({ supplierBillInput });
      await request.unwrap();
      navigation.goBack();
    },
    { form, successMessage: t('expenses.bills.saved') },
  );

  function fillAmountFromOrder(orderId: string): void {
    const order = orders.find(item => item.id === orderId);
    if (order && !form.getValues('amount')) form.setValue('amount', order.total);
  }

  return (
    <Screen
      title={t(id ? 'expenses.bills.editTitle' : 'expenses.bills.newTitle')}
      actions={
        id
          ? [
              {
                icon: 'trash-outline',
                label: t('expenses.bills.delete'),
                onPress: deleteSheet.open,
              },
            ]
          : []
      }
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <SupplierField
        form={form}
        name="supplier_id"
        defaultName={bill.supplier_name}
        onChange={() => form.setValue('supplier_order_id', '')}
      />
      {orders.length > 0 && (
        <FormSelectField
          form={form}
          name="supplier_order_id"
          icon="cart-outline"
          isOptional
          label={t('suppliers.orders.detailTitle')}
          options={orders.map(order => ({
            value: order.id,
            label: formatOrderNumber(order.number),
            description: joinDetails(
              formatMoney(order.total),
              formatShortDate(getOrderTime(order)),
            ),
          }))}
          onSelect={fillAmountFromOrder}
        />
      )}
      <FormTextField
        form={form}
        name="reference"
        kind="code"
        next="amount"
        label={t('expenses.bills.reference')}
        hint={t('expenses.bills.referenceHint')}
      />
      <FormMoneyField
        form={form}
        name="amount"
        isLarge
        label={t('common.labels.amount')}
        hint={t('expenses.bills.amountHint')}
        {...currencyFormat}
      />
      <FormDateTimeField
        form={form}
        name="due_date"
        mode="date"
        timeZone={timeZone}
        label={t('expenses.bills.dueDate')}
      />
      <DiscardGuard
        isDirty={form.formState.isDirty && !isSubmitting && !deleteSheet.sheetProps.isVisible}
      />
      {id && (
        <ConfirmWriteSheet
          {...deleteSheet.sheetProps}
          title={t('expenses.bills.deleteTitle', { reference: bill.reference })}
          message={t('expenses.bills.deleteMessage')}
          confirmLabel={t('expenses.bills.delete')}
          successMessage={t('expenses.bills.deleted')}
          isDestructive
          onConfirm={async () => {
            await deleteBill({ id }).unwrap();
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
