import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface SwipeToDismiss {
  gesture: PanGesture;
  /** Moves the sheet with the finger. */
  style: AnimatedStyle<ViewStyle>;
}

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
/** Longer than the exit animation, so that only a sheet that stayed open returns to rest. */
const RETURN_DELAY_MS = 300;

/** A downward drag that calls `onDismiss` when it is long or fast, and otherwise moves back. */
export function useSwipeToDismiss(onDismiss: () => void): SwipeToDismiss {
  const offsetY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offsetY.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY, velocityY }, isSuccessful) => {
      const isDismissed =
        isSuccessful && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      offsetY.value = withDelay(isDismissed ? RETURN_DELAY_MS : 0, withTiming(0));
      if (isDismissed) scheduleOnRN(onDismiss);
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.value }] }));
  return { gesture, style };
}
