import { api, type NewWorkOrder } from '../../services/api/generated';
import { buildRequestStep, buildUploadStep, type Write } from '../../services/queue';
import { formatVehicleTitle } from '../../utils';
import { contactSchema } from '../Customers/schemas';
import { detailsSchema, getCustomerName, getVehicleDetails, type CheckInDraft } from './draft';

function getCustomerId(draft: CheckInDraft): string {
  return draft.vehicle?.customer_id ?? draft.customer?.id ?? draft.newCustomerId;
}

function buildRegistrationSteps(draft: CheckInDraft): Write['steps'] {
  if (draft.vehicle) return [];
  const newVehicle = {
    ...getVehicleDetails(draft),
    id: draft.newVehicleId,
    customer_id: getCustomerId(draft),
  };
  const vehicleStep = buildRequestStep(api.endpoints.createVehicle, { newVehicle });
  if (draft.customer) return [vehicleStep];
  const newCustomer = { ...contactSchema.parse(draft.registration), id: draft.newCustomerId };
  return [buildRequestStep(api.endpoints.createCustomer, { newCustomer }), vehicleStep];
}

/** Sent late, the order keeps `savedAt` as its time and is accepted beside an open order. */
export function buildCheckInWrite(draft: CheckInDraft, savedAt: string): Write {
  const { workOrderId, appointment } = draft;
  const vehicle = getVehicleDetails(draft);
  const newWorkOrder: NewWorkOrder = {
    ...detailsSchema.parse(draft.details),
    id: workOrderId,
    vehicle_id: draft.vehicle?.id ?? draft.newVehicleId,
    damage_marks: draft.damageMarks,
    appointment_id: appointment?.customerId === getCustomerId(draft) ? appointment.id : null,
  };
  const lateWorkOrder = { ...newWorkOrder, allow_duplicate: true, occurred_at: savedAt };
  return {
    summary: {
      kind: 'check_in',
      workOrderId,
      vehicleName: formatVehicleTitle(vehicle),
      plate: vehicle.plate ?? null,
      customerName: getCustomerName(draft),
      // The photos are writes of their own.
      draft: { ...draft, step: 'details', firstStep: 'search', photos: [] } satisfies CheckInDraft,
    },
    steps: [
      ...buildRegistrationSteps(draft),
      buildRequestStep(
        api.endpoints.createWorkOrder,
        { newWorkOrder },
        { newWorkOrder: lateWorkOrder },
      ),
    ],
  };
}

export function buildPhotoWrites(draft: CheckInDraft): Write[] {
  const { workOrderId } = draft;
  const vehicleName = formatVehicleTitle(getVehicleDetails(draft));
  return draft.photos.map(({ id, file, takenAt }) => ({
    summary: { kind: 'photo', workOrderId, vehicleName, file },
    steps: [
      buildUploadStep(id, file),
      buildRequestStep(api.endpoints.addPhoto, {
        id: workOrderId,
        newPhoto: { media_id: id, taken_at: takenAt },
      }),
    ],
  }));
}
