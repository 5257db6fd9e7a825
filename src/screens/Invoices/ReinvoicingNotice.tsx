import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useHasRole } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useListInvoicesQuery } from '../../services/api/generated';

/** After a void, says where the lines are corrected, since the preview cannot change them. */
export function ReinvoicingNotice({ workOrderId }: { workOrderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCorrectLines = useHasRole()('reception');
  const documents = useListInvoicesQuery({ workOrderId }).currentData?.items;
  if (!documents?.some(({ kind, status }) => kind === 'final' && status === 'void')) return null;

  const correctAction = {
    label: t('invoices.preview.correctLines'),
    onPress: () => navigation.push('WorkOrderDetail', { workOrderId, tab: 'money' }),
  };
  return (
    <Notice
      message={t(`invoices.preview.${canCorrectLines ? 'reinvoicing' : 'reinvoicingByReception'}`)}
      action={canCorrectLines ? correctAction : undefined}
    />
  );
}
