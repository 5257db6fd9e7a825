import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, shadows, sizes, spacing, type Tone } from '../../constants';
import { IconBadge } from '../display/IconBadge';
import { AppText } from '../primitives/AppText';
import type { IconName } from '../primitives/Icon';

type ToastKind = 'success' | 'error' | 'info';

const TOAST_KINDS: Record<ToastKind, { icon: IconName; tone: Tone; durationMs: number }> = {
  success: { icon: 'checkmark-circle', tone: 'green', durationMs: 2500 },
  info: { icon: 'information-circle', tone: 'blue', durationMs: 4000 },
  error: { icon: 'alert-circle', tone: 'red', durationMs: 6000 },
};

/** Keeps a toast below the header's Back button and actions. */
const HEADER_CLEARANCE = sizes.touchTarget + spacing.md;
const FADE_DISTANCE = 48;

function Toast({ title, kind }: { title?: string; kind: ToastKind }): ReactElement {
  const styles = useStyles();
  const { icon, tone } = TOAST_KINDS[kind];
  return (
    <View role="alert" style={styles.toast}>
      <IconBadge icon={icon} tone={tone} size={30} />
      <AppText weight="medium" tone="onBrand" style={styles.message}>
        {title}
      </AppText>
    </View>
  );
}

/** An open sheet covers the toast, so a sheet shows its own errors in a `Notice`. */
export function showToast(
  message: string,
  kind: ToastKind = 'success',
  onPress?: () => void,
): void {
  AccessibilityInfo.announceForAccessibility(message);
  Notifier.showNotification({
    title: message,
    Component: Toast,
    componentProps: { kind },
    duration: TOAST_KINDS[kind].durationMs,
    queueMode: 'reset',
    onPress,
    // A confirmation must not block the controls under it.
    containerProps: kind === 'success' ? { pointerEvents: 'none' } : undefined,
  });
}

/** Mount once, after the navigator, inside the gesture and safe area providers. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const top = Math.max(useSafeAreaInsets().top, spacing.sm) + HEADER_CLEARANCE;
  // The library keeps a dismissed toast mounted off screen, where a screen reader would find it.
  const [isShown, setIsShown] = useState(false);
  return (
    <View aria-hidden={!isShown} style={styles.host}>
      <NotifierRoot
        containerStyle={translateY => ({
          top,
          opacity: translateY.interpolate({
            inputRange: [-FADE_DISTANCE, 0],
            outputRange: [0, 1],
            extrapolate: 'clamp',
          }),
        })}
        onShown={() => setIsShown(true)}
        onHidden={() => setIsShown(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.banner,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
