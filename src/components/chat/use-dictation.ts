import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/ui/toast-host';
import { usePermission } from '@/hooks/use-permission';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useAppStore } from '@/hooks/use-store';
import { DictationController, type DictationNotice } from '@/store/chat/dictation-controller';
import { selectIsRecording } from '@/store/recording/recording-slice';
import { selectIsOnline } from '@/store/session-slice';

const SILENT_LEVELS = Array<number>(25).fill(0);

export interface Dictation {
  status: 'idle' | 'listening' | 'held';
  isMicrophoneDenied: boolean;
  /** Recent input levels, oldest first. */
  levels: number[];
  start: () => void;
  markHeld: () => void;
  finish: () => void;
  interrupt: () => void;
  cancel: () => void;
}

export function useDictation(): Dictation {
  const { t } = useTranslation();
  const services = useServices();
  const store = useAppStore();
  const profile = useProfile();
  const showToast = useToast();
  const permission = usePermission(services.speechRecognizer);
  const controllerRef = useRef<DictationController>(null);
  const [status, setStatus] = useState<Dictation['status']>('idle');
  const [levels, setLevels] = useState(SILENT_LEVELS);

  function showError(message: string): void {
    services.haptics.playWarning();
    showToast({ message, isError: true });
  }

  function handleEnd(notice: DictationNotice | null): void {
    controllerRef.current = null;
    setStatus('idle');
    setLevels(SILENT_LEVELS);
    if (notice) showError(t(`chat.notices.${notice}`));
  }

  async function startDictation(): Promise<void> {
    if (!selectIsOnline(store.getState())) return showError(t('common.offline'));
    if (selectIsRecording(store.getState())) return showError(t('chat.notices.recording'));
    const isGranted =
      permission.status === 'granted' || (await permission.requestPermission()) === 'granted';
    if (!isGranted || controllerRef.current) return;

    Keyboard.dismiss();
    setStatus('listening');
    controllerRef.current = new DictationController(store, services, profile, {
      onLevel: (level) => setLevels((previousLevels) => [...previousLevels.slice(1), level]),
      onEnd: handleEnd,
    });
  }

  function markHeld(): void {
    if (!controllerRef.current) return;
    controllerRef.current.markHeld();
    setStatus('held');
  }

  return {
    status,
    levels,
    isMicrophoneDenied: permission.status === 'denied',
    start: () => void startDictation(),
    markHeld,
    finish: () => controllerRef.current?.finish(),
    interrupt: () => controllerRef.current?.interrupt(),
    cancel: () => controllerRef.current?.cancel(),
  };
}
