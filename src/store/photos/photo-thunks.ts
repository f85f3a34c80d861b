import { buildMediaKey } from '@core/records/media-key';

import { uploadMedia } from '../media/upload-media';
import type { AppThunk } from '../types';

import { localPhotoRemoved, photoAttached } from './photos-slice';

/** Stores a picked photo on the device and returns its key, or null if it cannot be read or stored. */
export function attachPhoto(uri: string): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { services, userId }) => {
    const key = buildMediaKey(userId, 'photos', `${services.createId()}.jpg`);
    try {
      await services.files.moveFile(await services.photoPicker.encodePhoto(uri), key);
    } catch {
      return null;
    }
    dispatch(photoAttached(key));
    return key;
  };
}

export function deleteLocalPhoto(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.files.deleteFile(key);
    dispatch(localPhotoRemoved(key));
  };
}

/** Deletes this device's downloaded copies. A trigger deletes the server's. */
export function deleteCachedPhotos(keys: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await Promise.all(keys.map((key) => services.fileCache.deleteFile(key)));
  };
}

/** Uploads a queued photo, then moves its file to the cache so that it need not be downloaded. */
export function uploadPhoto(key: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const result = await dispatch(uploadMedia({ key, signal }));
    if (result === 'aborted') return;
    try {
      const file = await services.files.getFileInfo(key);
      // A rejected file is the only copy, so it stays where the system cannot purge it.
      if (file && result === 'uploaded') await services.fileCache.moveFile(file.uri, key);
    } finally {
      dispatch(localPhotoRemoved(key));
    }
  };
}
