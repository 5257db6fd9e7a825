import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_HEADER_FONT_SCALE, sizes } from '../../constants';
import { SearchField, type SearchFieldProps } from '../controls/SearchField';
import { ProgressSegments } from '../display/ProgressSegments';
import { AppText } from '../primitives/AppText';
import { Row, Stack } from '../primitives/Stack';
import { BackButton } from './BackButton';
import { HeaderActions, type HeaderAction } from './HeaderActions';
import { HeaderSurface } from './HeaderSurface';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Defaults to popping the stack; the first screen of a stack has no back button. */
  onBack?: () => void;
  actions?: HeaderAction[];
  search?: SearchFieldProps;
  progress?: { current: number; total: number };
}

function useStackBackHandler(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  search,
  progress,
}: ScreenHeaderProps): ReactElement {
  const popStack = useStackBackHandler();
  const goBack = onBack ?? popStack;
  return (
    <HeaderSurface>
      <Row style={styles.titleRow}>
        {goBack && <BackButton onPress={goBack} />}
        <Stack flex gap="none">
          <AppText
            role="heading"
            variant="title"
            tone="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              tone="onBrand"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {actions && <HeaderActions actions={actions} />}
      </Row>
      {search && <SearchField {...search} />}
      {progress && <ProgressSegments {...progress} isOnBrand />}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: sizes.touchTarget } });
