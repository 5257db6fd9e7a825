import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals, type PricedLine } from '../../../utils';
import { TotalsSummary, type PricingWorkshop } from '../TotalsSummary';

interface DecisionTotalsProps {
  approvedLines: PricedLine[];
  lineCount: number;
  workshop: PricingWorkshop;
  taxRate: string;
}

/** The running total of the lines that are approved so far. */
export function DecisionTotals({
  approvedLines,
  lineCount,
  workshop,
  taxRate,
}: DecisionTotalsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TotalsSummary
      totals={calculateTotals(approvedLines, taxRate, workshop.minor_units)}
      workshop={workshop}
      taxRate={taxRate}
      subtotalLabel={t('estimates.approval.approvedCount', {
        approved: approvedLines.length,
        total: lineCount,
      })}
    />
  );
}
