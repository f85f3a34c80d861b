import path from 'node:path';

import { APP_REDIRECT_URI } from '@core/api/login';

import type { LoginConfig } from '../../../functions/src/account/login-handler';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../../emulator-config';

const PREVIEW_REDIRECT_URIS = ['localhost', LOOPBACK_HOST].map(
  (host) => `http://${host}:${PREVIEW_PORT}/auth-callback`,
);

export const devLoginConfig: LoginConfig = {
  apiKey: 'emulator',
  redirectUris: [APP_REDIRECT_URI, ...PREVIEW_REDIRECT_URIS],
  pageDirectory: path.join(__dirname, 'login-page'),
};
