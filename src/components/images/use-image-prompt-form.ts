import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { requestImage } from '@/store/images/image-thunks';
import type { ImageRequest } from '@/store/images/images-slice';
import { generateImageRequestSchema } from '@core/api/media';

const formSchema = generateImageRequestSchema.pick({ prompt: true });

interface ImagePromptForm {
  control: Control<{ prompt: string }>;
  setPrompt: (prompt: string) => void;
  generateImage: (prompt: string) => Promise<void>;
  submitPrompt: () => Promise<void>;
}

/** The prompt stays in the field until its image exists, so that a failure loses no text. */
export function useImagePromptForm(latestRequest: ImageRequest | undefined): ImagePromptForm {
  const { createId, haptics } = useServices();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, getValues, reset } = useSchemaForm(formSchema, { prompt: '' });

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
    control,
    setPrompt,
    generateImage,
    submitPrompt: handleSubmit(({ prompt }) => void generateImage(prompt)),
  };
}
