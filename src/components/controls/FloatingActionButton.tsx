import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Gradient } from '../primitives/Gradient';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import type { Action } from './Button';

export function FloatingActionButton({ label, icon = 'add', onPress }: Action): ReactElement {
  return (
    <PressableScale accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <Gradient kind="button" borderRadius={radii.pill} />
      <Icon name={icon} tone="onBrand" />
      <AppText variant="button" tone="onBrand">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.screen,
    bottom: spacing.card,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: 20,
    borderRadius: radii.pill,
    boxShadow: shadows.brand,
  },
});
