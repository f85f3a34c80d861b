import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { requestImage } from '@/store/images/image-thunks';
import { generateImageRequestSchema } from '@core/api/media';

import { useSchemaForm } from './use-schema-form';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const formSchema = generateImageRequestSchema.pick({ prompt: true });

interface ImagePromptForm {
  control: Control<{ prompt: string }>;
  setPrompt: (prompt: string) => void;
  submitPrompt: () => Promise<void>;
}

/** The prompt stays in the field until its image exists, so that a failure loses no text. */
export function useImagePromptForm(): ImagePromptForm {
  const { createId, haptics } = useServices();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, getValues, reset } = useSchemaForm(formSchema, { prompt: '' });

  function setPrompt(prompt: string): void {
    reset({ prompt });
  }

  async function generateImage(prompt: string): Promise<void> {
    Keyboard.dismiss();
    const isGenerated = await dispatch(requestImage({ imageId: createId(), prompt }));
    if (!isGenerated) return;
    haptics.playSuccess();
    if (getValues('prompt').trim() === prompt) setPrompt('');
  }

  return {
    control,
    setPrompt,
    submitPrompt: handleSubmit(({ prompt }) => void generateImage(prompt)),
  };
}
