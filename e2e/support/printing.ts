import type { Page } from '@playwright/test';

/** Replaces the browser's print dialog. The list gains each document that would have been in it. */
export async function catchPrints(page: Page): Promise<string[]> {
  const documents: string[] = [];
  await page.exposeFunction('onPrint', (html: string) => documents.push(html));
  await page.addInitScript('window.print = () => void top.onPrint(frameElement.srcdoc)');
  return documents;
}

/** Prints a document with Chromium, and reads back the text and size of its pages. */
export async function printToPdf(page: Page, html: string) {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();

  const { extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const [, , width = 0, height = 0] = (await pdf.getPage(1)).view;
  return { pages: (await extractText(pdf)).text, size: [width, height].map(Math.round) };
}
