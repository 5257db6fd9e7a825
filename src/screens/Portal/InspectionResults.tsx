import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Icon,
  ListRow,
  RATING_APPEARANCES,
  RatingChip,
  RowGroup,
  Section,
  Summary,
} from '../../components';
import { getLocalizedName } from '../../i18n';
import type { InspectionItem } from '../../services/api/generated';
import { ServerPhotoStrip } from './ServerPhotoStrip';

const RATING_ORDER = ['urgent', 'attention', 'ok'];

function hasDetails(item: InspectionItem): boolean {
  return item.rating !== 'ok' || Boolean(item.note) || item.photos.length > 0;
}

/** Leads with what needs work, and folds the items that passed into one row. */
export function InspectionResults({ items }: { items: InspectionItem[] }): ReactElement {
  const { t } = useTranslation();
  const [arePassedShown, setArePassedShown] = useState(false);
  const findings = RATING_ORDER.flatMap(rating =>
    items.filter(item => item.rating === rating && hasDetails(item)),
  );
  const passedItems = items.filter(item => !hasDetails(item));

  return (
    <Section title={t('portal.order.inspection')}>
      {findings.map(item => (
        <Card key={item.id}>
          <Summary
            title={getLocalizedName(item)}
            subtitle={item.note}
            trailing={<RatingChip rating={item.rating} />}
          />
          <ServerPhotoStrip photos={item.photos} />
        </Card>
      ))}
      {passedItems.length > 0 && (
        <RowGroup>
          <ListRow
            {...RATING_APPEARANCES.ok}
            title={t('portal.order.passedItems', { count: passedItems.length })}
            hasChevron={false}
            trailing={
              <Icon
                name={arePassedShown ? 'chevron-up' : 'chevron-down'}
                size={16}
                tone="secondary"
              />
            }
            onPress={() => setArePassedShown(!arePassedShown)}
          />
          {arePassedShown &&
            passedItems.map(item => (
              <ListRow
                key={item.id}
                title={getLocalizedName(item)}
                trailing={<RatingChip rating={item.rating} />}
              />
            ))}
        </RowGroup>
      )}
    </Section>
  );
}
