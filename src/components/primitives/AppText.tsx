import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  fontFamilies,
  getContentColor,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ContentColor,
  type FontWeight,
  type TextVariant,
} from '../../constants';
import { isolateForLanguage } from '../../i18n/bidi';
import { useIsRtl } from './useIsRtl';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ContentColor;
  weight?: FontWeight;
  isCentered?: boolean;
}

/** Arabic letters such as a final ي descend below the line box by up to this share of the font size. */
const DESCENDER_OVERFLOW = 0.2;

/**
 * Text aligned to the layout's start whatever its script. In a right-to-left layout, a string
 * without Arabic letters (a phone number, VIN, code or amount) keeps its left-to-right order.
 */
export function AppText({
  variant = 'body',
  tone = 'primary',
  weight,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const isRtl = useIsRtl();
  const descenderRoom = Math.round(typography[variant].fontSize * DESCENDER_OVERFLOW);
  const appearance: TextStyle = {
    ...typography[variant],
    // Enlarges the area that the text is clipped to, and leaves the layout unchanged.
    paddingBottom: descenderRoom,
    marginBottom: -descenderRoom,
    color: getContentColor(theme, tone),
    writingDirection: isRtl ? 'rtl' : 'ltr',
    ...(weight && { fontFamily: fontFamilies[weight] }),
    ...(isCentered && { textAlign: 'center' }),
  };
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[appearance, style]} {...textProps}>
      {isRtl && typeof children === 'string' ? isolateForLanguage(children, 'ar') : children}
    </Text>
  );
}
