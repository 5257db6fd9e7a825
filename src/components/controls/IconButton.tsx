import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, type ContentColor } from '../../constants';
import { i18n } from '../../i18n';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';

type IconButtonVariant = 'plain' | 'muted' | 'tinted' | 'header';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
}

const MAX_BADGE_COUNT = 99;
const ICON_TONES: Record<IconButtonVariant, ContentColor> = {
  plain: 'secondary',
  muted: 'gray',
  tinted: 'accent',
  header: 'onBrand',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const hasBadge = badgeCount > 0;
  return (
    <PressableScale
      accessibilityLabel={
        hasBadge ? i18n.t('common.labels.withCount', { label, value: badgeCount }) : label
      }
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.shape, variant !== 'plain' && styles[variant]]}>
        <Icon name={icon} tone={ICON_TONES[variant]} />
      </View>
      {hasBadge && (
        <View style={styles.badge}>
          <AppText
            variant="micro"
            weight="bold"
            maxFontSizeMultiplier={1.2}
            style={styles.badgeText}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  disabled: { opacity: 0.4 },
  shape: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
  muted: { backgroundColor: tones.gray.tint },
  tinted: { backgroundColor: tones.accent.tint },
  header: { backgroundColor: colors.onBrandOverlay, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: 0,
    end: 0,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
  badgeText: { color: colors.onBadge },
}));
