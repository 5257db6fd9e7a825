import { StyleSheet, useColorScheme } from 'react-native';

import {
  brandGradient,
  darkColors,
  darkHeaderGradient,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type GradientColors,
  type Tone,
  type ToneColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  gradients: { header: GradientColors; button: GradientColors };
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  gradients: { header: brandGradient, button: brandGradient },
};

const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  gradients: { header: darkHeaderGradient, button: brandGradient },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export type ContentColor = Tone | 'primary' | 'secondary' | 'onBrand';

/** Resolves the colour of text or an icon. */
export function getContentColor({ colors, tones }: Theme, color: ContentColor): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onBrand':
      return colors.onBrand;
    default:
      return tones[color].foreground;
  }
}
