import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  Notice,
  Row,
  Screen,
  useDisclosure,
  type Action,
} from '../../components';
import { ConfirmWriteSheet, QueryScreen } from '../../components/data';
import { useFormatters, useHasRole } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useDeletePayrollEntryMutation,
  useGetPayrollEntryQuery,
  usePayPayrollEntryMutation,
  useReopenPayrollEntryMutation,
  type PayrollEntry,
} from '../../services/api/generated';
import { useServerDocument } from '../Invoices/useServerDocument';
import { AdjustPaySheet } from './AdjustPaySheet';
import { PayslipCard } from './PayslipCard';
import { describePayslipDocument } from './payslipDocument';

export function PayrollEntryScreen({ route }: RouteProps<'PayrollEntry'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetPayrollEntryQuery({ id: route.params.payrollEntryId });
  return (
    <QueryScreen title={t('expenses.payroll.payslip')} query={query}>
      {entry => <EntryDetail entry={entry} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function EntryDetail({
  entry,
  onRefresh,
}: {
  entry: PayrollEntry;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = useHasRole()('owner');
  const { formatMoney, formatMonth } = useFormatters();
  const { shareDocument, printDocument, isPreparing } = useServerDocument();
  const menu = useDisclosure();
  const adjustSheet = useDisclosure();
  const paySheet = useDisclosure();
  const reopenSheet = useDisclosure();
  const removeSheet = useDisclosure();
  const [payEntry] = usePayPayrollEntryMutation();
  const [reopenEntry] = useReopenPayrollEntryMutation();
  const [deleteEntry] = useDeletePayrollEntryMutation();
  const { id, display_name: name } = entry;
  const isPaid = Boolean(entry.paid_at);

  const payslip = describePayslipDocument(entry);
  const shareAction: Action = {
    icon: 'share-outline',
    label: t('expenses.payroll.sharePayslip'),
    onPress: () => shareDocument(payslip),
  };

  const footer = isPaid ? (
    <Button {...shareAction} isLoading={isPreparing} />
  ) : (
    <Row>
      <Button
        flex
        variant="outline"
        label={t('expenses.payroll.adjust')}
        onPress={adjustSheet.open}
      />
      <Button
        flex
        icon="checkmark"
        label={t('expenses.payroll.markPaid')}
        onPress={paySheet.open}
      />
    </Row>
  );

  return (
    <Screen
      title={t('expenses.payroll.payslip')}
      subtitle={formatMonth(entry.month)}
      actions={[
        { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
      ]}
      footer={footer}
      onRefresh={onRefresh}
    >
      <PayslipCard entry={entry} />
      {isPaid && (
        <Notice
          tone="gray"
          icon="lock-closed-outline"
          message={t('expenses.payroll.lockedNotice')}
        />
      )}
      <AdjustPaySheet {...adjustSheet.sheetProps} entry={entry} />
      <ActionSheet
        {...menu.sheetProps}
        title={name}
        actions={[
          !isPaid && shareAction,
          {
            icon: 'print-outline',
            label: t('common.actions.print'),
            onPress: () => printDocument(payslip),
          },
          isPaid &&
            isOwner && {
              icon: 'lock-open-outline',
              label: t('expenses.payroll.reopen'),
              onPress: reopenSheet.open,
            },
          !isPaid && {
            icon: 'trash-outline',
            label: t('expenses.payroll.remove'),
            isDestructive: true,
            onPress: removeSheet.open,
          },
        ]}
      />
      <ConfirmWriteSheet
        {...paySheet.sheetProps}
        title={t('expenses.payroll.payTitle', { name })}
        message={t('expenses.payroll.payMessage', { amount: formatMoney(entry.net) })}
        confirmLabel={t('expenses.payroll.confirmPayment')}
        successMessage={t('expenses.payroll.markedPaid')}
        onConfirm={() => payEntry({ id }).unwrap()}
      />
      <ConfirmWriteSheet
        {...reopenSheet.sheetProps}
        title={t('expenses.payroll.reopenTitle', { name })}
        message={t('expenses.payroll.reopenMessage')}
        confirmLabel={t('expenses.payroll.reopen')}
        successMessage={t('expenses.payroll.reopened')}
        onConfirm={() => reopenEntry({ id }).unwrap()}
      />
      <ConfirmWriteSheet
        {...removeSheet.sheetProps}
        title={t('expenses.payroll.removeTitle', { name })}
        message={t('expenses.payroll.removeMessage')}
        confirmLabel={t('common.actions.remove')}
        successMessage={t('expenses.payroll.removed')}
        isDestructive
        onConfirm={async () => {
          await deleteEntry({ id }).unwrap();
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
