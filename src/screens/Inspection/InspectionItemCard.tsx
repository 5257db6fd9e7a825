import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ChoiceButtons,
  Icon,
  IconButton,
  PhotoStrip,
  PressableScale,
  Row,
  Stack,
  type PhotoItem,
} from '../../components';
import { sizes, spacing } from '../../constants';
import { getLocalizedName } from '../../i18n';
import type { InspectionRating } from '../../services/api/generated';
import type { InspectionRow } from './inspectionRows';
import { useRatingOptions } from './useRatingOptions';

interface InspectionItemCardProps {
  row: InspectionRow;
  photos: PhotoItem[];
  onRate: (rating: InspectionRating) => void;
  onEditNote: () => void;
  onAddPhoto: () => void;
  onRemovePhoto: (photoId: string) => void;
}

export function InspectionItemCard({
  row,
  photos,
  onRate,
  onEditNote,
  onAddPhoto,
  onRemovePhoto,
}: InspectionItemCardProps): ReactElement {
  const { t } = useTranslation();
  const options = useRatingOptions(row.rating);
  const [isExpanded, setIsExpanded] = useState(false);
  const name = getLocalizedName(row);
  const hasDetails = isExpanded || Boolean(row.note) || photos.length > 0;
  // An item rated OK stays one line high, so the next item does not move under the thumb.
  const isCollapsed = row.rating === 'ok' && !hasDetails;

  return (
    <Card testID="inspection-item">
      <Row>
        <Stack flex>
          <AppText variant="bodyStrong">{name}</AppText>
        </Stack>
        {isCollapsed && (
          <View style={styles.expandButton}>
            <IconButton
              icon="create-outline"
              label={t('inspection.addDetails', { name })}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </Row>
      <ChoiceButtons
        accessibilityLabel={name}
        options={options}
        value={row.rating}
        onChange={onRate}
      />
      {row.rating && !isCollapsed && (
        <Row wrap>
          <PhotoStrip photos={photos} size={60} onAdd={onAddPhoto} onRemove={onRemovePhoto} />
          <PressableScale
            accessibilityLabel={row.note || t('inspection.addNote')}
            onPress={onEditNote}
            style={styles.note}
          >
            <Icon name="create-outline" size={16} tone={row.note ? 'secondary' : 'accent'} />
            <Stack flex>
              <AppText
                variant={row.note ? 'caption' : 'label'}
                tone={row.note ? 'secondary' : 'accent'}
              >
                {row.note || t('inspection.addNote')}
              </AppText>
            </Stack>
          </PressableScale>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandButton: { marginVertical: -11, marginEnd: -10 },
  note: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
