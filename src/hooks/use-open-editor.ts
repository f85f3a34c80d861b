import { useRouter } from 'expo-router';

import { EDITOR_ROUTES } from '@/constants/editor-routes';
import type { LocalDate } from '@core/records/fields';

/** An existing record, or a new one on a date. */
type EditorParams = { id: string } | { date: LocalDate };

export function useOpenEditor(): (type: keyof typeof EDITOR_ROUTES, params?: EditorParams) => void {
  const router = useRouter();
  return (type, params) => router.navigate({ pathname: EDITOR_ROUTES[type], params });
}
