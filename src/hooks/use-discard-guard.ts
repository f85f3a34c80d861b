import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/use-confirmation';

import { useGoBack } from './use-go-back';

interface DiscardGuardOptions {
  /** Keeps the route open without asking, since the save can no longer be discarded. */
  isSaving?: boolean;
  onDiscard?: () => void;
}

/**
 * Asks before the route closes while `hasUnsavedChanges`. Returns a function that closes it
 * without asking, for use after a save or a delete.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  { isSaving = false, onDiscard }: DiscardGuardOptions = {},
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const goBack = useGoBack();
  const isClosingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.action'),
      cancelLabel: t('common.discardChanges.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges || isSaving, async ({ data }) => {
    if (!isClosingRef.current) {
      if (isSaving || !(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    goBack();
  };
}
