import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../../constants';
import type { Action } from '../controls/Button';
import { Logo } from '../display/Logo';
import { AppText } from '../primitives/AppText';
import { Gradient } from '../primitives/Gradient';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import { BackButton } from './BackButton';

interface BrandScreenProps {
  title: string;
  subtitle: string;
  /** A pill in the top corner, such as the language switch. */
  cornerAction?: Action;
  onBack?: () => void;
  children: ReactNode;
}

const FOCUSED_FIELD_CLEARANCE = 120;

/** The logo on the gradient above a rounded panel, for the screens outside a workshop. */
export function BrandScreen({
  title,
  subtitle,
  cornerAction,
  onBack,
  children,
}: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.backdrop}>
        <Gradient kind="header" />
      </View>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <Logo />
          <AppText role="heading" variant="display" tone="onBrand" isCentered>
            {title}
          </AppText>
          <AppText tone="onBrand" isCentered>
            {subtitle}
          </AppText>
          {onBack && (
            <View style={styles.back}>
              <BackButton onPress={onBack} />
            </View>
          )}
          {cornerAction && (
            <PressableScale
              accessibilityLabel={cornerAction.label}
              onPress={cornerAction.onPress}
              style={styles.cornerAction}
            >
              {cornerAction.icon && <Icon name={cornerAction.icon} size={16} tone="onBrand" />}
              <AppText variant="label" tone="onBrand">
                {cornerAction.label}
              </AppText>
            </PressableScale>
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, height: '70%' },
  content: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: 44,
    paddingBottom: spacing.xl,
  },
  back: { position: 'absolute', top: spacing.sm, start: spacing.screen },
  cornerAction: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandShade,
  },
  panel: {
    flexGrow: 1,
    gap: spacing.card,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
