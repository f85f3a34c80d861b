import { readSetting } from './common/settings';
import { createHttpImageGenerator } from './media/http-image-generator';
import type { ImageGenerator } from './media/image-generator';
import { createHttpTranscriber } from './meetings/http-transcriber';
import type { Transcriber } from './meetings/transcriber';
import { createHttpLanguageModel } from './model/http-language-model';
import type { LanguageModel } from './model/language-model';

export function createConfiguredLanguageModel(apiKey: string | undefined): LanguageModel {
  return createHttpLanguageModel({
    baseUrl: readSetting('MODEL_BASE_URL'),
    modelName: readSetting('MODEL_NAME'),
    apiKey,
  });
}

export function createConfiguredImageGenerator(apiKey: string | undefined): ImageGenerator {
  return createHttpImageGenerator({
    baseUrl: readSetting('IMAGE_BASE_URL'),
    modelName: readSetting('IMAGE_MODEL_NAME'),
    apiKey,
  });
}

export function createConfiguredTranscriber(apiKey: string | undefined): Transcriber {
  return createHttpTranscriber({
    url: readSetting('TRANSCRIPTION_URL'),
    modelName: readSetting('TRANSCRIPTION_MODEL_NAME'),
    apiKey,
  });
}
