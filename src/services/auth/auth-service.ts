import type { Language } from '@core/records/fields';

export interface Session {
  userId: string;
  email: string;
}

interface SessionObserver {
  onChange(session: Session | null): void;
  /** The session ended without `signOut`, as after a password reset or a deletion on another device. */
  onRevoke(session: Session): void;
}

export const SIGN_IN_FAILURES = ['unreachable', 'refused'] as const;
type SignInFailure = (typeof SIGN_IN_FAILURES)[number];
export type SignInResult = 'signedIn' | 'cancelled' | SignInFailure;

export interface AuthService {
  /** The last known session, read without the network. */
  getCachedSession(): Promise<Session | null>;
  /** Reports the cached session, then each change. Returns a function that unsubscribes. */
  subscribe(observer: SessionObserver): () => void;
  /** Opens the hosted login page. Never rejects. */
  signIn(language: Language): Promise<SignInResult>;
  /** Finishes a sign-in from the query of the page's redirect. Idempotent, and never rejects. */
  completeSignIn(callbackQuery: unknown): Promise<SignInResult>;
  signOut(): Promise<void>;
}
