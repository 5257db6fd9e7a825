import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Notice,
  Row,
  StatusChip,
  Summary,
  type IconName,
  type StatusChipProps,
} from '../../components';
import { radii } from '../../constants';
import { useDeviceServices } from '../../device';
import { useTranslateError } from '../../hooks';
import { i18n } from '../../i18n';
import type { QueuedWrite, WriteSummary } from '../../services/queue';
import { formatRelativeTime, joinDetails, preventLineBreaks } from '../../utils';

export type UploadStatus = 'uploading' | 'waiting' | 'refused';

const KIND_ICONS: Record<WriteSummary['kind'], IconName> = {
  check_in: 'car-sport-outline',
  photo: 'image-outline',
  inspection: 'clipboard-outline',
  task: 'construct-outline',
};

const STATUS_CHIPS: Record<UploadStatus, Omit<StatusChipProps, 'label'>> = {
  uploading: { icon: 'cloud-upload-outline', tone: 'blue' },
  waiting: { icon: 'time-outline', tone: 'gray' },
  refused: { icon: 'alert-circle-outline', tone: 'red' },
};

function formatWriteTitle(summary: WriteSummary): string {
  const key = summary.kind === 'task' ? (`task_${summary.status}` as const) : summary.kind;
  return i18n.t(`inbox.uploads.kinds.${key}`);
}

interface UploadCardProps {
  write: QueuedWrite;
  status: UploadStatus;
  onRetry(): void;
  onFix?(): void;
  onDiscard(): void;
}

export function UploadCard({
  write,
  status,
  onRetry,
  onFix,
  onDiscard,
}: UploadCardProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const translateError = useTranslateError();
  const { summary, refusal } = write;
  const isVehicleMissing = summary.kind === 'check_in' && refusal?.code === 'not_found';
  const thumbnail = summary.kind === 'photo' && (
    <Image
      source={{ uri: files.getDisplayUri(summary.file) }}
      resizeMethod="resize"
      style={styles.thumbnail}
    />
  );

  return (
    <Card testID="upload">
      <Summary
        icon={KIND_ICONS[summary.kind]}
        tone="accent"
        leading={thumbnail || undefined}
        title={formatWriteTitle(summary)}
        subtitle={joinDetails(
          summary.vehicleName,
          preventLineBreaks(formatRelativeTime(write.createdAt)),
        )}
        trailing={
          <StatusChip label={t(`inbox.uploads.statuses.${status}`)} {...STATUS_CHIPS[status]} />
        }
      />
      {refusal && (
        <>
          <Notice
            tone="red"
            message={isVehicleMissing ? t('inbox.uploads.vehicleMissing') : translateError(refusal)}
          />
          <Row>
            <Button
              flex
              isCompact
              variant="outline"
              label={t('inbox.uploads.discard')}
              onPress={onDiscard}
            />
            <Button
              flex
              isCompact
              variant="tinted"
              label={t('common.actions.retry')}
              onPress={onRetry}
            />
            {onFix && <Button flex isCompact label={t('inbox.uploads.fix')} onPress={onFix} />}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 36, height: 36, borderRadius: radii.chip },
});
