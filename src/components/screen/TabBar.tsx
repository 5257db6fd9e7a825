import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Gradient } from '../primitives/Gradient';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';

export function TabBar({
  children,
  onLayout,
}: {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <View role="tablist" onLayout={onLayout} style={[styles.bar, { paddingBottom }]}>
      {children}
    </View>
  );
}

interface TabBarItemProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

export function TabBarItem({ icon, label, isActive, onPress }: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const tone = isActive ? 'onBrand' : 'secondary';
  return (
    <PressableScale
      role="tab"
      aria-selected={isActive}
      accessibilityLabel={label}
      haptic="selection"
      onPress={onPress}
      style={styles.item}
    >
      {isActive && <Gradient kind="button" borderRadius={radii.button} />}
      <Icon name={icon} size={22} tone={tone} />
      <AppText
        variant="micro"
        tone={tone}
        weight={isActive ? 'bold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { flex: 1, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center' },
}));
