import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { dictationRequestHandled, selectIsDictationRequested } from '@/store/chat/chat-slice';

import type { Dictation } from './use-dictation';

/** Starts dictation when another tab asks for it, and interrupts it when Chat goes out of view. */
export function useDictationLifecycle(dictation: Dictation): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isRequested = useAppSelector(selectIsDictationRequested);
  const startDictation = useEffectEvent(dictation.start);
  const interruptDictation = useEffectEvent(dictation.interrupt);

  useEffect(() => {
    if (isFocused) return () => interruptDictation();
  }, [isFocused]);

  useEffect(() => {
    if (!isRequested || !isFocused) return;
    dispatch(dictationRequestHandled());
    startDictation();
  }, [dispatch, isFocused, isRequested]);

  useAppStateChange((appState) => {
    if (appState === 'background') dictation.interrupt();
  });
}
