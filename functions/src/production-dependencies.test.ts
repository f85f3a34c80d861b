import { createProductionDependencies } from './production-dependencies';

jest.mock('firebase-functions/logger');

const SERVICE_KEYS = {
  MEDIA_STORE_ACCESS_KEY_ID: 'access-key',
  MEDIA_STORE_SECRET_ACCESS_KEY: 'secret-key',
};
const SETTINGS = {
  IMAGE_BASE_URL: 'https://images.example.com/v1',
  IMAGE_MODEL_NAME: 'image-model',
  LOGIN_API_KEY: 'web-api-key',
  MEDIA_STORE_URL: 'https://media.example.com/doran',
  MODEL_BASE_URL: 'https://model.example.com/v1',
  MODEL_NAME: 'language-model',
  SERVICE_KEYS: JSON.stringify(SERVICE_KEYS),
  TRANSCRIPTION_MODEL_NAME: 'speech-model',
  TRANSCRIPTION_URL: 'https://speech.example.com/inference',
};

function setEnvironment(overrides: Record<string, string | undefined> = {}): void {
  jest.replaceProperty(process, 'env', { ...SETTINGS, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

it('needs no other setting', () => {
  setEnvironment();

  expect(createProductionDependencies).not.toThrow();
});

it.each(Object.keys(SETTINGS))('names the missing setting %s', (name) => {
  setEnvironment({ [name]: undefined });

  expect(createProductionDependencies).toThrow(name);
});

it.each(Object.keys(SERVICE_KEYS))('names the missing service key %s', (name) => {
  setEnvironment({ SERVICE_KEYS: JSON.stringify({ ...SERVICE_KEYS, [name]: undefined }) });

  expect(createProductionDependencies).toThrow(name);
});

it('does not quote SERVICE_KEYS when it is not JSON', () => {
  setEnvironment({ SERVICE_KEYS: 'secret-key' });

  expect(createProductionDependencies).toThrow(
    new Error('Secret SERVICE_KEYS is not set or is not valid JSON'),
  );
});
