import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, PhotoStrip, RatingChip, Section, Summary } from '../../components';
import { useHasRole } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { WorkOrderDetail } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { isOrderOpen } from '../WorkOrders/orderState';
import { RATINGS } from './inspectionRows';
import { RatingCounts } from './RatingCounts';
import { useOrderPhotos } from './useOrderPhotos';

/** The Inspection section of a work order: the findings, most urgent first, then what was fine. */
export function InspectionResults({ order }: { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRole = useHasRole();
  const listPhotos = useOrderPhotos(order.id);
  const items = order.inspection_items;
  const findings = items
    .filter(item => item.rating !== 'ok' || item.note || item.photos.length > 0)
    .sort((left, right) => RATINGS.indexOf(right.rating) - RATINGS.indexOf(left.rating));
  const okNames = items.filter(item => !findings.includes(item)).map(getLocalizedName);
  const inspectAction = {
    label: t(items.length > 0 ? 'common.actions.edit' : 'tasks.inspect'),
    onPress: () => navigation.navigate('Inspection', { workOrderId: order.id }),
  };

  return (
    <Section
      title={t('inspection.title')}
      action={isOrderOpen(order) && hasRole('reception', 'technician') ? inspectAction : undefined}
    >
      {items.length > 0 ? (
        <RatingCounts rows={items} />
      ) : (
        <Card>
          <AppText tone="secondary">{t('inspection.notInspected')}</AppText>
        </Card>
      )}
      {findings.map(item => {
        const photos = listPhotos(item.photos, item.id);
        return (
          <Card key={item.id}>
            <Summary
              title={getLocalizedName(item)}
              trailing={<RatingChip rating={item.rating} />}
            />
            {item.note ? (
              <AppText variant="caption" tone="secondary">
                {item.note}
              </AppText>
            ) : null}
            {photos.length > 0 && <PhotoStrip photos={photos} />}
          </Card>
        );
      })}
      {okNames.length > 0 && (
        <Card>
          <Summary title={t('inspection.noIssues')} trailing={<RatingChip rating="ok" />} />
          <AppText variant="caption" tone="secondary">
            {joinDetails(...okNames)}
          </AppText>
        </Card>
      )}
    </Section>
  );
}
