import { printAsync } from 'expo-print';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { fileContents, resetFileSystem } from '../../../dev/testing/fakeFileSystem';
import { documents } from './documents';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const invoice = { cacheKey: 'invoice-1', name: 'INV-000001.pdf' };
const createInvoicePdf = (html = 'invoice') => documents.createPdf({ ...invoice, html });

beforeEach(() => {
  resetFileSystem();
  let isConverting = false;
  jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
    if (isConverting) throw new Error('CONVERSION_IN_PROGRESS');
    isConverting = true;
    await Promise.resolve();
    isConverting = false;
    fileContents.set('/tmp/output.pdf', html);
    return { filePath: '/tmp/output.pdf' };
  });
  // In each test the user dismisses the share sheet.
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });
});

describe('PDF cache', () => {
  it('renders white A4 pages', async () => {
    await createInvoicePdf();
    expect(generatePDF).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }),
    );
  });

  it('finds a PDF that was created before', async () => {
    const file = await createInvoicePdf();
    await expect(documents.findCachedPdf(invoice)).resolves.toEqual(file);
  });

  it('replaces the PDF cached under the same key', async () => {
    await createInvoicePdf('unpaid');
    await createInvoicePdf('paid');
    expect([...fileContents.values()]).toEqual(['paid']);
  });

  it('evicts the oldest PDF when a 51st is created', async () => {
    const cacheKeys = Array.from({ length: 51 }, (_, index) => `invoice-${index}`);
    for (const cacheKey of cacheKeys) {
      await documents.createPdf({ ...invoice, cacheKey, html: cacheKey });
    }
    expect([...fileContents.values()]).toEqual(cacheKeys.slice(1));
  });

  it('completes two concurrent conversions', async () => {
    await Promise.all([
      createInvoicePdf(),
      documents.createPdf({ cacheKey: 'receipt-1', name: 'receipt.pdf', html: 'receipt' }),
    ]);
    expect([...fileContents.values()]).toEqual(['invoice', 'receipt']);
  });

  it('converts again after a failed conversion', async () => {
    jest.mocked(generatePDF).mockRejectedValueOnce(new Error('PDF_CONVERSION_TIMEOUT'));
    await expect(createInvoicePdf()).rejects.toThrow('TIMEOUT');
    await expect(createInvoicePdf()).resolves.toMatchObject({ name: invoice.name });
  });

  it('clears documents and keeps queued photos', async () => {
    fileContents.set('/app/documents/photos/a.jpg', 'photo');
    await createInvoicePdf();
    await documents.clearCache();
    expect([...fileContents.values()]).toEqual(['photo']);
  });
});

describe('printing', () => {
  it('resolves when the print dialog is closed', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(documents.printPdf(await createInvoicePdf())).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('job failed'));
    await expect(documents.printPdf(await createInvoicePdf())).rejects.toThrow('job failed');
  });
});

describe('sharing', () => {
  it('shares a file from the cache directory under its display name', async () => {
    await sharing.shareFile(await createInvoicePdf());
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///app/cache/documents/shared/INV-000001.pdf' }),
    );
  });

  it('replaces path and URI characters in the shared name', async () => {
    await sharing.shareFile({ ...(await createInvoicePdf()), name: 'A/B #5 كشف.pdf' });
    expect(fileContents.has('/app/cache/documents/shared/A-B-5-كشف.pdf')).toBe(true);
  });

  it('resolves when the share sheet is dismissed', async () => {
    await expect(sharing.shareText('Your car is ready')).resolves.toBeUndefined();
  });
});
