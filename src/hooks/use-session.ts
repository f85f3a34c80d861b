import { createContext } from 'react';

import type { Session } from '@/services/auth/auth-service';

import { useRequiredContext } from './use-required-context';

/** Null while nobody is signed in. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'a signed-in SessionProvider');
}
