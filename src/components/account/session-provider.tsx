import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { AppLockGate } from '@/components/privacy/app-lock-gate';
import { UserStoreProvider } from '@/components/sync/user-store-provider';
import { useServices } from '@/hooks/use-services';
import { SessionContext } from '@/hooks/use-session';
import { useAppSelector } from '@/hooks/use-store';
import { changeLanguage, restoreLanguage } from '@/i18n/language-preference';
import type { Session } from '@/services/auth/auth-service';
import { clearFailedDeletion, clearRevokedSession } from '@/store/account/session-thunks';
import { selectProfile } from '@/store/record-selectors';

// `SessionNavigator` hides it.
void SplashScreen.preventAutoHideAsync();

function ProfileLanguageSync(): null {
  const services = useServices();
  const language = useAppSelector((state) => selectProfile(state)?.language);
  useEffect(() => {
    if (language) changeLanguage(services, language);
  }, [services, language]);
  return null;
}

/** Provides the session and its user's store. Renders nothing until they and the language are known. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session | null | 'unknown'>('unknown');
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);

  useEffect(() => {
    void restoreLanguage(services).then(() => setIsLanguageRestored(true));
    return services.auth.subscribe({
      onChange(nextSession) {
        setSession(nextSession);
        if (nextSession) void clearFailedDeletion(services, nextSession.userId);
      },
      onRevoke: ({ userId }) => void clearRevokedSession(services, userId),
    });
  }, [services]);

  if (session === 'unknown' || !isLanguageRestored) return null;
  if (session === null) return children;
  return (
    <SessionContext value={session}>
      <UserStoreProvider key={session.userId} userId={session.userId}>
        <AppLockGate>{children}</AppLockGate>
        <ProfileLanguageSync />
      </UserStoreProvider>
    </SessionContext>
  );
}
