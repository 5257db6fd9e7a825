import type { inbox as english } from '../en/inbox';
import type { Translation } from '../types';

export const inbox: Translation<typeof english> = {};
