import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  LicensePlate,
  PendingUploadChip,
  Row,
  StatusChip,
  Summary,
} from '../../components';
import { useQueuedWrites } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { QueuedWrite } from '../../services/queue';

/** A check-in that the server does not have yet. It opens the Uploads screen. */
export function QueuedCheckInCard({ write }: { write: QueuedWrite<'check_in'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { workOrderId, vehicleName, customerName, plate } = write.summary;
  const photoCount = useQueuedWrites('photo', workOrderId).length;
  const status = t(write.refusal ? 'workOrders.checkInRefused' : 'common.states.uploadsWhenOnline');
  return (
    <Card
      accessibilityLabel={`${vehicleName}, ${customerName}, ${status}`}
      onPress={() => navigation.navigate('Uploads')}
    >
      <Summary
        title={vehicleName}
        subtitle={customerName}
        trailing={<LicensePlate plate={plate} />}
      />
      <Row justify="space-between">
        {write.refusal ? (
          <StatusChip icon="alert-circle-outline" tone="red" label={status} />
        ) : (
          <PendingUploadChip />
        )}
        {photoCount > 0 && (
          <AppText variant="caption" tone="secondary">
            {t('common.photos.count', { count: photoCount })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
