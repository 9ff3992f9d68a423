import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';

import { pdfName } from '@/lib/paper/pdf-name';
import { deviceDocuments } from '@/services/documents/device-documents';

import { PRINT_QUALITY, type Printer, type PrintJob } from './printer';

/** Android's dialog reads its PDF after `printAsync` has resolved, so it stays until the next. */
let lastPdf: File | undefined;

async function renderPdf({ html, page, margin }: PrintJob): Promise<string> {
  if (lastPdf?.exists) lastPdf.delete();
  const { uri } = await printToFileAsync({
    html,
    ...page,
    // iOS takes its margins from here, and Android from the document's `@page`.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise apply the system's text size to the paper.
    textZoom: 100,
  });
  lastPdf = new File(uri);
  return uri;
}

const wasCancelled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  // Both ways are native: megabytes of base64 made in Hermes would freeze the screen.
  async embedPicture(uri, shrinkTo) {
    if (!shrinkTo) return new File(uri).base64();
    const context = ImageManipulator.manipulate(uri).resize(shrinkTo);
    const image = await context.renderAsync().finally(() => context.release());
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: PRINT_QUALITY })
      .finally(() => image.release());
    const copy = new File(saved.uri);
    return copy.base64().finally(() => copy.delete());
  },

  // Given HTML, Android would lay it out again for whatever paper its dialog picks.
  async print(job) {
    try {
      await printAsync({ uri: await renderPdf(job) });
    } catch (error) {
      if (!wasCancelled(error)) throw error;
    }
  },

  async savePdf(job) {
    const kind = { name: pdfName(job.title), mimeType: 'application/pdf' };
    await deviceDocuments.shareCopy(await renderPdf(job), kind);
  },
};
