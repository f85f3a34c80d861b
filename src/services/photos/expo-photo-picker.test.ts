import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoPicker } from './expo-photo-picker';

const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///encoded.jpg' }),
};
const mockContext = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => mockImage };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function encodePhoto(width: number, height: number): Promise<string> {
  Object.assign(mockImage, { width, height });
  return expoPhotoPicker.encodePhoto('file:///original.heic');
}

beforeEach(() => jest.clearAllMocks());

it('returns no photos when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhotos(3)).toEqual([]);
});

it.each([
  [4_032, 3_024, { width: 2_048 }],
  [3_024, 4_032, { height: 2_048 }],
])('resizes a %i×%i photo to %j', async (width, height, expectedSize) => {
  await encodePhoto(width, height);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  await encodePhoto(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('re-encodes even a small photo as JPEG', async () => {
  expect(await encodePhoto(800, 600)).toBe('file:///encoded.jpg');
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});
