import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { getLocalizedName } from '../../i18n';
import type { InvoicePreview, PartDiscrepancy } from '../../services/api/generated';
import { formatNumber, formatPercent } from '../../utils';

export function PreviewWarnings({ preview }: { preview: InvoicePreview }): ReactElement {
  const { t } = useTranslation();
  const { warnings } = preview;

  function renderParts(title: string, parts: PartDiscrepancy[]): ReactElement | false {
    const lines = parts.map(part =>
      t('parts.quantityOfPart', { qty: formatNumber(part.qty), name: getLocalizedName(part) }),
    );
    return lines.length > 0 && <Notice tone="amber" title={title} message={lines.join('\n')} />;
  }

  return (
    <>
      {renderParts(t('invoices.preview.unissuedParts'), warnings.unissued_parts)}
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
