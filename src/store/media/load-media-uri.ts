import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { selectIsOnline } from '../session-slice';
import type { AppThunk } from '../types';

import { MediaDownloader } from './media-downloader';

const getDownloader = weakMapMemoize((services: Services) => new MediaDownloader(services));

async function findLocalUri({ files, fileCache }: Services, key: string): Promise<string | null> {
  const file = (await files.getFileInfo(key)) ?? (await fileCache.getFileInfo(key));
  return file?.uri ?? null;
}

/**
 * Resolves to the URI of a local copy of `key`, downloading it if needed, or to null if there is
 * none. Copies are cached by key, so they outlive their signed URLs and work offline.
 */
export function loadMediaUri(key: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { services }) => {
    try {
      const localUri = await findLocalUri(services, key);
      if (localUri !== null || !selectIsOnline(getState())) return localUri;
      await getDownloader(services).download(key);
      return await findLocalUri(services, key);
    } catch {
      return null;
    }
  };
}
