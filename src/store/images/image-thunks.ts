import type { RequestOf } from '@core/api/callables';
import { GENERATE_IMAGE_TIMEOUT_SEC } from '@core/api/media';
import type { GeneratedImage } from '@core/records/generated-image';
import { buildCreateMutation, buildDeleteMutation } from '@core/records/mutation';

import { documentsReceived } from '../cache/collection-cache';
import { loadMediaUri } from '../media/load-media-uri';
import { enqueueMutations } from '../queue/queue-thunks';
import { selectIsOnline } from '../session-slice';
import type { AppThunk } from '../types';

import {
  type ImageFailure,
  imageRequestChanged,
  imageRequestRemoved,
  selectImageRequestStatus,
} from './images-slice';

const CALL_OPTIONS = { timeoutMs: GENERATE_IMAGE_TIMEOUT_SEC * 1_000 };

/** Generates an image and resolves to whether it succeeded. Its progress and failure are in the store. */
export function requestImage({
  imageId,
  prompt,
}: RequestOf<'generateImage'>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    function reportFailure(status: ImageFailure): false {
      dispatch(imageRequestChanged({ imageId, prompt, status }));
      return false;
    }

    if (selectImageRequestStatus(getState(), imageId) === 'generating') return false;
    if (!selectIsOnline(getState())) return reportFailure('offline');

    dispatch(imageRequestChanged({ imageId, prompt, status: 'generating' }));
    const result = await services.api.call('generateImage', { imageId, prompt }, CALL_OPTIONS);
    if (!result.ok)
      return reportFailure(result.code === 'resource-exhausted' ? 'limitReached' : 'failed');
    if (result.data.status === 'refused') return reportFailure('refused');

    dispatch(documentsReceived([buildCreateMutation('generatedImages', result.data.image)]));
    dispatch(imageRequestRemoved(imageId));
    return true;
  };
}

export function deleteImage({ id, imageKey }: GeneratedImage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(imageRequestRemoved(id));
    await dispatch(enqueueMutations([buildDeleteMutation('generatedImages', id)]));
    await services.fileCache.deleteFile(imageKey);
  };
}

export function saveImageToLibrary(
  imageKey: string,
): AppThunk<Promise<'saved' | 'denied' | 'failed'>> {
  return async (dispatch, _getState, { services }) => {
    const uri = await dispatch(loadMediaUri(imageKey));
    if (uri === null) return 'failed';
    return services.photoLibrary.saveImage(uri).catch(() => 'failed');
  };
}
