import type { appointments as english } from '../en/appointments';
import type { Translation } from '../types';

export const appointments: Translation<typeof english> = {};
