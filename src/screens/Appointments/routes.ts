import type { ScreenRegistry } from '../../navigation/types';
import { AppointmentFormScreen } from './AppointmentFormScreen';
import { AppointmentsScreen } from './AppointmentsScreen';

export type AppointmentsParamList = {
  Appointments: { date?: string } | undefined;
  AppointmentForm:
    { appointmentId?: string; customerId?: string; vehicleId?: string; date?: string } | undefined;
};

export const appointmentsScreens: ScreenRegistry<AppointmentsParamList> = {
  Appointments: { component: AppointmentsScreen, access: ['reception'] },
  AppointmentForm: { component: AppointmentFormScreen, access: ['reception'] },
};
