import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../constants';
import { joinDetails } from '../../utils';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';

interface OfflineBannerProps {
  isOffline: boolean;
  /** The formatted time of the last successful load. */
  savedAtLabel?: string;
  pendingCount: number;
  /** Opens the upload queue. Used only while `pendingCount` is positive. */
  onPress?: () => void;
}

/** Renders nothing while online with an empty queue. */
export function OfflineBanner({
  isOffline,
  savedAtLabel,
  pendingCount,
  onPress,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isOffline && pendingCount === 0) return null;

  const offlineText =
    isOffline &&
    joinDetails(
      t('common.states.offline'),
      savedAtLabel && t('common.states.savedAt', { time: savedAtLabel }),
    );
  const pendingText =
    pendingCount > 0 && t('common.states.pendingUploads', { count: pendingCount });
  const content = (
    <>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        size={18}
        tone="onBrand"
      />
      <View style={styles.texts}>
        {offlineText && (
          <AppText variant="caption" weight="medium" tone="onBrand">
            {offlineText}
          </AppText>
        )}
        {pendingText && (
          <AppText variant="label" tone="onBrand">
            {pendingText}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress && pendingText ? (
    <PressableScale
      accessibilityLabel={joinDetails(offlineText, pendingText)}
      onPress={onPress}
      style={[styles.banner, styles.pressable]}
    >
      {content}
    </PressableScale>
  ) : (
    <View role="status" aria-live="polite" style={styles.banner}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    backgroundColor: colors.banner,
  },
  pressable: { minHeight: sizes.touchTarget },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
