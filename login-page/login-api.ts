import { FirebaseError, initializeApp } from 'firebase/app';
import {
  type Auth,
  initializeAuth,
  inMemoryPersistence,
  sendPasswordResetEmail,
  type User,
} from 'firebase/auth';

/** The page keeps nobody signed in: its user lasts only as long as the document. */
export function createPageAuth(): Auth {
  const { dataset, lang } = document.documentElement;
  const auth = initializeAuth(initializeApp({ apiKey: dataset.apiKey }), {
    persistence: inMemoryPersistence,
  });
  auth.languageCode = lang;
  return auth;
}

/** Exchanges the user's ID token for the app's redirect URI with a login code. */
export async function fetchRedirectUrl(user: User): Promise<string> {
  const response = await fetch(location.href, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ idToken: await user.getIdToken() }),
  });
  if (!response.ok) throw new Error(`The login code request failed with status ${response.status}`);
  const { redirectUrl }: { redirectUrl: string } = await response.json();
  return redirectUrl;
}

/** Succeeds for an unknown address too, so the result does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    const isUnknownAddress = error instanceof FirebaseError && error.code === 'auth/user-not-found';
    if (!isUnknownAddress) throw error;
  }
}
