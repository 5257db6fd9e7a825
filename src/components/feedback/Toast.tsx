import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, shadows, spacing, type Tone } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';

type ToastKind = 'success' | 'error' | 'info';

const TOAST_KINDS: Record<ToastKind, { icon: IconName; tone: Tone; durationMs: number }> = {
  success: { icon: 'checkmark-circle', tone: 'green', durationMs: 2500 },
  info: { icon: 'information-circle', tone: 'blue', durationMs: 4000 },
  error: { icon: 'alert-circle', tone: 'red', durationMs: 6000 },
};

function Toast({ title, kind }: { title?: string; kind: ToastKind }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { icon, tone } = TOAST_KINDS[kind];
  return (
    <View role="alert" style={[styles.toast, { marginTop: top + spacing.sm }]}>
      <Icon name={icon} size={24} tone={tone} />
      <AppText weight="medium" style={styles.message}>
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
    // A confirmation must not block the header buttons under it.
    containerStyle: kind === 'success' ? { pointerEvents: 'none' } : undefined,
  });
}

/** Mount once, after the navigator, inside the gesture and safe area providers. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  // The library keeps a dismissed toast mounted off screen, where a screen reader would find it.
  const [isShown, setIsShown] = useState(false);
  return (
    <View aria-hidden={!isShown} style={styles.host}>
      <NotifierRoot onShown={() => setIsShown(true)} onHidden={() => setIsShown(false)} />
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
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
}));
