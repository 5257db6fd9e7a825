import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, RowValue, Section } from '../../components';
import { useFormatters } from '../../hooks';
import type { Report } from '../../services/api/generated';
import { formatPercent } from '../../utils';
import { ChangeChip } from './ChangeChip';

const FIGURES = [
  { field: 'average_invoice', label: 'averageInvoice', icon: 'receipt-outline', tone: 'blue' },
  { field: 'approval_rate', label: 'approvalRate', icon: 'thumbs-up-outline', tone: 'green' },
  { field: 'parts_margin', label: 'partsMargin', icon: 'cube-outline', tone: 'violet' },
] as const;

const MISSING_VALUE = '–';

export function PerformanceSection({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <Section title={t('reports.performance.title')}>
      <RowGroup>
        {FIGURES.map(({ field, label, ...appearance }) => {
          const formatValue = field === 'approval_rate' ? formatPercent : formatAmount;
          const [current, previous] = [report[field], report.previous[field]];
          return (
            <ListRow
              key={field}
              {...appearance}
              title={t(`reports.performance.${label}`)}
              subtitle={
                previous && t('reports.comparison.previous', { value: formatValue(previous) })
              }
              trailing={
                <RowValue value={current ? formatValue(current) : MISSING_VALUE}>
                  {current && previous ? (
                    <ChangeChip current={current} previous={previous} />
                  ) : null}
                </RowValue>
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
