import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, useTheme } from '../../constants';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Drawn in SVG, because iOS does not draw a dashed border on one side only. */
export function DashedRule(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={1}>
      <Line x1="0" y1="0.5" x2="100%" y2="0.5" stroke={colors.borderStrong} strokeDasharray="3 3" />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
