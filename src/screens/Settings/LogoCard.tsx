import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import {
  Button,
  Card,
  IconBadge,
  IconButton,
  PermissionDeniedNotice,
  Row,
  Summary,
} from '../../components';
import { createThemedStyles, radii } from '../../constants';
import type { StoredFile } from '../../device';
import { usePhotos } from '../../hooks';

const LOGO_SIZE = 56;

interface LogoCardProps {
  imageUri: string | null | undefined;
  isSaving?: boolean;
  /** Receives null when the user removes the logo. */
  onChange(file: StoredFile | null): void;
}

export function LogoCard({ imageUri, isSaving, onChange }: LogoCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickPhotos, isPermissionDenied } = usePhotos();

  async function pickLogo(): Promise<void> {
    const [file] = await pickPhotos('gallery');
    if (file) onChange(file);
  }

  const preview = imageUri ? (
    <Image
      source={{ uri: imageUri }}
      accessibilityLabel={t('settings.logo.title')}
      resizeMode="contain"
      style={styles.logo}
    />
  ) : (
    <IconBadge icon="image-outline" size={LOGO_SIZE} />
  );
  return (
    <Card>
      <Summary
        leading={preview}
        title={t('settings.logo.title')}
        subtitle={t('settings.logo.hint')}
        trailing={
          <Row gap="none">
            <Button
              variant="tinted"
              isCompact
              label={t(imageUri ? 'settings.logo.change' : 'common.actions.add')}
              accessibilityLabel={t('settings.logo.choose')}
              isLoading={isSaving}
              onPress={pickLogo}
            />
            {imageUri && !isSaving && (
              <IconButton
                icon="trash-outline"
                label={t('settings.logo.remove')}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
        }
      />
      {isPermissionDenied && <PermissionDeniedNotice />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radii.chip,
    backgroundColor: colors.paper,
  },
}));
