import { useDeviceServices, type StoredFile } from '../../device';
import { useQueuedWrites, useWriteQueue } from '../../hooks';
import {
  api,
  useDeletePhotoMutation,
  type Inspection,
  type InspectionRating,
} from '../../services/api/generated';
import { buildRequestStep, buildUploadStep } from '../../services/queue';
import { formatVehicleTitle } from '../../utils';
import type { InspectionRow } from './inspectionRows';

type RatedRow = Pick<InspectionRow, 'id' | 'checklist_item_id' | 'name'>;

export interface InspectionWrites {
  /** Without `note`, each row keeps the one it has. */
  rateRows(rows: RatedRow[], rating: InspectionRating, note?: string): Promise<void>;
  addPhotos(row: InspectionRow, files: StoredFile[]): Promise<void>;
  /** `photoId` is that of a stored photo, which needs a connection, or of a queued write. */
  removePhoto(photoId: string): Promise<unknown>;
  finish(): Promise<unknown>;
}

/** The writes of an inspection. They go through the queue, so a rating shows at once, offline too. */
export function useInspectionWrites({ work_order_id: id, vehicle }: Inspection): InspectionWrites {
  const { crypto } = useDeviceServices();
  const { queue, sendOrQueue, discard } = useWriteQueue();
  const queuedPhotos = useQueuedWrites('photo', id);
  const [deletePhoto] = useDeletePhotoMutation();
  const order = { workOrderId: id, vehicleName: formatVehicleTitle(vehicle) };
  const getCurrentTime = (): string => new Date().toISOString();

  return {
    rateRows(rows, rating, note) {
      const items = rows.map(row => ({
        id: row.id,
        checklist_item_id: row.checklist_item_id,
        name: row.name,
        rating,
        note,
      }));
      const inspectionRatings = { items, occurred_at: getCurrentTime() };
      return queue({
        summary: { ...order, kind: 'inspection', items },
        steps: [buildRequestStep(api.endpoints.rateInspectionItems, { id, inspectionRatings })],
      });
    },
    async addPhotos(row, files) {
      for (const file of files) {
        const newPhoto = {
          media_id: crypto.generateUuid(),
          inspection_item_id: row.id,
          taken_at: getCurrentTime(),
        };
        await queue({
          summary: { ...order, kind: 'photo', file, inspectionItemId: row.id },
          steps: [
            buildUploadStep(newPhoto.media_id, file),
            buildRequestStep(api.endpoints.addPhoto, { id, newPhoto }),
          ],
        });
      }
    },
    removePhoto(photoId) {
      const write = queuedPhotos.find(queuedPhoto => queuedPhoto.id === photoId);
      return write ? discard(write) : deletePhoto({ id, photoId }).unwrap();
    },
    finish() {
      const actionTime = { occurred_at: getCurrentTime() };
      return sendOrQueue({
        summary: { ...order, kind: 'inspection', items: [], isFinished: true },
        steps: [buildRequestStep(api.endpoints.finishInspection, { id, actionTime })],
      });
    },
  };
}
