import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';

export type HomeRoute = '/sign-in' | '/onboarding' | '/';

export const HomeRouteContext = createContext<HomeRoute | null>(null);

/** The first route that the session allows. */
export function useHomeRoute(): HomeRoute {
  return useRequiredContext(HomeRouteContext, 'SessionNavigator');
}
