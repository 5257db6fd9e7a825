import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../constants';
import type { Action } from '../controls/Button';
import { FloatingActionButton } from '../controls/FloatingActionButton';
import { ContentBottomPaddingContext, ScreenBannerContext } from './screenContexts';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

export interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header, for example with a `HomeHeader`. */
  header?: ReactNode;
  /** Pinned under the header, for example a `FilterChips` row. */
  toolbar?: ReactNode;
  /** False gives the children the whole body without padding, for a `List`. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  /** The bottom action bar. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  floatingAction?: Action;
  testID?: string;
  children?: ReactNode;
}

const FLOATING_ACTION_CLEARANCE = sizes.control + spacing.lg;
const FOCUSED_FIELD_CLEARANCE = 48;

export function Screen({
  header,
  toolbar,
  isScrollable = true,
  onRefresh,
  footer,
  floatingAction,
  testID,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  const paddingBottom =
    spacing.lg + contentInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);
  const footerClearance = footer ? footerHeight - bottomInset : 0;

  return (
    <View testID={testID} style={styles.screen}>
      {header ?? <ScreenHeader {...headerProps} />}
      <View style={header ? styles.insetBanner : undefined}>{banner}</View>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerClearance + FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              toolbar ? styles.contentUnderToolbar : null,
              { paddingBottom },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <ContentBottomPaddingContext value={paddingBottom}>
            {children}
          </ContentBottomPaddingContext>
        )}
        {floatingAction && (
          <View style={[styles.floatingLayer, { bottom: contentInset }]}>
            <FloatingActionButton {...floatingAction} />
          </View>
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  insetBanner: {
    marginHorizontal: radii.sheet,
    borderBottomStartRadius: radii.chip,
    borderBottomEndRadius: radii.chip,
    overflow: 'hidden',
  },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
  },
  contentUnderToolbar: { paddingTop: spacing.sm },
  floatingLayer: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
