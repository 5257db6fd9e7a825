import { i18n } from '../../i18n';

/** A fuel level counts eighths of a tank. */
export const FULL_FUEL_LEVEL = 8;

const FRACTION_LABELS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

/** `Empty`, `3/8`, `Full` */
export function formatFuelLevel(level: number): string {
  return (
    FRACTION_LABELS[level - 1] ?? i18n.t(level === 0 ? 'checkIn.fuel.empty' : 'checkIn.fuel.full')
  );
}
