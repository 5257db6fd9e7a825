import type { ReactNode } from 'react';
import { z } from 'zod';
import type { StoredFile } from '../../device';
import { integerSchema, noteSchema, optional, textSchema } from '../../forms';
import type { DamageMark, Vehicle, VehicleDetails } from '../../services/api/generated';
import type { PickedCustomer } from '../Customers/CustomerPicker';
import {
  EMPTY_CONTACT,
  toVehicleValues,
  vehicleSchema,
  type ContactValues,
  type VehicleValues,
} from '../Customers/schemas';
import { scheduleSchema } from '../WorkOrders/ScheduleFields';
import { FULL_FUEL_LEVEL } from './fuelLevel';

export const MAX_PHOTO_COUNT = 20;
export const MAX_DAMAGE_MARK_COUNT = 100;
const MAX_ODOMETER = 9_999_999;

export const detailsSchema = scheduleSchema.extend({
  odometer: integerSchema({ max: MAX_ODOMETER }),
  fuel_level: z.number(),
  complaint: noteSchema(),
  technician_id: optional(textSchema()),
});

type CheckInStep = 'search' | 'registration' | 'details' | 'condition';

export type RegistrationValues = ContactValues & { vehicle: VehicleValues };

export interface DraftPhoto {
  id: string;
  file: StoredFile;
  takenAt: string;
}

/** Everything entered so far, as JSON. Its ids are chosen on the device, so saving can be repeated. */
export interface CheckInDraft {
  workOrderId: string;
  step: CheckInStep;
  /** Going back from this step leaves the check-in. */
  firstStep: CheckInStep;
  /** The stored customer to whom `registration` adds a vehicle. Null registers a customer too. */
  customer: PickedCustomer | null;
  /** The stored vehicle. Null registers one. */
  vehicle: Vehicle | null;
  newCustomerId: string;
  newVehicleId: string;
  registration: RegistrationValues;
  appointment: { id: string; customerId: string; complaint: string } | null;
  details: z.input<typeof detailsSchema>;
  damageMarks: DamageMark[];
  photos: DraftPhoto[];
}

export interface StepProps {
  draft: CheckInDraft;
  updateDraft: (changes: Partial<CheckInDraft>) => void;
  /** Shown above the step's content. */
  notice?: ReactNode;
}

interface DraftOrigin {
  customer?: PickedCustomer;
  vehicle?: Vehicle;
  appointment?: CheckInDraft['appointment'];
}

/** Starts at the first step that `origin` leaves open. */
export function createDraft(origin: DraftOrigin, generateUuid: () => string): CheckInDraft {
  const { customer = null, appointment = null } = origin;
  const onlyVehicle = customer?.vehicles.length === 1 ? customer.vehicles[0] : undefined;
  const vehicle = origin.vehicle ?? onlyVehicle ?? null;
  const stepWithoutVehicle = customer?.vehicles.length === 0 ? 'registration' : 'search';
  const step = vehicle ? 'details' : stepWithoutVehicle;
  return {
    workOrderId: generateUuid(),
    step,
    firstStep: step,
    customer,
    vehicle,
    newCustomerId: generateUuid(),
    newVehicleId: generateUuid(),
    registration: { ...EMPTY_CONTACT, vehicle: toVehicleValues() },
    appointment,
    details: {
      odometer: '',
      fuel_level: FULL_FUEL_LEVEL / 2,
      complaint: appointment?.complaint ?? '',
      promised_at: '',
      priority: 'normal',
      technician_id: '',
    },
    damageMarks: [],
    photos: [],
  };
}

/** Tells whether leaving would lose something that the user typed, marked or photographed. */
export function hasInput({
  registration,
  details,
  appointment,
  damageMarks,
  photos,
}: CheckInDraft): boolean {
  const { vehicle, ...contact } = registration;
  const texts = [...Object.values(contact), ...Object.values(vehicle), details.odometer];
  const isComplaintEdited = details.complaint !== (appointment?.complaint ?? '');
  return texts.some(Boolean) || isComplaintEdited || damageMarks.length + photos.length > 0;
}

export function getPreviousStep({ step, firstStep, vehicle }: CheckInDraft): CheckInStep | null {
  if (step === firstStep || step === 'search') return null;
  if (step === 'condition') return 'details';
  return step === 'details' && !vehicle ? 'registration' : 'search';
}

/** Call it only after the first step, which validates the registration. */
export function getVehicleDetails(draft: CheckInDraft): VehicleDetails {
  return draft.vehicle ?? vehicleSchema.parse(draft.registration.vehicle);
}

export function getCustomerName(draft: CheckInDraft): string {
  return draft.vehicle?.customer_name ?? draft.customer?.name ?? draft.registration.name.trim();
}

/** Adds `topic` as a line of `complaint`, unless it is there already. */
export function appendComplaint(complaint: string, topic: string): string {
  if (complaint.includes(topic)) return complaint;
  return [complaint.trim(), topic].filter(Boolean).join('\n');
}
