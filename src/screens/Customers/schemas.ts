import { z } from 'zod';
import { emailSchema, optional, phoneSchema, textSchema, yearSchema } from '../../forms';
import { i18n } from '../../i18n';
import type { VehicleSummary } from '../../services/api/generated';

export const contactSchema = z.object({
  name: textSchema(),
  phone: optional(phoneSchema()),
  email: optional(emailSchema()),
});

export const vehicleSchema = z
  .object({
    plate: optional(textSchema()),
    make: textSchema(),
    model: textSchema(),
    year: optional(yearSchema()),
    colour: optional(textSchema()),
    vin: optional(textSchema()),
  })
  .refine(({ plate, vin }) => Boolean(plate ?? vin), {
    path: ['plate'],
    error: () => i18n.t('customers.vehicle.identifierRequired'),
    // Also runs when another field is invalid, so that the form shows all errors at once.
    when: () => true,
  });

export type ContactValues = z.input<typeof contactSchema>;
export type VehicleValues = z.input<typeof vehicleSchema>;

export const EMPTY_CONTACT: ContactValues = { name: '', phone: '', email: '' };

export function toVehicleValues(vehicle?: VehicleSummary): VehicleValues {
  return {
    plate: vehicle?.plate ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: vehicle?.year?.toString() ?? '',
    colour: vehicle?.colour ?? '',
    vin: vehicle?.vin ?? '',
  };
}
