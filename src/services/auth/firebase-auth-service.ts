import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { z } from 'zod';

import { createFirebaseApiClient } from '../api/firebase-api-client';
import type { FirebaseClients } from '../firebase/firebase-clients';
import type { KeyValueStorage } from '../services';
import { StoredValue } from '../stored-value';

import type { AuthService } from './auth-service';
import { HostedLogin } from './hosted-login';
import type { LoginBrowser } from './login-browser';

const sessionSchema = z.object({ userId: z.string(), email: z.string() });

export function createFirebaseAuthService(
  { auth, functions, loginUrl }: FirebaseClients,
  browser: LoginBrowser,
  storage: KeyValueStorage,
): AuthService {
  // At launch Firebase revalidates its user over the network, for up to 60 s, before reporting it.
  const sessionCache = new StoredValue(storage, 'session', sessionSchema);
  const hostedLogin = new HostedLogin({
    loginUrl,
    browser,
    storage,
    api: createFirebaseApiClient(functions),
    signInWithToken: (customToken) => signInWithCustomToken(auth, customToken),
  });

  return {
    getCachedSession: () => sessionCache.read(),

    subscribe(observer) {
      const cacheReported = sessionCache.read().then((cachedSession) => {
        if (cachedSession) observer.onChange(cachedSession);
      });
      return onAuthStateChanged(auth, async (user) => {
        await cacheReported;
        const previousSession = await sessionCache.read();
        const session = user && { userId: user.uid, email: user.email ?? '' };
        await sessionCache.write(session);
        observer.onChange(session);
        if (previousSession && previousSession.userId !== session?.userId)
          observer.onRevoke(previousSession);
      });
    },

    signIn: (language) => hostedLogin.signIn(language),

    completeSignIn: (callbackQuery) => hostedLogin.completeSignIn(callbackQuery),

    async signOut() {
      await sessionCache.write(null);
      await signOut(auth);
    },
  };
}
