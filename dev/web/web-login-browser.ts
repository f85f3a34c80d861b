import type { LoginBrowser } from '@/services/auth/login-browser';

/** Opens the login page in the same tab. The app then relaunches at its callback route. */
export const webLoginBrowser: LoginBrowser = {
  redirectUri: `${location.origin}/auth-callback`,
  openPage(url) {
    location.assign(url);
    // This document resumes only if the user goes back to it.
    return new Promise((resolve) =>
      addEventListener('pageshow', () => resolve(null), { once: true }),
    );
  },
};
