import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type Action } from '../../components';
import { getLocalizedName } from '../../i18n';
import type { InvoicePreview, PartDiscrepancy } from '../../services/api/generated';
import { formatNumber, formatPercent } from '../../utils';
import { useIssuePartsAction } from './useIssuePartsAction';

interface PreviewWarningsProps {
  workOrderId: string;
  preview: InvoicePreview;
}

export function PreviewWarnings({ workOrderId, preview }: PreviewWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { warnings } = preview;
  const issueAction = useIssuePartsAction(workOrderId, warnings.unissued_parts);

  function renderParts(
    title: string,
    parts: PartDiscrepancy[],
    action?: Action,
  ): ReactElement | false {
    const lines = parts.map(part =>
      t('parts.quantityOfPart', { qty: formatNumber(part.qty), name: getLocalizedName(part) }),
    );
    return (
      lines.length > 0 && (
        <Notice tone="amber" title={title} message={lines.join('\n')} action={action} />
      )
    );
  }

  return (
    <>
      {renderParts(t('invoices.preview.unissuedParts'), warnings.unissued_parts, issueAction)}
      {renderParts(t('invoices.preview.unbilledParts'), warnings.unbilled_parts)}
      {warnings.approved_tax_rate ? (
        <Notice
          tone="amber"
          title={t('invoices.preview.rateChangedTitle')}
          message={t('invoices.preview.rateChanged', {
            approved: formatPercent(warnings.approved_tax_rate),
            current: formatPercent(preview.tax_rate),
          })}
        />
      ) : null}
    </>
  );
}
