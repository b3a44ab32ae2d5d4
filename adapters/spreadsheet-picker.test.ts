import { getDocumentAsync } from 'expo-document-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { spreadsheetPicker } from './spreadsheet-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('resolves to null when the owner cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await spreadsheetPicker.pickSpreadsheet()).toBeNull();
});

test('a file without a MIME type is uploaded with the content type that Android requires', async () => {
  const uri = 'file:///cache/DocumentPicker/1.csv';
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'clients.csv', uri }] });
  const form = new NativeFormData();

  (await spreadsheetPicker.pickSpreadsheet()).appendToForm(form, 'file');

  expect(form.getParts()).toMatchObject([
    { uri, headers: { 'content-type': 'application/octet-stream' } },
  ]);
});
