import { parseAppConfig } from './app-config';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  LOGIN_URL: 'https://example.com/login',
};

it.each(Object.keys(SETTINGS))('names the missing setting %s', (name) => {
  expect(() => parseAppConfig({ ...SETTINGS, [name]: undefined })).toThrow(name);
});

it('leaves other environment variables out of the app', () => {
  expect(parseAppConfig({ ...SETTINGS, MODEL_API_KEY: 'secret' })).toEqual(SETTINGS);
});
