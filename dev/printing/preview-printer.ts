import { fromByteArray } from 'base64-js';

import type { Size } from '@/lib/geometry/shapes';
import { PRINT_QUALITY, type Printer, type PrintJob } from '@/services/printing/printer';

const FRAME_ID = 'print-frame';

async function shrink(picture: Blob, { width, height }: Size): Promise<Blob> {
  const bitmap = await createImageBitmap(picture);
  const canvas = new OffscreenCanvas(width, height);
  // A canvas that is only ever read back gains nothing from the GPU.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('This browser has no 2D canvas.');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PRINT_QUALITY });
}

/** The frame stays until the next job, since some browsers return from `print` at once. */
async function printFromFrame({ title, html }: PrintJob): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const previewPrinter: Printer = {
  async embedPicture(uri, shrinkTo) {
    const stored = await (await fetch(uri)).blob();
    const picture = shrinkTo ? await shrink(stored, shrinkTo) : stored;
    return fromByteArray(new Uint8Array(await picture.arrayBuffer()));
  },
  print: printFromFrame,
  // A browser saves a PDF from its print dialog.
  savePdf: printFromFrame,
};
