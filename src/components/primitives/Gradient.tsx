import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme, type Theme } from '../../constants';

interface GradientProps {
  kind: keyof Theme['gradients'];
  borderRadius?: number;
}

/** Fills its parent with the brand gradient. Render it as the first child. */
export function Gradient({ kind, borderRadius }: GradientProps): ReactElement {
  const [startColor, middleColor, endColor] = useTheme().gradients[kind];
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, { borderRadius, backgroundColor: middleColor }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1.2" y2="0.4">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="0.7" stopColor={middleColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
