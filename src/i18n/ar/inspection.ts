import type { inspection as english } from '../en/inspection';
import type { Translation } from '../types';

export const inspection: Translation<typeof english> = {};
