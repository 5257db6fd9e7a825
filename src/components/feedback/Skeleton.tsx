import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../../constants';
import { Card, RowGroup } from '../display/Card';
import { Row, Stack } from '../primitives/Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({ width = '100%', height = 12, radius = 8 }: SkeletonProps): ReactElement {
  const { tones } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: tones.gray.tint }} />;
}

/** Pulses its children and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.states.loading')}
      testID="skeleton"
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <Stack>{children}</Stack>
    </Animated.View>
  );
}

function SkeletonLines(): ReactElement {
  return (
    <Stack flex>
      <Skeleton width="65%" height={14} />
      <Skeleton width="45%" height={10} />
    </Stack>
  );
}

export function CardSkeleton(): ReactElement {
  return (
    <Card>
      <Row>
        <SkeletonLines />
        <Skeleton width={80} height={24} />
      </Row>
      <Skeleton width={110} height={24} radius={radii.chip} />
    </Card>
  );
}

export function RowsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={{ paddingVertical: spacing.card }}>
          <Skeleton width={36} height={36} radius={radii.chip} />
          <SkeletonLines />
        </Row>
      ))}
    </RowGroup>
  );
}

export function ListSkeleton({
  variant = 'cards',
  count = 5,
}: {
  variant?: 'cards' | 'rows';
  count?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      {variant === 'rows' ? (
        <RowsSkeleton count={count} />
      ) : (
        Array.from({ length: count }, (_, index) => <CardSkeleton key={index} />)
      )}
    </SkeletonGroup>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <CardSkeleton />
      <RowsSkeleton />
      <RowsSkeleton count={2} />
    </SkeletonGroup>
  );
}
