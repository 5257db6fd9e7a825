import { expect, getButton, openScreen, setOnline, test, waitForOutput } from './support';
import { buildLabourLine } from './support/estimates';
import { createInvoice, decodeTaxQrCode, renderPdf } from './support/invoices';

test('the app, the PDF and its QR code show the same tax and total', async ({
  workshop,
  openApp,
  browser,
}) => {
  const invoice = await createInvoice(
    workshop.owner,
    Array(3).fill(buildLabourLine('Fuse', '10.10')),
  );
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });

  await getButton(page, 'Share').click();
  const pdf = await renderPdf(browser, (await waitForOutput(page, 'shareFile')).content!);

  for (const amount of ['34.85', '4.55']) {
    await expect(page.getByTestId('invoice-card')).toContainText(amount);
    expect(pdf.pageTexts[0]).toContain(amount);
  }
  expect(decodeTaxQrCode(pdf.renderPage()).slice(3)).toEqual(['34.85', '4.55']);
});

test('an Arabic PDF uses the embedded font and keeps codes and amounts in order', async ({
  workshop,
  browser,
}) => {
  const invoice = await createInvoice(workshop.owner, [
    buildLabourLine('تغيير زيت 5W-30', '1234.50'),
  ]);

  const pdf = await renderPdf(
    browser,
    await workshop.owner.get(`/invoices/${invoice.id}/document`),
  );

  expect(pdf.pageTexts[0]).toContain('5W-30');
  expect(pdf.pageTexts[0]).toContain('1,234.50');
  expect(pdf.listFontNames()?.filter(name => !name.startsWith('Document'))).toEqual([]);
});

test('markup in a description is printed as text', async ({ workshop, browser }) => {
  const description = '</td><script>x()</script>A&B';
  const invoice = await createInvoice(workshop.owner, [buildLabourLine(description, '200')]);

  const pdf = await renderPdf(
    browser,
    await workshop.owner.get(`/invoices/${invoice.id}/document`),
  );

  expect(pdf.pageTexts[0]).toContain('script>x()</script>A&B');
});

test('an invoice of 200 lines breaks between rows and repeats its header', async ({
  workshop,
  browser,
}) => {
  const lines = Array.from({ length: 200 }, (_, index) =>
    buildLabourLine(`Item${index}`, '10', { description_ar: `بند Code${index}` }),
  );
  const invoice = await createInvoice(workshop.owner, lines);

  const pdf = await renderPdf(
    browser,
    await workshop.owner.get(`/invoices/${invoice.id}/document`),
  );

  const linePages = pdf.pageTexts.filter(text => text.includes('Item'));
  expect(linePages.join().match(/Item\d+/g)).toHaveLength(200);
  for (const text of linePages) {
    expect(text).toContain('Description');
    expect(text.match(/(?<=Code)\d+/g)?.sort()).toEqual(text.match(/(?<=Item)\d+/g)?.sort());
  }
  expect(decodeTaxQrCode(pdf.renderPage(pdf.pageTexts.length))[3]).toBe('2300.00');
});

test('an invoice that was shared once can be printed offline', async ({ workshop, openApp }) => {
  const invoice = await createInvoice(workshop.owner);
  const page = await openApp(workshop.owner);
  await openScreen(page, 'InvoiceDetail', { invoiceId: invoice.id });
  await getButton(page, 'Share').click();
  await waitForOutput(page, 'shareFile');

  await setOnline(page, false);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Print').click();

  expect((await waitForOutput(page, 'print')).content).toContain('INV-000001');
});
