import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { AppText, Card, Row } from '../../components';
import { createThemedStyles, radii, useTheme } from '../../constants';
import { useGetImportProgressQuery } from '../../services/api/generated';
import { formatNumber, formatPercent } from '../../utils';

const POLLING_INTERVAL_MS = 400;
const WIDTH_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'width',
  transitionDuration: POLLING_INTERVAL_MS,
};

/** Polls the import that was sent with `progressKey`. */
export function ImportProgressCard({ progressKey }: { progressKey: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { data } = useGetImportProgressQuery(
    { progressKey },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const processedCount = data?.processed_row_count ?? 0;
  const totalCount = data?.total_row_count ?? 0;
  const percentage = totalCount > 0 ? Math.floor((100 * processedCount) / totalCount) : 0;
  const label =
    totalCount > 0
      ? t('dataTransfer.progress.rows', {
          current: formatNumber(processedCount),
          total: formatNumber(totalCount),
        })
      : t('dataTransfer.progress.reading');

  return (
    <Card>
      <Row justify="space-between">
        <AppText variant="display">{formatPercent(percentage)}</AppText>
        <ActivityIndicator aria-hidden color={colors.brand} />
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <Animated.View
          style={[styles.fill, { width: `${percentage}%` }, !isMotionReduced && WIDTH_TRANSITION]}
        />
      </View>
      <AppText tone="secondary">{label}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.brand },
}));
