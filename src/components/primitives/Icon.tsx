import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getContentColor, useTheme, type ContentColor } from '../../constants';
import { useIsRtl } from './useIsRtl';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentColor;
}

const DIRECTIONAL_ICON = /^(chevron|arrow|caret)-(back|forward|undo|redo)|^(send|log-out)/;

/** A decorative icon. Those that point along the reading direction are mirrored in Arabic. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps): ReactElement {
  const theme = useTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getContentColor(theme, tone)}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
