import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  getContentColor,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
  type ContentColor,
} from '../../constants';
import { AppText } from '../primitives/AppText';
import { Gradient } from '../primitives/Gradient';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';

type ButtonVariant = 'primary' | 'tinted' | 'outline' | 'text' | 'destructive';

/** A labelled action that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_TONES: Record<ButtonVariant, ContentColor> = {
  primary: 'onBrand',
  tinted: 'accent',
  outline: 'primary',
  text: 'accent',
  destructive: 'red',
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const tone = CONTENT_TONES[variant];
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.base,
        isCompact && styles.compact,
        styles[variant],
        flex && styles.flex,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <Gradient kind="button" borderRadius={isCompact ? radii.chip : radii.button} />
      )}
      {isLoading ? (
        <ActivityIndicator color={getContentColor(theme, tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText
        variant={isCompact ? 'buttonCompact' : 'button'}
        tone={tone}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tones, isDark }) => ({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.chip },
  flex: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  primary: { boxShadow: shadows.brand },
  tinted: { backgroundColor: tones.accent.tint },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: isDark ? colors.borderStrong : colors.border,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  destructive: {
    backgroundColor: tones.red.tint,
    borderWidth: 1,
    borderColor: tones.red.foreground,
  },
}));
