import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Stack } from '../../../components';
import { spacing } from '../../../constants';

interface LineSummaryProps {
  title: string;
  amount: string;
  detail: string;
  /** Shown under `amount`. */
  amountDetail?: string;
  /** Dims the line and strikes out its amount, which the totals leave out. */
  isExcluded?: boolean;
}

/** A priced line whose title is never truncated, since a customer agrees to that text. */
export function LineSummary({
  title,
  amount,
  detail,
  amountDetail,
  isExcluded,
}: LineSummaryProps): ReactElement {
  const tone = isExcluded ? 'secondary' : 'primary';
  return (
    <Stack gap="none">
      <Row align="flex-start">
        <Stack flex>
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        </Stack>
        <AppText variant="bodyStrong" tone={tone} style={isExcluded && styles.excluded}>
          {amount}
        </AppText>
      </Row>
      <Row wrap gap="none" justify="space-between" style={styles.details}>
        <AppText variant="caption" tone="secondary" style={styles.detail}>
          {detail}
        </AppText>
        {amountDetail ? (
          <AppText variant="caption" tone="secondary">
            {amountDetail}
          </AppText>
        ) : null}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  excluded: { textDecorationLine: 'line-through' },
  details: { columnGap: spacing.sm },
  detail: { flexShrink: 1 },
});
