import { useRouter } from 'expo-router';

/** A route opened from a link or a notification has no history, so it returns to Chat. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
