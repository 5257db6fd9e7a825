import type { checkIn as english } from '../en/checkIn';
import type { Translation } from '../types';

export const checkIn: Translation<typeof english> = {};
