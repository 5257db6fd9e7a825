import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../device';
import { ActionSheet } from '../sheets/ActionSheet';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ onSelect, ...sheetProps }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('common.photos.add')}
      actions={[
        {
          label: t('common.photos.take'),
          icon: 'camera-outline',
          onPress: () => onSelect('camera'),
        },
        {
          label: t('common.photos.choose'),
          icon: 'images-outline',
          onPress: () => onSelect('gallery'),
        },
      ]}
    />
  );
}
