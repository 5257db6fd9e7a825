import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../constants';

export interface ProgressSegmentsProps {
  current: number;
  total: number;
  isOnBrand?: boolean;
}

const MAX_SEGMENT_COUNT = 12;

/** One segment per step. Above `MAX_SEGMENT_COUNT` steps, segments fill in proportion. */
export function ProgressSegments({
  current,
  total,
  isOnBrand,
}: ProgressSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const filledCount = Math.max(Math.sign(current), Math.floor((current * segmentCount) / total));
  const filledStyle = isOnBrand ? styles.filledOnBrand : styles.filled;
  const emptyStyle = isOnBrand ? styles.emptyOnBrand : styles.empty;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.labels.progress', { current, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      style={styles.track}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount ? filledStyle : emptyStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
  filled: { backgroundColor: colors.brand },
  empty: { backgroundColor: colors.border },
  filledOnBrand: { backgroundColor: colors.onBrand },
  emptyOnBrand: { backgroundColor: colors.onBrandTrack },
}));
