import { openAuthSessionAsync } from 'expo-web-browser';

import { COLORS } from '@/constants/theme';
import { APP_REDIRECT_URI } from '@core/api/login';

import type { LoginBrowser } from './login-browser';

export const expoLoginBrowser: LoginBrowser = {
  redirectUri: APP_REDIRECT_URI,
  async openPage(url) {
    const result = await openAuthSessionAsync(url, APP_REDIRECT_URI, {
      // The page sets no cookie, and iOS skips its consent alert for an ephemeral session.
      preferEphemeralSession: true,
      toolbarColor: COLORS.background,
    });
    return result.type === 'success' ? result.url : null;
  },
};
