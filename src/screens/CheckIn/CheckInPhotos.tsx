import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PermissionDeniedNotice,
  PhotoSourceSheet,
  PhotoStrip,
  Section,
  useDisclosure,
} from '../../components';
import { useDeviceServices, type PhotoSource } from '../../device';
import { usePhotos, useQueuedWrites, useWriteQueue } from '../../hooks';
import { MAX_PHOTO_COUNT, type StepProps } from './draft';

export function CheckInPhotos({ draft, updateDraft }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { files, crypto } = useDeviceServices();
  const { pickPhotos, isPermissionDenied } = usePhotos();
  const { discard } = useWriteQueue();
  const sourceSheet = useDisclosure();
  const [isPicking, setIsPicking] = useState(false);
  // A refused check-in that is being corrected has its earlier photos in the queue.
  const queuedWrites = useQueuedWrites('photo', draft.workOrderId).filter(
    write => !draft.photos.some(photo => photo.file.path === write.summary.file.path),
  );
  const photos = [
    ...queuedWrites.map(({ id, summary }) => ({
      id,
      uri: files.getDisplayUri(summary.file),
      isPending: true,
    })),
    ...draft.photos.map(({ id, file }) => ({ id, uri: files.getDisplayUri(file) })),
  ];
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(source: PhotoSource): Promise<void> {
    setIsPicking(true);
    const pickedFiles = await pickPhotos(source, remainingCount);
    const takenAt = new Date().toISOString();
    const added = pickedFiles.map(file => ({ id: crypto.generateUuid(), file, takenAt }));
    updateDraft({ photos: [...draft.photos, ...added] });
    setIsPicking(false);
  }

  function removePhoto(id: string): void {
    const queuedWrite = queuedWrites.find(write => write.id === id);
    const photo = draft.photos.find(candidate => candidate.id === id);
    updateDraft({ photos: draft.photos.filter(candidate => candidate !== photo) });
    void Promise.allSettled([
      queuedWrite && discard(queuedWrite),
      photo && files.deleteFile(photo.file),
    ]);
  }

  return (
    <Section
      title={t('checkIn.photos')}
      detail={t('common.labels.progress', { current: photos.length, total: MAX_PHOTO_COUNT })}
    >
      {isPermissionDenied && <PermissionDeniedNotice />}
      <PhotoStrip
        photos={photos}
        isAdding={isPicking}
        onAdd={remainingCount > 0 ? sourceSheet.open : undefined}
        onRemove={isPicking ? undefined : removePhoto}
        size={72}
      />
      <PhotoSourceSheet {...sourceSheet.sheetProps} onSelect={addPhotos} />
    </Section>
  );
}
