import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../constants';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
  wrap?: boolean;
}

/** Lays children out vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    ...(flex && { flex: 1 }),
    ...(wrap && { flexWrap: 'wrap' }),
  };
  return <View style={[layout, style]} {...viewProps} />;
}

const ROW_STYLE: ViewStyle = { flexDirection: 'row' };

/** Lays children out along the reading direction, centred on the cross axis. */
export function Row({
  gap = 'sm',
  align = 'center',
  style,
  ...stackProps
}: StackProps): ReactElement {
  return <Stack gap={gap} align={align} style={[ROW_STYLE, style]} {...stackProps} />;
}
