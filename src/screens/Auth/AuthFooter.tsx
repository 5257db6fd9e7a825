import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, PressableScale, Row, Stack, type Action } from '../../components';
import { useOpenPrivacyPolicy } from './useOpenPrivacyPolicy';

/** The link between Sign in and Register, and the privacy policy. */
export function AuthFooter({ prompt, action }: { prompt: string; action: Action }): ReactElement {
  const { t } = useTranslation();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Stack gap="none" align="center">
      <Row gap="none" justify="center" wrap>
        <AppText tone="secondary">{prompt}</AppText>
        <Button {...action} variant="text" />
      </Row>
      <PressableScale
        role="link"
        accessibilityLabel={t('auth.privacyPolicy')}
        onPress={openPrivacyPolicy}
        style={styles.link}
      >
        <AppText variant="caption" tone="secondary" style={styles.linkText}>
          {t('auth.privacyPolicy')}
        </AppText>
      </PressableScale>
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
