import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../constants';
import { AppText } from '../primitives/AppText';
import { PressableScale } from '../primitives/PressableScale';
import type { SelectionProps } from './Option';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                tone={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.chip, backgroundColor: colors.track },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
