import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from './photo-picker';

// At this size and quality even random noise encodes to less than half of MAX_PHOTO_SIZE_BYTES.
const MAX_EDGE_PX = 2_048;
const JPEG_QUALITY = 0.8;

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },

  // Saving from decoded pixels converts HEIC and drops EXIF, which can hold a location.
  async encodePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The picker's own dimensions can be 0, so they are read from the decoded image.
    const originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const resizedImage = await context.renderAsync();
    const result = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    // A decoded photo holds tens of megabytes, too many to leave to the garbage collector.
    for (const sharedObject of [context, originalImage, resizedImage]) sharedObject.release();
    return result.uri;
  },
};
