import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '../../constants';
import { useDeviceServices, type HapticFeedback } from '../../device';

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  onPress: () => void;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks and dims while pressed and gives haptic feedback. */
export function PressableScale({
  onPress,
  haptic = 'light',
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const { haptics } = useDeviceServices();
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      onPress={() => {
        haptics.triggerFeedback(haptic);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
