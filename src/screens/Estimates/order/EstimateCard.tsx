import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  DashedRule,
  Icon,
  Row,
  Stack,
  StatusChip,
  Summary,
} from '../../../components';
import { useFormatters, useWorkshop } from '../../../hooks';
import type { Estimate, EstimateLine, EstimateOverview } from '../../../services/api/generated';
import { joinDetails } from '../../../utils';
import { isBilledLine } from '../estimateStatus';
import { LineSummary } from '../lines/LineSummary';
import { describeLine, getLineTitle } from '../lines/lineText';
import { TotalsSummary } from '../TotalsSummary';
import { describeEstimate, getEstimateChip, getEstimateTitle } from './describeEstimate';

interface EstimateCardProps {
  overview: EstimateOverview;
  estimate: Estimate;
  /** The estimate's buttons. */
  children?: ReactNode;
}

function EstimateLineRow({ line }: { line: EstimateLine }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isExcluded = line.decision !== 'pending' && !isBilledLine(line);
  const exclusion = t(
    line.withdrawal_reason ? 'estimates.decisions.withdrawn' : 'estimates.decisions.declined',
  );
  return (
    <Row>
      {isBilledLine(line) && <Icon name="checkmark-circle" size={20} tone="green" />}
      {isExcluded && <Icon name="close-circle-outline" size={20} tone="secondary" />}
      <Stack flex>
        <LineSummary
          title={getLineTitle(line)}
          amount={formatters.formatAmount(line.line_total)}
          detail={
            isExcluded
              ? joinDetails(exclusion, line.withdrawal_reason)
              : describeLine(line, formatters)
          }
          isExcluded={isExcluded}
        />
      </Stack>
    </Row>
  );
}

export function EstimateCard({ overview, estimate, children }: EstimateCardProps): ReactElement {
  const workshop = useWorkshop();
  const formatters = useFormatters();
  return (
    <Card>
      <Stack gap="xs">
        <Summary
          title={getEstimateTitle(overview, estimate)}
          trailing={<StatusChip {...getEstimateChip(estimate)} />}
        />
        <AppText variant="caption" tone="secondary">
          {describeEstimate(estimate, formatters)}
        </AppText>
      </Stack>
      <DashedRule />
      {estimate.lines.map(line => (
        <EstimateLineRow key={line.id} line={line} />
      ))}
      <DashedRule />
      <TotalsSummary isCompact totals={estimate} workshop={workshop} taxRate={estimate.tax_rate} />
      {children}
    </Card>
  );
}
