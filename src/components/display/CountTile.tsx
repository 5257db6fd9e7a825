import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants';
import { formatNumber } from '../../utils';
import { AppText } from '../primitives/AppText';
import type { IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

interface CountTileProps {
  label: string;
  /** A count, or an already formatted amount. */
  value: number | string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function CountTile({ label, value, icon, tone, onPress }: CountTileProps): ReactElement {
  const isCount = typeof value === 'number';
  const text = isCount ? formatNumber(value) : value;
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}, ${text}`} style={styles.tile}>
      <Row gap="xs" justify="space-between">
        <AppText
          variant={isCount && value < 1000 ? 'headline' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {text}
        </AppText>
        {icon && <IconBadge icon={icon} tone={tone} size={30} />}
      </Row>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Card>
  );
}

/** Lays its direct children out in equal columns. */
export function TileGrid({
  columnCount = 3,
  children,
}: {
  columnCount?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, tile =>
        tile ? (
          <View style={[styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%` }]}>
            {tile}
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingVertical: 10, paddingHorizontal: spacing.md },
  value: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { padding: 5 },
});
