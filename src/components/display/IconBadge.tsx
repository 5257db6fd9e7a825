import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '../../constants';
import { Icon, type IconName } from '../primitives/Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'gray', size = 36 }: IconBadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
