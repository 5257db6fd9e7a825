import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, List, Screen, useDisclosure } from '../../components';
import { useIsOnline, useMembership, useWriteQueue } from '../../hooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCanOpen } from '../../navigation/useCanOpen';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectNextWrite, selectUnsentWrites, writeRetried } from '../../redux/queueSlice';
import type { QueuedWrite } from '../../services/queue';
import { UploadCard, type UploadStatus } from './UploadCard';

const PROGRESS_SEGMENT_COUNT = 10;

/** Returns the share of the writes seen on this screen that have left the queue, in segments. */
function useUploadProgress(unsentCount: number): { current: number; total: number } {
  const [peakCount, setPeakCount] = useState(unsentCount);
  if (unsentCount > peakCount) setPeakCount(unsentCount);
  const total = Math.min(peakCount, PROGRESS_SEGMENT_COUNT);
  return { current: Math.floor((total * (peakCount - unsentCount)) / peakCount), total };
}

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canCheckIn = useCanOpen()('CheckIn');
  const workshopId = useMembership()?.workshop_id;
  const isOnline = useIsOnline();
  const { discard } = useWriteQueue();
  const writes = useAppSelector(selectUnsentWrites);
  const nextWrite = useAppSelector(selectNextWrite);
  const progress = useUploadProgress(writes.length);
  const discardSheet = useDisclosure();
  const [writeToDiscard, setWriteToDiscard] = useState<QueuedWrite>();

  const refusedFirst = useMemo(
    () => [...writes.filter(write => write.refusal), ...writes.filter(write => !write.refusal)],
    [writes],
  );
  const activeWrite = isOnline ? nextWrite : undefined;
  const discardPrompt = writeToDiscard?.summary.kind === 'check_in' ? 'checkIn' : 'change';

  function getStatus(write: QueuedWrite): UploadStatus {
    if (write.refusal) return 'refused';
    return write === activeWrite ? 'uploading' : 'waiting';
  }

  function renderWrite(write: QueuedWrite): ReactElement {
    const canFix =
      write.summary.kind === 'check_in' && write.workshopId === workshopId && canCheckIn;
    return (
      <UploadCard
        write={write}
        status={getStatus(write)}
        onRetry={() => dispatch(writeRetried(write.id))}
        onFix={
          canFix ? () => navigation.navigate('CheckIn', { queuedWriteId: write.id }) : undefined
        }
        onDiscard={() => {
          setWriteToDiscard(write);
          discardSheet.open();
        }}
      />
    );
  }

  return (
    <Screen
      title={t('inbox.uploads.title')}
      subtitle={
        writes.length > 0 ? t('common.states.pendingUploads', { count: writes.length }) : undefined
      }
      progress={activeWrite && progress}
      actions={
        activeWrite && [
          {
            icon: 'refresh',
            label: t('inbox.uploads.uploadNow'),
            onPress: () => dispatch(writeRetried(activeWrite.id)),
          },
        ]
      }
      isScrollable={false}
    >
      <List
        items={refusedFirst}
        keyExtractor={write => write.id}
        renderItem={renderWrite}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title={t('inbox.uploads.emptyTitle')}
            message={t('inbox.uploads.emptyMessage')}
          />
        }
      />
      {writeToDiscard && (
        <ConfirmSheet
          {...discardSheet.sheetProps}
          title={t(`inbox.uploads.discardPrompts.${discardPrompt}.title`)}
          message={t(`inbox.uploads.discardPrompts.${discardPrompt}.message`, {
            vehicle: writeToDiscard.summary.vehicleName,
          })}
          confirmLabel={t('inbox.uploads.discard')}
          isDestructive
          onConfirm={() => {
            void discard(writeToDiscard);
            discardSheet.close();
          }}
        />
      )}
    </Screen>
  );
}
