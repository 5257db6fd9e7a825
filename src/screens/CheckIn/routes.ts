import type { ScreenRegistry } from '../../navigation/types';

export type CheckInParamList = {
  CheckIn:
    | { customerId?: string; vehicleId?: string; appointmentId?: string; queuedWriteId?: string }
    | undefined;
};

export const checkInScreens: ScreenRegistry<CheckInParamList> = {};
