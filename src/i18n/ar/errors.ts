import type { errors as english } from '../en/errors';
import type { Translation } from '../types';

export const errors: Translation<typeof english> = {};
