import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../constants';
import { useDeviceServices } from '../../device';
import { Button, type Action } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
};

export function Notice({ message, title, tone = 'blue', icon, action }: NoticeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Row
      align="flex-start"
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} tone={tone} />
      <Stack flex gap="xs">
        {title ? (
          <AppText variant="buttonCompact" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="buttonCompact" weight="regular" tone={title ? 'primary' : tone}>
          {message}
        </AppText>
        {action && <Button {...action} variant="outline" isCompact style={styles.action} />}
      </Stack>
    </Row>
  );
}

/** Explains a denied camera or photo permission and links to the system settings. */
export function PermissionDeniedNotice({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  return (
    <Notice
      tone="amber"
      icon="camera-outline"
      title={t('common.states.permissionTitle')}
      message={message ?? t('common.states.permissionMessage')}
      action={{ label: t('common.actions.openSettings'), onPress: () => links.openAppSettings() }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.chip },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
