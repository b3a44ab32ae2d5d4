import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from './image-picker';

/** By URI. An encoded file takes `bytesPerPixel` for each pixel. */
const mockFiles = new Map();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    uri,
    exists: true,
    size: mockFiles.get(uri)?.size,
    delete: () => mockFiles.delete(uri),
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source) {
      let { width, height, bytesPerPixel } = mockFiles.get(source) ?? source;
      if (!width) throw new Error('Could not decode the image');
      async function saveAsync() {
        const uri = `output-${width}x${height}`;
        mockFiles.set(uri, { size: width * height * bytesPerPixel });
        return { uri };
      }
      return {
        resize: (size) => ([width, height] = [size.width, (height * size.width) / width]),
        renderAsync: async () => ({ width, height, bytesPerPixel, saveAsync, release: jest.fn() }),
        release: jest.fn(),
      };
    },
  },
}));

function pickImages(...originals) {
  mockFiles.clear();
  originals.forEach((original, index) => mockFiles.set(`original-${index}`, original));
  const assets = [...mockFiles.keys()].map((uri) => ({ uri }));
  launchImageLibraryAsync.mockResolvedValue({ assets: assets.length > 0 ? assets : null });
  return imagePicker.pickImages({ source: 'library', maxCount: 10, format: 'jpeg' });
}

test.each([
  ['a small image at its own size', 400, 300, 0.3, 'output-400x300'],
  ['a portrait photo with a height of 2048', 3072, 4096, 0.3, 'output-1536x2048'],
  ['a detailed photo at the first size within 2 MB', 4096, 3072, 1.5, 'output-1024x768'],
  ['an incompressible image at the smallest size', 4096, 4096, 4, 'output-700x700'],
])('encodes %s and keeps no other file', async (_name, width, height, bytesPerPixel, uri) => {
  expect(await pickImages({ width, height, bytesPerPixel })).toMatchObject([{ uri }]);
  expect([...mockFiles.keys()]).toEqual([uri]);
});

test('leaves no file when one image cannot be decoded', async () => {
  const picking = pickImages({ width: 400, height: 300, bytesPerPixel: 1 }, {});

  await expect(picking).rejects.toThrow('Could not decode');
  expect(mockFiles.size).toBe(0);
});

test('yields no image when the owner cancels', async () => {
  expect(await pickImages()).toEqual([]);
});
