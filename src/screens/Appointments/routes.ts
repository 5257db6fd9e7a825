import type { ScreenRegistry } from '../../navigation/types';

export type AppointmentsParamList = {
  Appointments: { date?: string } | undefined;
  AppointmentForm: { appointmentId?: string; customerId?: string; date?: string } | undefined;
};

export const appointmentsScreens: ScreenRegistry<AppointmentsParamList> = {};
