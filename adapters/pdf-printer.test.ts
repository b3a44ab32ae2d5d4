import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { pdfPrinter } from './pdf-printer';

const PAGE = { width: 595, height: 842, margin: 40 };
const mockFile = { bytes: async () => Uint8Array.of(1, 2), delete: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })),
}));

beforeEach(() => jest.clearAllMocks());

test('passes the page size and margins to expo-print', async () => {
  await pdfPrinter.printHtml('<p>Receipt</p>', PAGE);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Receipt</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('returns the bytes of the printed file', async () => {
  expect(await pdfPrinter.printHtml('', PAGE)).toEqual(Uint8Array.of(1, 2));
  expect(File).toHaveBeenCalledWith('file:///cache/print.pdf');
});

test('deletes the printed file', async () => {
  await pdfPrinter.printHtml('', PAGE);

  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});
