import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, DashedRule, Icon, Row, Stack, StageChip, Summary } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { VehicleVisit } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { getLineTitle } from '../Estimates/lines/lineText';

interface VisitCardProps {
  visit: VehicleVisit;
  currentOwnerId: string;
}

const MAX_SHOWN_LINE_COUNT = 4;

/** One work order of a vehicle's service history. */
export function VisitCard({ visit, currentOwnerId }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatOdometer } = useFormatters();
  const title = formatDate(visit.created_at);
  const subtitle = joinDetails(
    formatOdometer(visit.odometer),
    `#${visit.number}`,
    visit.customer_id !== currentOwnerId &&
      t('customers.vehicle.previousOwner', { name: visit.customer_name }),
  );
  const hiddenLineCount = visit.lines.length - MAX_SHOWN_LINE_COUNT;

  return (
    <Card
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: visit.id })}
    >
      <Summary title={title} subtitle={subtitle} trailing={<StageChip stage={visit.stage} />} />
      <DashedRule />
      <Stack gap="xs">
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {visit.complaint}
        </AppText>
        {visit.lines.slice(0, MAX_SHOWN_LINE_COUNT).map(line => (
          <Row key={line.id}>
            <Icon name="checkmark" size={16} tone="green" />
            <Stack flex>
              <AppText numberOfLines={1}>{getLineTitle(line)}</AppText>
            </Stack>
          </Row>
        ))}
        {hiddenLineCount > 0 && (
          <AppText variant="caption" tone="secondary">
            {t('customers.vehicle.moreLines', { number: hiddenLineCount })}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
