import type { search as english } from '../en/search';
import type { Translation } from '../types';

export const search: Translation<typeof english> = {};
