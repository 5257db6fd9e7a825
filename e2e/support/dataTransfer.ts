import type { Locator } from '@playwright/test';
import { pickFiles } from './app';

/** Taps `trigger`, and answers the picker that it opens with a CSV file. */
export function pickSpreadsheet(trigger: Locator, content: string | Buffer) {
  return pickFiles(trigger, {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
