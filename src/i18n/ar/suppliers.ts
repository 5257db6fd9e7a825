import type { suppliers as english } from '../en/suppliers';
import type { Translation } from '../types';

export const suppliers: Translation<typeof english> = {};
