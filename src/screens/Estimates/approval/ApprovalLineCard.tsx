import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, RatingChip, Row, Stack } from '../../../components';
import { useFormatters } from '../../../hooks';
import type { ApprovalLine, PortalWorkshop } from '../../../services/api/generated';
import { ServerPhotoStrip } from '../../Portal/ServerPhotoStrip';
import { LineSummary } from '../lines/LineSummary';
import { describeLine, getLineTitle } from '../lines/lineText';

interface ApprovalLineCardProps {
  line: ApprovalLine;
  workshop: PortalWorkshop;
  /** The decision: its buttons, or its chip. */
  children: ReactNode;
}

export function ApprovalLineCard({
  line,
  workshop,
  children,
}: ApprovalLineCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(workshop);
  const { finding, line_total_with_tax: amountWithTax } = line;
  return (
    <Card>
      <LineSummary
        title={getLineTitle(line)}
        detail={describeLine(line, formatters)}
        amount={formatters.formatAmount(line.line_total)}
        amountDetail={
          amountWithTax
            ? t('estimates.approval.withTax', { amount: formatters.formatAmount(amountWithTax) })
            : undefined
        }
      />
      {finding && (
        <>
          <Row>
            <RatingChip rating={finding.rating} />
            <Stack flex>
              {finding.note ? <AppText variant="caption">{finding.note}</AppText> : null}
            </Stack>
          </Row>
          <ServerPhotoStrip photos={finding.photos} />
        </>
      )}
      {children}
    </Card>
  );
}
