import type { estimates as english } from '../en/estimates';
import type { Translation } from '../types';

export const estimates: Translation<typeof english> = {};
