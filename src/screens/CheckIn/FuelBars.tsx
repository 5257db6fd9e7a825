import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../constants';
import { FULL_FUEL_LEVEL } from './fuelLevel';

const BAR_LEVELS = Array.from({ length: FULL_FUEL_LEVEL }, (_, index) => index + 1);
const LOW_FUEL_LEVEL = 2;

export function FuelBars({ level, height }: { level: number; height: number }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const fill = { backgroundColor: tones[level <= LOW_FUEL_LEVEL ? 'amber' : 'green'].foreground };
  return (
    <View style={[styles.bars, { height }]}>
      {BAR_LEVELS.map(barLevel => (
        <View key={barLevel} style={[styles.bar, barLevel <= level && fill]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flex: 1, borderRadius: 5, backgroundColor: colors.track },
}));
