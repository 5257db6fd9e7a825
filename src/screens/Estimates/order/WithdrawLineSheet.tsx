import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Disclosure } from '../../../components';
import {
  useWithdrawEstimateLineMutation,
  type EstimateLine,
} from '../../../services/api/generated';
import { ReasonSheet } from '../../Invoices/ReasonSheet';
import { getLineTitle } from '../lines/lineText';

type WithdrawLineSheetProps = Disclosure['sheetProps'] & {
  workOrderId: string;
  line: EstimateLine;
};

export function WithdrawLineSheet({
  workOrderId,
  line,
  ...sheetProps
}: WithdrawLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const [withdrawLine] = useWithdrawEstimateLineMutation();
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('estimates.withdrawLine.action', { title: getLineTitle(line) })}
      subtitle={t('estimates.withdrawLine.message')}
      submitLabel={t('estimates.withdrawLine.confirm')}
      successMessage={t('estimates.withdrawLine.saved')}
      onSubmit={lineWithdrawal =>
        withdrawLine({ id: workOrderId, lineId: line.id, lineWithdrawal }).unwrap()
      }
    />
  );
}
