import type { tasks as english } from '../en/tasks';
import type { Translation } from '../types';

export const tasks: Translation<typeof english> = {};
