import { SplashScreen, Stack } from 'expo-router';
import { type ReactElement, use, useEffect } from 'react';

import { useRecord } from '@/hooks/use-record';
import { SessionContext } from '@/hooks/use-session';

import { ProfileUnavailable } from './profile-unavailable';
import { SigningIn } from './signing-in';
import { type HomeRoute, HomeRouteContext } from './use-home-route';

function RootStack({ homeRoute }: { homeRoute: HomeRoute }): ReactElement {
  return (
    <HomeRouteContext value={homeRoute}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={homeRoute === '/'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={homeRoute === '/onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={homeRoute === '/sign-in'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        {/* Unguarded: Android can deliver the redirect before or after the sign-in completes. */}
        <Stack.Screen name="auth-callback" />
      </Stack>
    </HomeRouteContext>
  );
}

/** Onboarding starts only when the server has confirmed that the user has no profile. */
function SignedInNavigator({ userId }: { userId: string }): ReactElement {
  const { record: profile, status, retry } = useRecord('users', userId);
  if (status === 'loading') return <SigningIn />;
  if (status !== 'ready') return <ProfileUnavailable status={status} onRetry={retry} />;
  return <RootStack homeRoute={profile ? '/' : '/onboarding'} />;
}

export function SessionNavigator(): ReactElement {
  const session = use(SessionContext);
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);
  return session ? (
    <SignedInNavigator userId={session.userId} />
  ) : (
    <RootStack homeRoute="/sign-in" />
  );
}
