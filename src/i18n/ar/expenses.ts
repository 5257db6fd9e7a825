import type { expenses as english } from '../en/expenses';
import type { Translation } from '../types';

export const expenses: Translation<typeof english> = {};
