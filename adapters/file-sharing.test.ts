import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './file-sharing';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareReport(content) {
  await fileSharing.shareFile({ baseName: 'Report', format: 'csv', content });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

test('sharing a name again replaces the earlier file', async () => {
  await shareReport('January');

  const file = await shareReport('May');

  expect(await file.text()).toBe('May');
});

test('deleteCachedFiles deletes a shared file', async () => {
  const file = await shareReport('January');

  await fileSharing.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

test('deleteCachedFiles deletes the copy of an imported spreadsheet', async () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'clients.csv');
  file.create({ intermediates: true });

  await fileSharing.deleteCachedFiles();

  expect(file.exists).toBe(false);
});
