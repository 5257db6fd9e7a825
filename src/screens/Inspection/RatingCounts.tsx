import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_APPEARANCES, Row, StatusChip } from '../../components';
import { RATINGS, type InspectionRow } from './inspectionRows';

export function RatingCounts({ rows }: { rows: Pick<InspectionRow, 'rating'>[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {RATINGS.map(rating => (
        <StatusChip
          key={rating}
          {...RATING_APPEARANCES[rating]}
          label={t(`inspection.ratingCounts.${rating}`, {
            total: rows.filter(row => row.rating === rating).length,
          })}
        />
      ))}
    </Row>
  );
}
