import type { Locator } from '@playwright/test';

/** Taps `trigger`, and answers the picker that it opens with a CSV file. */
export async function pickSpreadsheet(trigger: Locator, content: string | Buffer) {
  const chooser = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}
