// The emulators run the dev entry, so only this test sees what `firebase deploy` discovers.
import { declaredParams } from 'firebase-functions/params';

const cloudFunctions = jest.requireActual('./index');

it.each(Object.keys(cloudFunctions))('gives %s access to SERVICE_KEYS', (name) => {
  expect(cloudFunctions[name].__endpoint.secretEnvironmentVariables).toEqual([
    { key: 'SERVICE_KEYS' },
  ]);
});

it('declares each required setting, so that a deployment stops without it', () => {
  expect(declaredParams.map(({ name }) => name).sort()).toEqual([
    'IMAGE_BASE_URL',
    'IMAGE_MODEL_NAME',
    'LOGIN_API_KEY',
    'MEDIA_STORE_URL',
    'MODEL_BASE_URL',
    'MODEL_NAME',
    'SERVICE_KEYS',
    'TRANSCRIPTION_MODEL_NAME',
    'TRANSCRIPTION_URL',
  ]);
});
