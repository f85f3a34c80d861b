import { FirebaseError } from 'firebase/app';

export const MIN_PASSWORD_LENGTH = 8;

/** Where each error is shown: beside a field, or above the form's button. */
export const ERROR_TARGETS = {
  invalidEmail: 'email',
  emailInUse: 'email',
  missingPassword: 'password',
  weakPassword: 'password',
  wrongCredentials: 'password',
  accountDisabled: 'form',
  tooManyAttempts: 'form',
  unavailable: 'form',
} as const;
export type LoginError = keyof typeof ERROR_TARGETS;

const ERRORS_BY_FIREBASE_CODE: Record<string, LoginError> = {
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
};

export function classifyError(error: unknown): LoginError {
  const knownError =
    error instanceof FirebaseError ? ERRORS_BY_FIREBASE_CODE[error.code] : undefined;
  return knownError ?? 'unavailable';
}
