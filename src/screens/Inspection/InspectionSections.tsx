import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PermissionDeniedNotice,
  PhotoSourceSheet,
  Section,
  useRecordDisclosure,
} from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import type { PhotoSource } from '../../device';
import { usePhotos } from '../../hooks';
import { InspectionItemCard } from './InspectionItemCard';
import { groupBySection, type InspectionRow } from './inspectionRows';
import { NoteSheet } from './NoteSheet';
import type { InspectionWrites } from './useInspectionWrites';
import { useOrderPhotos } from './useOrderPhotos';

const MAX_PHOTOS_PER_PICK = 5;

interface InspectionSectionsProps {
  workOrderId: string;
  rows: InspectionRow[];
  writes: InspectionWrites;
}

/** The checklist's sections, with the sheets that their items open. */
export function InspectionSections({
  workOrderId,
  rows,
  writes,
}: InspectionSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { pickPhotos, isPermissionDenied } = usePhotos();
  const listPhotos = useOrderPhotos(workOrderId);
  const noteSheet = useRecordDisclosure<string>();
  const photoSheet = useRecordDisclosure<InspectionRow>();
  const removalSheet = useRecordDisclosure<string>();
  // A note is saved with the row's current rating, which another device may have changed.
  const noteRow = rows.find(row => row.id === noteSheet.record);

  async function addPhotos(source: PhotoSource): Promise<void> {
    const row = photoSheet.record;
    if (row) await writes.addPhotos(row, await pickPhotos(source, MAX_PHOTOS_PER_PICK));
  }

  return (
    <>
      {groupBySection(rows).map(([title, sectionRows]) => {
        const unratedRows = sectionRows.filter(row => !row.rating);
        const markRestAction = {
          label: t('inspection.markRestOk'),
          accessibilityLabel: `${t('inspection.markRestOk')}, ${title}`,
          onPress: () => writes.rateRows(unratedRows, 'ok'),
        };
        return (
          <Section
            key={title}
            title={title}
            action={unratedRows.length > 0 ? markRestAction : undefined}
          >
            {sectionRows.map(row => (
              <Fragment key={row.id}>
                <InspectionItemCard
                  row={row}
                  photos={listPhotos(row.photos, row.id)}
                  onRate={rating => writes.rateRows([row], rating)}
                  onEditNote={() => noteSheet.open(row.id)}
                  onAddPhoto={() => photoSheet.open(row)}
                  onRemovePhoto={removalSheet.open}
                />
                {isPermissionDenied && photoSheet.record?.id === row.id && (
                  <PermissionDeniedNotice />
                )}
              </Fragment>
            ))}
          </Section>
        );
      })}
      {noteRow && <NoteSheet {...noteSheet.sheetProps} row={noteRow} rateRows={writes.rateRows} />}
      <PhotoSourceSheet {...photoSheet.sheetProps} onSelect={addPhotos} />
      <ConfirmWriteSheet
        {...removalSheet.sheetProps}
        isDestructive
        title={t('inspection.removePhotoTitle')}
        message={t('inspection.removePhotoMessage')}
        confirmLabel={t('common.actions.remove')}
        onConfirm={async () => removalSheet.record && writes.removePhoto(removalSheet.record)}
      />
    </>
  );
}
