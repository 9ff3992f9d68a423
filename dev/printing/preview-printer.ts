import { fromByteArray } from 'base64-js';

import type { Size } from '@/lib/geometry/shapes';
import { PRINT_QUALITY, type Printer, type PrintJob } from '@/services/printing/printer';

const FRAME_ID = 'print-frame';

/** A worker's source. As on a device, pictures shrink away from the thread that draws the screen. */
const SHRINKER = `onmessage = ({ data: { picture, width, height } }) =>
  createImageBitmap(picture)
    .then((bitmap) => {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, 0, 0, width, height);
      return canvas.convertToBlob({ type: 'image/jpeg', quality: ${PRINT_QUALITY} });
    })
    .then((shrunk) => postMessage(shrunk), reportError);`;

let shrinkerUrl: string | undefined;

function shrink(picture: Blob, size: Size): Promise<Blob> {
  shrinkerUrl ??= URL.createObjectURL(new Blob([SHRINKER], { type: 'text/javascript' }));
  const worker = new Worker(shrinkerUrl);
  worker.postMessage({ picture, ...size });
  return new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error(event.message));
    };
  }).finally(() => worker.terminate());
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
