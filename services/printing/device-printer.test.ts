import { printAsync, printToFileAsync } from 'expo-print';

import { deviceDocuments } from '@/services/documents/device-documents';

import { devicePrinter } from './device-printer';

jest.mock('expo-file-system', () => ({ File: class {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/made.pdf' })),
}));
jest.mock('@/services/documents/device-documents', () => ({
  deviceDocuments: { shareCopy: jest.fn() },
}));

const job = { title: 'Mock 1/2', html: '<p>', page: { width: 595, height: 842 }, margin: 42 };
const failure = (code) => Object.assign(new Error(code), { code });

it('takes a cancelled dialog quietly, and no other failure', async () => {
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await expect(devicePrinter.print(job)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await expect(devicePrinter.print(job)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares a PDF of the chosen page size, named after the paper', async () => {
  await devicePrinter.savePdf(job);
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(job.page));
  expect(deviceDocuments.shareCopy).toHaveBeenCalledWith('file:///cache/made.pdf', {
    name: 'Mock 1 2.pdf',
    mimeType: 'application/pdf',
  });
});
