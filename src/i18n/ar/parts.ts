import type { parts as english } from '../en/parts';
import type { Translation } from '../types';

export const parts: Translation<typeof english> = {};
