export const REQUIRED_SETTING_NAMES = [
  'IMAGE_BASE_URL',
  'IMAGE_MODEL_NAME',
  'LOGIN_API_KEY',
  'MEDIA_STORE_URL',
  'MODEL_BASE_URL',
  'MODEL_NAME',
  'TRANSCRIPTION_MODEL_NAME',
  'TRANSCRIPTION_URL',
] as const;

/** Reads a required environment variable. */
export function readSetting(name: (typeof REQUIRED_SETTING_NAMES)[number]): string {
  const value = process.env[name];
  if (!value) throw new Error(`Required setting ${name} is not set`);
  return value;
}
