import type { team as english } from '../en/team';
import type { Translation } from '../types';

export const team: Translation<typeof english> = {};
