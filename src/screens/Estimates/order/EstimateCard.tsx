import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  DashedRule,
  Icon,
  IconButton,
  Row,
  Stack,
  StatusChip,
  Summary,
} from '../../../components';
import { useFormatters, useWorkshop } from '../../../hooks';
import type { Estimate, EstimateLine, EstimateOverview } from '../../../services/api/generated';
import { joinDetails } from '../../../utils';
import { describeLine, getLineTitle } from '../lines/lineText';
import { TotalsSummary } from '../TotalsSummary';
import { describeEstimate, getEstimateChip, getEstimateTitle } from './describeEstimate';

interface EstimateLineRowProps {
  line: EstimateLine;
  /** Offered on approved lines. */
  onWithdrawLine?(line: EstimateLine): void;
}

interface EstimateCardProps extends Pick<EstimateLineRowProps, 'onWithdrawLine'> {
  overview: EstimateOverview;
  estimate: Estimate;
  /** The estimate's buttons. */
  children?: ReactNode;
}

function EstimateLineRow({ line, onWithdrawLine }: EstimateLineRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const title = getLineTitle(line);
  const amount = formatters.formatAmount(line.line_total);

  if (line.decision === 'declined' || line.withdrawal_reason) {
    const status = t(
      line.withdrawal_reason ? 'estimates.decisions.withdrawn' : 'estimates.decisions.declined',
    );
    return (
      <Summary
        leading={<Icon name="close-circle-outline" size={20} tone="secondary" />}
        title={title}
        titleTone="secondary"
        subtitle={joinDetails(status, amount, line.withdrawal_reason)}
      />
    );
  }
  const isApproved = line.decision === 'approved';
  return (
    <Row gap="xs">
      <Stack flex>
        <Summary
          leading={isApproved ? <Icon name="checkmark-circle" size={20} tone="green" /> : undefined}
          title={title}
          subtitle={describeLine(line, formatters)}
          value={amount}
        />
      </Stack>
      {isApproved && onWithdrawLine && (
        <IconButton
          icon="remove-circle-outline"
          label={t('estimates.withdrawLine.action', { title })}
          onPress={() => onWithdrawLine(line)}
        />
      )}
    </Row>
  );
}

export function EstimateCard({
  overview,
  estimate,
  onWithdrawLine,
  children,
}: EstimateCardProps): ReactElement {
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
        <EstimateLineRow key={line.id} line={line} onWithdrawLine={onWithdrawLine} />
      ))}
      <DashedRule />
      <TotalsSummary isCompact totals={estimate} workshop={workshop} taxRate={estimate.tax_rate} />
      {children}
    </Card>
  );
}
