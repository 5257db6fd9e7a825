import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../constants';
import { Button, type Action } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** The smaller form, for an empty section or a sheet. */
  isCompact?: boolean;
}

/** The height of a header, a tab bar and the state. A third of the rest goes above the state. */
const OCCUPIED_HEIGHT = 560;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactElement {
  const { colors, tones } = useTheme();
  const paddingTop = Math.max(spacing.xl, (useWindowDimensions().height - OCCUPIED_HEIGHT) / 3);
  const diameter = isCompact ? 52 : 96;
  // The gray tint would not show on the screen's background.
  const backgroundColor = tone === 'gray' ? colors.border : tones[tone].tint;
  return (
    <Stack
      gap={isCompact ? 'sm' : 'lg'}
      style={isCompact ? styles.compact : [styles.full, { paddingTop }]}
    >
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon name={icon} size={diameter * 0.46} tone={tone} />
      </View>
      <Stack gap={isCompact ? 'none' : 'sm'}>
        <AppText role="heading" variant={isCompact ? 'bodyStrong' : 'title'} isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant={isCompact ? 'caption' : 'body'} tone="secondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="xs" align={isCompact ? 'center' : 'stretch'}>
          {action && (
            <Button {...action} variant={isCompact ? 'tinted' : 'primary'} isCompact={isCompact} />
          )}
          {secondaryAction && <Button {...secondaryAction} variant="text" isCompact />}
        </Stack>
      )}
    </Stack>
  );
}

export function NoResultsState({
  query,
  ...props
}: { query: string } & Pick<EmptyStateProps, 'action' | 'isCompact'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="gray"
      title={t('common.states.noResultsTitle')}
      message={t('common.states.noResultsMessage', { query })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  full: { padding: spacing.xl },
  compact: { padding: spacing.md },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
