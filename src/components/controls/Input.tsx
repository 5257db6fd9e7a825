import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, fontFamilies, MAX_FONT_SCALE, sizes, useTheme } from '../../constants';
import { useIsRtl } from '../primitives/useIsRtl';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Keeps an email, phone number, code or amount left-to-right in Arabic. */
  isLtr?: boolean;
  isCentered?: boolean;
}

/** A themed `TextInput` without a frame, aligned to the layout's start. */
export function Input({ isLtr, isCentered, style, ...inputProps }: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isRtl = useIsRtl();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        isRtl ? styles.alignedRight : styles.alignedLeft,
        isCentered && styles.centered,
        isLtr && styles.ltr,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
  alignedLeft: { textAlign: 'left' },
  alignedRight: { textAlign: 'right' },
  centered: { textAlign: 'center' },
  ltr: { writingDirection: 'ltr' },
}));
