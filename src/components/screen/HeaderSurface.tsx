import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants';
import { Gradient } from '../primitives/Gradient';

interface HeaderSurfaceProps {
  isRounded?: boolean;
  children: ReactNode;
}

/** The gradient behind a header, extended under the status bar. */
export function HeaderSurface({ isRounded, children }: HeaderSurfaceProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingTop = Math.max(top + spacing.xs, spacing.md);
  return (
    <View style={[styles.surface, isRounded && styles.rounded, { paddingTop }]}>
      <StatusBar barStyle="light-content" />
      <Gradient kind="header" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  rounded: {
    gap: spacing.md,
    paddingBottom: 18,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
});
