import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { SigningIn } from '@/components/account/signing-in';
import { useHomeRoute } from '@/components/account/use-home-route';
import { useServices } from '@/hooks/use-services';
import type { SignInResult } from '@/services/auth/auth-service';

/** Where the hosted login page redirects to. */
export function AuthCallbackScreen(): ReactElement {
  const { auth } = useServices();
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  const homeRoute = useHomeRoute();
  const isSignedIn = homeRoute !== '/sign-in';
  const [result, setResult] = useState<SignInResult | null>(null);

  useEffect(() => {
    if (!isSignedIn) void auth.completeSignIn({ code, state }).then(setResult);
  }, [auth, code, state, isSignedIn]);

  if (isSignedIn) return <Redirect href={homeRoute} />;
  if (result === null || result === 'signedIn') return <SigningIn />;
  return <Redirect href={{ pathname: '/sign-in', params: { result } }} />;
}
