import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../constants';
import { AppText } from '../primitives/AppText';
import { PressableScale } from '../primitives/PressableScale';

export interface Bar {
  key: string;
  /** The axis label. */
  label: string;
  value: number;
  /** Names the period and its formatted value. */
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: Bar[];
  selectedKey?: string;
  /** Unused with more than seven bars, which are too narrow to tap. */
  onPressBar?: (key: string) => void;
  height?: number;
}

const MIN_BAR_HEIGHT = 3;
const MAX_WIDE_BAR_COUNT = 7;
const DENSE_LABEL_COUNT = 5;

/** Negative values hang below the baseline. Long series label every few bars. */
export function BarChart({
  bars,
  selectedKey,
  onPressBar,
  height = 72,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(0, ...bars.map(bar => bar.value));
  const minValue = Math.min(0, ...bars.map(bar => bar.value));
  const scale = height / (maxValue - minValue || 1);
  const isDense = bars.length > MAX_WIDE_BAR_COUNT;
  const labelInterval = isDense ? Math.ceil(bars.length / DENSE_LABEL_COUNT) : 1;
  const columnStyle = [styles.column, { height }, isDense && styles.denseColumn];

  const renderBar = ({ key, value, accessibilityLabel }: Bar): ReactElement => {
    const isHighlighted = selectedKey === undefined || key === selectedKey;
    const geometry = {
      height: Math.max(MIN_BAR_HEIGHT, Math.abs(value) * scale),
      marginBottom: (Math.min(0, value) - minValue) * scale,
    };
    const bar = (
      <View
        style={[
          styles.bar,
          isHighlighted && styles.highlighted,
          value === 0 && styles.empty,
          geometry,
        ]}
      />
    );
    return onPressBar && !isDense ? (
      <PressableScale
        key={key}
        accessibilityLabel={accessibilityLabel}
        aria-selected={key === selectedKey}
        haptic="selection"
        onPress={() => onPressBar(key)}
        style={columnStyle}
      >
        {bar}
      </PressableScale>
    ) : (
      <View key={key} accessible role="img" aria-label={accessibilityLabel} style={columnStyle}>
        {bar}
      </View>
    );
  };

  return (
    <View style={[styles.chart, !isDense && styles.widened]}>
      <View style={styles.row}>{bars.map(renderBar)}</View>
      <View aria-hidden style={styles.row}>
        {bars.map(
          (bar, index) =>
            index % labelInterval === 0 && (
              <AppText
                key={bar.key}
                variant="micro"
                tone="secondary"
                isCentered={!isDense}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={{ flex: Math.min(labelInterval, bars.length - index) }}
              >
                {index + labelInterval <= bars.length ? bar.label : ''}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  // Fits seven touch targets in a card on a 360-point screen.
  widened: { marginHorizontal: -5 },
  row: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  denseColumn: { paddingHorizontal: 1 },
  bar: { width: '100%', maxWidth: 56, borderRadius: 6, backgroundColor: colors.brandMuted },
  highlighted: { backgroundColor: colors.brand },
  empty: { backgroundColor: colors.border },
}));
