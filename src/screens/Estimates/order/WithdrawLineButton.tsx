import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PickerSheet, useDisclosure, useRecordDisclosure } from '../../../components';
import { useFormatters } from '../../../hooks';
import { useWithdrawEstimateLineMutation, type Estimate } from '../../../services/api/generated';
import { ReasonSheet } from '../../Invoices/ReasonSheet';
import { isBilledLine } from '../estimateStatus';
import { getLineTitle } from '../lines/lineText';

interface WithdrawLineButtonProps {
  workOrderId: string;
  estimate: Estimate;
}

/** Picks an approved line of `estimate`, then asks for the reason of its withdrawal. */
export function WithdrawLineButton({
  workOrderId,
  estimate,
}: WithdrawLineButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const picker = useDisclosure();
  const reasonSheet = useRecordDisclosure<string>();
  const [withdrawLine] = useWithdrawEstimateLineMutation();
  const billedLines = estimate.lines.filter(isBilledLine);
  const line = estimate.lines.find(({ id }) => id === reasonSheet.record);
  return (
    <>
      {billedLines.length > 0 && (
        <Button
          isCompact
          variant="outline"
          icon="remove-circle-outline"
          label={t('estimates.withdrawLine.choose')}
          onPress={picker.open}
        />
      )}
      <PickerSheet
        {...picker.sheetProps}
        title={t('estimates.withdrawLine.choose')}
        options={billedLines.map(billedLine => ({
          value: billedLine.id,
          label: getLineTitle(billedLine),
          description: formatAmount(billedLine.line_total),
        }))}
        onSelect={reasonSheet.open}
      />
      {line && (
        <ReasonSheet
          {...reasonSheet.sheetProps}
          title={t('estimates.withdrawLine.action', { title: getLineTitle(line) })}
          subtitle={t('estimates.withdrawLine.message')}
          submitLabel={t('estimates.withdrawLine.confirm')}
          successMessage={t('estimates.withdrawLine.saved')}
          onSubmit={lineWithdrawal =>
            withdrawLine({ id: workOrderId, lineId: line.id, lineWithdrawal }).unwrap()
          }
        />
      )}
    </>
  );
}
