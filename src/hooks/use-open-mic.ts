import { useRouter } from 'expo-router';

import { dictationRequested } from '@/store/chat/chat-slice';
import type { LocalDate } from '@core/records/fields';

import { useAppDispatch } from './use-store';

/** Returns a function that opens Chat and starts listening, about `contextDate` if one is given. */
export function useOpenMic(): (contextDate?: LocalDate) => void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  return (contextDate) => {
    dispatch(dictationRequested(contextDate ?? null));
    router.navigate('/');
  };
}
