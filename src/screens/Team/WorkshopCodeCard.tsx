import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Row } from '../../components';
import { createThemedStyles, radii, spacing } from '../../constants';
import { useDeviceServices } from '../../device';
import { useSubmit } from '../../hooks';
import type { Workshop } from '../../services/api/generated';

export function WorkshopCodeCard({ workshop }: { workshop: Workshop }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDeviceServices();
  const { code, name } = workshop;
  const { submit: copyCode } = useSubmit(sharing.copyText, {
    successMessage: t('common.states.copied'),
  });
  const { submit: shareText } = useSubmit(sharing.shareText);
  if (!code) return null;

  return (
    <Card>
      <View style={styles.codeBox}>
        <AppText variant="label" tone="secondary" isCentered>
          {t('team.code.title')}
        </AppText>
        <AppText
          testID="workshop-code"
          variant="display"
          tone="accent"
          isCentered
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {`${code.slice(0, 4)} ${code.slice(4)}`}
        </AppText>
      </View>
      <AppText variant="caption" tone="secondary" isCentered>
        {t('team.code.explanation')}
      </AppText>
      <Row>
        <Button
          flex
          isCompact
          variant="outline"
          icon="copy-outline"
          label={t('common.actions.copy')}
          onPress={() => copyCode(code)}
        />
        <Button
          flex
          isCompact
          variant="tinted"
          icon="share-outline"
          label={t('team.code.share')}
          onPress={() => shareText(t('team.code.invitation', { name, code }))}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  codeBox: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.accent.foreground,
    borderRadius: radii.chip,
    backgroundColor: tones.accent.tint,
  },
  code: { letterSpacing: 3 },
}));
