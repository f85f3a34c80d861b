import { z } from 'zod';

import { MAX_IMAGE_PROMPT_LENGTH } from '../limits';

import { ownedRecordSchema } from './fields';

export const imagePromptSchema = z.string().trim().min(1).max(MAX_IMAGE_PROMPT_LENGTH);

export const generatedImageSchema = ownedRecordSchema.extend({
  prompt: imagePromptSchema,
  imageKey: z.string(),
});
export type GeneratedImage = z.infer<typeof generatedImageSchema>;
