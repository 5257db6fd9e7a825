import type { ScreenRegistry } from '../../navigation/types';
import { CheckInScreen } from './CheckInScreen';

export interface CheckInParams {
  customerId?: string;
  vehicleId?: string;
  appointmentId?: string;
  /** The appointment's note, for when the appointment cannot be fetched. */
  complaint?: string;
  /** Opens a queued check-in that the server refused, to correct it. */
  queuedWriteId?: string;
}

export type CheckInParamList = {
  CheckIn: CheckInParams | undefined;
};

export const checkInScreens: ScreenRegistry<CheckInParamList> = {
  CheckIn: { component: CheckInScreen, access: ['reception'] },
};
