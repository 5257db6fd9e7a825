import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../../constants';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';
import { Row, Stack } from '../primitives/Stack';
import { useSwipeToDismiss } from './useSwipeToDismiss';

interface SheetSurfaceProps {
  title: string;
  subtitle?: string;
  isTall: boolean;
  /** Runs on the Close button, a downward swipe and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet's panel. Only its header takes the swipe, so the content can scroll or be drawn on. */
export function SheetSurface({
  title,
  subtitle,
  isTall,
  onDismiss,
  children,
}: SheetSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const swipe = useSwipeToDismiss(onDismiss);
  const sizeStyle = isTall ? styles.tall : styles.fitted;

  // An Android modal is outside the app's gesture root. This root must not move with the finger.
  return (
    <GestureHandlerRootView style={sizeStyle}>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, sizeStyle, { paddingBottom }, swipe.style]}
      >
        <GestureDetector gesture={swipe.gesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <Row align="flex-start" style={styles.header}>
              <Stack flex gap="none" style={styles.titles}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" tone="secondary">
                    {subtitle}
                  </AppText>
                ) : null}
              </Stack>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
            </Row>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fitted: { flexShrink: 1 },
  tall: { flex: 1 },
  panel: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingBottom: spacing.xs, paddingStart: spacing.screen, paddingEnd: spacing.sm },
  titles: { paddingVertical: spacing.sm },
}));
