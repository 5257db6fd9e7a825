import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="header"
      icon="chevron-back"
      label={t('common.actions.back')}
      onPress={onPress}
    />
  );
}
