import type { dataTransfer as english } from '../en/dataTransfer';
import type { Translation } from '../types';

export const dataTransfer: Translation<typeof english> = {};
