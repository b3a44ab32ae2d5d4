import { imageFiles } from './image-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'attachments/user-1/photo.jpg';

beforeEach(() => imageFiles.writeBytes(PATH, Uint8Array.of(1, 2, 3)));

test('a second write replaces the file', async () => {
  imageFiles.writeBytes(PATH, Uint8Array.of(4));

  expect(await imageFiles.readBytes(PATH)).toEqual(Uint8Array.of(4));
});

test('deleting a directory deletes its files', async () => {
  imageFiles.deleteDirectory('attachments/user-1');

  await expect(imageFiles.readBytes(PATH)).rejects.toThrow();
});

test('deleting a missing file does not throw', () => {
  expect(() => imageFiles.deleteFile('attachments/user-1/missing.jpg')).not.toThrow();
});
