import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, sizes, spacing } from '../../constants';
import { Summary, type SummaryProps } from '../display/ListRow';
import { PressableScale } from '../primitives/PressableScale';

export interface SwitchRowProps extends Pick<SummaryProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it can be hit with one thumb. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...summary
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      accessibilityLabel={summary.title}
      accessibilityHint={summary.subtitle ?? undefined}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <Summary
        {...summary}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: sizes.control, justifyContent: 'center', paddingVertical: spacing.sm },
  disabled: { opacity: 0.5 },
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.paper,
    boxShadow: shadows.raised,
  },
}));
