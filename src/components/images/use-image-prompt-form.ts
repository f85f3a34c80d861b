import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { requestImage } from '@/store/images/image-thunks';
import { type ImageRequest, selectLatestImageRequest } from '@/store/images/images-slice';
import { selectRecord } from '@/store/record-selectors';
import { generateImageRequestSchema } from '@core/api/media';

const formSchema = generateImageRequestSchema.pick({ prompt: true });

export interface ImagePromptForm {
  /** Null once its image exists. */
  latestRequest: ImageRequest | null;
  control: Control<{ prompt: string }>;
  setPrompt: (prompt: string) => void;
  generateImage: (prompt: string) => Promise<void>;
  submitPrompt: () => Promise<void>;
}

/** The prompt stays in the field until its image exists, so that a failure loses no text. */
export function useImagePromptForm(): ImagePromptForm {
  const { createId, haptics } = useServices();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, getValues, reset } = useSchemaForm(formSchema, { prompt: '' });
  const latestRequest = useAppSelector((state) => {
    const request = selectLatestImageRequest(state);
    return request && !selectRecord(state, 'generatedImages', request.imageId) ? request : null;
  });

  function setPrompt(prompt: string): void {
    reset({ prompt });
  }

  async function generateImage(prompt: string): Promise<void> {
    Keyboard.dismiss();
    // A retry keeps its id, so that a call whose response was lost is not counted twice.
    const imageId = latestRequest?.prompt === prompt ? latestRequest.imageId : createId();
    const isGenerated = await dispatch(requestImage({ imageId, prompt }));
    if (!isGenerated) return;
    haptics.playSuccess();
    if (getValues('prompt').trim() === prompt) setPrompt('');
  }

  return {
    latestRequest,
    control,
    setPrompt,
    generateImage,
    submitPrompt: handleSubmit(({ prompt }) => void generateImage(prompt)),
  };
}
