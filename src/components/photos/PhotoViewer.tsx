import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../constants';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';
import { Row } from '../primitives/Stack';
import { useIsRtl } from '../primitives/useIsRtl';
import { RootModal } from '../sheets/RootModal';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface PhotoItem {
  id: string;
  uri: string;
  thumbnailUri?: string;
  /** Still waiting to upload. */
  isPending?: boolean;
}

interface PhotoViewerProps {
  photos: readonly PhotoItem[];
  /** The photo on screen; null closes the viewer. */
  index: number | null;
  onChangeIndex: (index: number | null) => void;
}

export function PhotoViewer({ photos, index, onChangeIndex }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const forwardSwipeDirection = useIsRtl() ? 1 : -1;
  const photo = index === null ? undefined : photos[index];
  const currentIndex = index ?? 0;

  const closeViewer = (): void => onChangeIndex(null);
  const moveBy = (offset: number): void => {
    if (photos[currentIndex + offset]) onChangeIndex(currentIndex + offset);
  };

  return (
    <RootModal isVisible={photo !== undefined} onClose={closeViewer} transition="fade">
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton
            variant="header"
            icon="close"
            label={t('common.actions.close')}
            onPress={closeViewer}
          />
        </Row>
        {photo && (
          <ZoomablePhoto
            key={photo.id}
            uri={photo.uri}
            accessibilityLabel={t('common.photos.open', { number: currentIndex + 1 })}
            onSwipe={direction => moveBy(direction * forwardSwipeDirection)}
          />
        )}
        <Row justify="space-between" style={styles.bar}>
          <IconButton
            variant="header"
            icon="chevron-back"
            label={t('common.photos.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => moveBy(-1)}
          />
          <AppText variant="bodyStrong" tone="onBrand">
            {t('common.labels.progress', { current: currentIndex + 1, total: photos.length })}
          </AppText>
          <IconButton
            variant="header"
            icon="chevron-forward"
            label={t('common.photos.next')}
            isDisabled={currentIndex === photos.length - 1}
            onPress={() => moveBy(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </RootModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: { padding: spacing.md },
}));
