import { useRouter } from 'expo-router';

import { EDITOR_ROUTES } from '@/constants/editor-routes';
import type { DiaryEditorTarget } from '@core/diary/diary-draft';

export function useOpenDiaryEditor(): (target: DiaryEditorTarget) => void {
  const router = useRouter();
  return (target) => router.navigate({ pathname: EDITOR_ROUTES.diary, params: target });
}
