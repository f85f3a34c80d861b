import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { createExpoPermission } from '../expo-permission';

import type { PhotoLibrary } from './photo-library';

const IS_WRITE_ONLY = true;

const permission = createExpoPermission({
  getResponse: () => getPermissionsAsync(IS_WRITE_ONLY),
  requestResponse: () => requestPermissionsAsync(IS_WRITE_ONLY),
});

export const expoPhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if ((await permission.requestPermission()) !== 'granted') return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
