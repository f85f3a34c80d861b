import { useDeferredValue, useMemo } from 'react';

import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useAppSelector } from '@/hooks/use-store';
import { selectContextDate, selectDraft } from '@/store/chat/chat-slice';
import { isSendableText } from '@/store/chat/send-thunks';
import { type ActionPreview, previewActions } from '@core/assistant/preview-actions';

/** The actions recognized so far, with the text that their spans index. It may trail the draft by a frame. */
export function useDraftPreview(): { text: string; actions: ActionPreview[] } {
  const text = useDeferredValue(useAppSelector(selectDraft));
  const contextDate = useAppSelector(selectContextDate);
  const profile = useProfile();
  const now = useNow();

  return useMemo(() => {
    const actions = isSendableText(text)
      ? previewActions(text, { profile, now, contextDate }).actions
      : [];
    return { text, actions };
  }, [text, profile, now, contextDate]);
}
