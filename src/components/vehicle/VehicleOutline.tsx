import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useTheme, type Tone } from '../../constants';
import { useDeviceServices } from '../../device';
import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  VEHICLE_DRAWINGS,
  type VehicleFill,
} from './vehicleDrawings';

export const VEHICLE_VIEWS = ['top', 'front', 'rear', 'left', 'right'] as const;
export type VehicleView = (typeof VEHICLE_VIEWS)[number];

/** Fractions of the drawing, from its physical top left corner in both layout directions. */
export interface VehiclePosition {
  x: number;
  y: number;
}

export interface VehicleMark extends VehiclePosition {
  number: number;
  tone?: Tone;
}

interface VehicleOutlineProps {
  view: VehicleView;
  accessibilityLabel: string;
  marks?: VehicleMark[];
  onPressPosition?: (position: VehiclePosition) => void;
  /** Crops the empty space around a side view, for a decorative picture that takes no presses. */
  isCropped?: boolean;
  testID?: string;
}

const SIDE_VIEW_CROP = { top: 56, height: 122 };
const MARK_RADIUS = 15;

function toFraction(offset: number, length: number): number {
  return Math.round(Math.min(1, Math.max(0, offset / length)) * 1000) / 1000;
}

function Mark({ x, y, number, tone = 'red' }: VehicleMark): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <G transform={`translate(${x * DRAWING_WIDTH} ${y * DRAWING_HEIGHT})`}>
      <Circle
        r={MARK_RADIUS}
        fill={tones[tone].foreground}
        stroke={colors.surface}
        strokeWidth={2.5}
      />
      <SvgText
        y={5.5}
        textAnchor="middle"
        fontSize={15}
        fontFamily={fontFamilies.bold}
        fill={colors.surface}
      >
        {number}
      </SvgText>
    </G>
  );
}

export function VehicleOutline({
  view,
  accessibilityLabel,
  marks = [],
  onPressPosition,
  isCropped,
  testID,
}: VehicleOutlineProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useDeviceServices();
  const [size, setSize] = useState({ width: DRAWING_WIDTH, height: DRAWING_HEIGHT });
  const { top, height } = isCropped ? SIDE_VIEW_CROP : { top: 0, height: DRAWING_HEIGHT };
  const fills: Record<VehicleFill, string> = {
    body: colors.surface,
    outline: colors.vehicleOutline,
    glass: colors.vehicleGlass,
    lamp: colors.vehicleLamp,
    trim: colors.surfaceMuted,
  };

  const drawing = (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      testID={testID}
      collapsable={false}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.frame, { aspectRatio: DRAWING_WIDTH / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 ${top} ${DRAWING_WIDTH} ${height}`}>
        <G
          stroke={colors.vehicleOutline}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={view === 'right' ? `translate(${DRAWING_WIDTH} 0) scale(-1 1)` : undefined}
        >
          {VEHICLE_DRAWINGS[view === 'right' ? 'left' : view].map(({ d, fill }) => (
            <Path key={d} d={d} fill={fill ? fills[fill] : 'none'} />
          ))}
        </G>
        {marks.map(mark => (
          <Mark key={mark.number} {...mark} />
        ))}
      </Svg>
    </View>
  );
  if (!onPressPosition) return drawing;

  const tapGesture = Gesture.Tap()
    .withTestId('vehicle-outline-tap')
    .runOnJS(true)
    .maxDistance(12)
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      haptics.triggerFeedback('light');
      onPressPosition({ x: toFraction(x, size.width), y: toFraction(y, size.height) });
    });
  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      {drawing}
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%' } });
