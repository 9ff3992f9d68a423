import type { Printer, PrintJob } from '@/services/printing/printer';

export interface MemoryPrinter extends Printer {
  printed: PrintJob[];
  savedAsPdf: PrintJob[];
}

/** Records its jobs. A picture comes back as its own address, so a test can tell which it was. */
export function createMemoryPrinter(): MemoryPrinter {
  const printer: MemoryPrinter = {
    printed: [],
    savedAsPdf: [],
    embedPicture: async (uri) => btoa(uri),
    print: async (job) => void printer.printed.push(job),
    savePdf: async (job) => void printer.savedAsPdf.push(job),
  };
  return printer;
}
