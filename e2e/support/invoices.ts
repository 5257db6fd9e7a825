import { execFileSync } from 'node:child_process';
import type { Browser, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import type { TestUser } from './api';
import { createOrderInProgress, createReadyOrder } from './workOrders';

export async function createInvoice(user: TestUser, lines?: object[], orderFields = {}) {
  const order = await createOrderInProgress(user, orderFields, lines);
  return user.post(`/work-orders/${order.id}/invoices`);
}

export function payInvoice(
  user: TestUser,
  invoice: { id: string },
  amount: string,
  method = 'cash',
) {
  return user.post(`/invoices/${invoice.id}/payments`, { amount, method });
}

/** Issues the invoice of a ready order of 230.00, and records a cash payment of `paidAmount`. */
export async function createPaidInvoice(owner: TestUser, paidAmount: string) {
  const order = await createReadyOrder(owner);
  const invoice = await owner.post(`/work-orders/${order.id}/invoices`);
  await payInvoice(owner, invoice, paidAmount);
  return invoice;
}

export function getVisibleByTestId(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Reads the QR code in a PNG, and returns the texts of its tag-length-value fields. */
export function decodeTaxQrCode(image: Buffer) {
  const { data, width, height } = PNG.sync.read(image);
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`no QR code in the ${width} x ${height} image`);
  const payload = Buffer.from(code.data, 'base64');
  const fields: string[] = [];
  for (let offset = 0; offset < payload.length; offset += 2 + payload[offset + 1]) {
    fields.push(payload.toString('utf8', offset + 2, offset + 2 + payload[offset + 1]));
  }
  return fields;
}

/** Prints `html` with Chromium, and reads the PDF with poppler-utils. */
export async function renderPdf(browser: Browser, html: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();

  const runPoppler = (program: string, args: string[]) =>
    execFileSync(program, args, { input: pdf, maxBuffer: 2 ** 26 });
  return {
    pageTexts: runPoppler('pdftotext', ['-', '-']).toString().split('\f').slice(0, -1),
    listFontNames: () =>
      runPoppler('pdffonts', ['-'])
        .toString()
        .match(/(?<=^[A-Z]{6}\+)\S+/gm),
    renderPage: (pageNumber = 1) =>
      runPoppler('pdftoppm', ['-png', '-r', '150', '-f', `${pageNumber}`, '-singlefile', '-']),
  };
}
