import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'gray', icon }: StatusChipProps): ReactElement {
  const { tones } = useTheme();
  // The outer row keeps the chip at its content's width inside a column.
  return (
    <View style={styles.row}>
      <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="chip" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
