import type { Size } from '@/lib/geometry/shapes';

export interface PrintJob {
  title: string;
  /** A whole page that refers to nothing outside itself. */
  html: string;
  /** In points, as is the margin. */
  page: Size;
  margin: number;
}

/** JPEG quality, from 0 to 1, of a picture that is shrunk for print. */
export const PRINT_QUALITY = 0.75;

export interface Printer {
  /** A stored JPEG as base64: as it is, or shrunk to a size in pixels. */
  embedPicture(uri: string, shrinkTo?: Size): Promise<string>;
  /** Opens the system's print dialog. Cancelling it is no error. */
  print(job: PrintJob): Promise<void>;
  /** Offers the job as a PDF file. */
  savePdf(job: PrintJob): Promise<void>;
}
