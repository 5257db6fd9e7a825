import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../constants';
import { Icon } from '../primitives/Icon';
import { PressableScale } from '../primitives/PressableScale';
import { PhotoViewer, type PhotoItem } from './PhotoViewer';

interface PhotoStripProps {
  photos: readonly PhotoItem[];
  /** Shows the camera tile. */
  onAdd?: () => void;
  isAdding?: boolean;
  onRemove?: (id: string) => void;
  size?: number;
}

/** Wrapping thumbnails. Pressing one opens the `PhotoViewer`. */
export function PhotoStrip({
  photos,
  onAdd,
  isAdding,
  onRemove,
  size = onRemove ? 76 : 60,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const tileStyle = [styles.tile, { width: size, height: size }];
  return (
    <View style={styles.strip}>
      {onAdd && (
        <PressableScale
          accessibilityLabel={t('common.photos.add')}
          disabled={isAdding}
          onPress={onAdd}
          style={[tileStyle, styles.addTile]}
        >
          {isAdding ? (
            <ActivityIndicator color={colors.brand} />
          ) : (
            <Icon name="camera-outline" size={22} tone="accent" />
          )}
        </PressableScale>
      )}
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PressableScale
            accessibilityLabel={t(
              photo.isPending ? 'common.photos.openPending' : 'common.photos.open',
              { number: index + 1 },
            )}
            onPress={() => setViewerIndex(index)}
            style={tileStyle}
          >
            <Icon name="image-outline" tone="secondary" />
            <Image
              source={{ uri: photo.thumbnailUri ?? photo.uri }}
              style={StyleSheet.absoluteFill}
            />
            {photo.isPending && (
              <View style={[styles.badge, styles.pendingBadge]}>
                <Icon name="cloud-upload-outline" size={13} tone="onBrand" />
              </View>
            )}
          </PressableScale>
          {onRemove && (
            <PressableScale
              accessibilityLabel={t('common.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo.id)}
              style={styles.removeTarget}
            >
              <View style={styles.badge}>
                <Icon name="close" size={14} tone="onBrand" />
              </View>
            </PressableScale>
          )}
        </View>
      ))}
      <PhotoViewer photos={photos} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.tint,
  },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.banner,
  },
  pendingBadge: { position: 'absolute', bottom: spacing.xs, start: spacing.xs },
  removeTarget: { position: 'absolute', top: -10, end: -10, padding: 11 },
}));
