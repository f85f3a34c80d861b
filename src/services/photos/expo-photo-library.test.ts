import { Asset } from 'expo-media-library';

import { expoPhotoLibrary } from './expo-photo-library';

const mockRequestPermissions = jest.fn();

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: (isWriteOnly: boolean) => mockRequestPermissions({ isWriteOnly }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockRequestPermissions.mockResolvedValue({ granted: true });
});

it('asks only for permission to add photos', async () => {
  await expoPhotoLibrary.saveImage('file:///a.png');

  expect(mockRequestPermissions).toHaveBeenCalledWith({ isWriteOnly: true });
});

it('creates an asset from the local file', async () => {
  expect(await expoPhotoLibrary.saveImage('file:///a.png')).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///a.png');
});

it('creates nothing when permission is denied', async () => {
  mockRequestPermissions.mockResolvedValue({ granted: false });

  expect(await expoPhotoLibrary.saveImage('file:///a.png')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
