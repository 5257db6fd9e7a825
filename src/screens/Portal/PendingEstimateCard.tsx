import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Summary } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { PendingEstimate } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';

interface PendingEstimateCardProps {
  estimate: PendingEstimate;
  hasVehicleName?: boolean;
}

export function PendingEstimateCard({
  estimate,
  hasVehicleName,
}: PendingEstimateCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatShortDate } = useFormatters(estimate.workshop);
  return (
    <Card>
      <Summary
        icon="document-text-outline"
        tone="amber"
        title={t('portal.pendingEstimate.title')}
        subtitle={joinDetails(
          hasVehicleName && formatVehicleTitle(estimate.vehicle),
          formatMoney(estimate.total),
          t('portal.pendingEstimate.validUntil', { date: formatShortDate(estimate.expires_at) }),
        )}
      />
      <Button
        label={t('portal.pendingEstimate.review')}
        onPress={() => navigation.navigate('Approval', { token: estimate.token })}
      />
    </Card>
  );
}
