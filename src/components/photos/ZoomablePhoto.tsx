import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../primitives/AppText';

interface ZoomablePhotoProps {
  uri: string;
  accessibilityLabel: string;
  /** Reports a sideways swipe while not zoomed: -1 to the left, 1 to the right. */
  onSwipe: (direction: number) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export function ZoomablePhoto({
  uri,
  accessibilityLabel,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = Gesture.Pinch().onChange(event => {
    scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
  });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
    });
  // Offsets are fractions of the overflow, so that the photo stays in the frame at any scale.
  const panGesture = Gesture.Pan()
    .onChange(event => {
      if (scale.value === 1) return;
      offsetX.value = clamp(offsetX.value + event.changeX / (width * (scale.value - 1)), -0.5, 0.5);
      offsetY.value = clamp(
        offsetY.value + event.changeY / (height * (scale.value - 1)),
        -0.5,
        0.5,
      );
    })
    .onEnd(({ translationX }) => {
      if (scale.value === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(translationX));
      }
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value * width * (scale.value - 1) },
      { translateY: offsetY.value * height * (scale.value - 1) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.frame}
      >
        {hasFailed ? (
          <AppText tone="onBrand" isCentered>
            {t('common.photos.unavailable')}
          </AppText>
        ) : (
          <Animated.Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={{ uri }}
            resizeMode="contain"
            onError={() => setHasFailed(true)}
            style={[styles.photo, zoomStyle]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
