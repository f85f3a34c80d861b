import type { PhotoLibrary } from '@/services/photos/photo-library';

import { readPreviewSetting } from './preview-settings';

/** Saves an image as a browser download, unless the preview setting `photoLibrary` is `denied`. */
export const webPhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (readPreviewSetting('photoLibrary') === 'denied') return 'denied';
    Object.assign(document.createElement('a'), { href: uri, download: 'doran-image' }).click();
    return 'saved';
  },
};
