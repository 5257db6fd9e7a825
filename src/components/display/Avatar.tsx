import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../constants';
import { AppText } from '../primitives/AppText';

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: number;
}

const AVATAR_TONES: Tone[] = ['blue', 'violet', 'teal', 'green', 'amber'];

/** Two initials for a Latin name, otherwise one: two Arabic letters would join into a word. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = '', ...others] = initials;
  return (/[a-z]/i.test(first) ? first + (others.pop() ?? '') : first).toUpperCase();
}

function selectTone(name: string): Tone {
  const checksum = name.split('').reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'gray';
}

export function Avatar({ name, imageUri, size = 40 }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const tone = selectTone(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <AppText
        weight="semibold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
      {imageUri ? <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
