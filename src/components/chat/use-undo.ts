import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/use-confirmation';
import { useAppStore } from '@/hooks/use-store';
import { subscribeToRecord } from '@/store/cache/subscription-thunks';
import { selectHasLaterEdit, undoAction } from '@/store/chat/card-thunks';
import type { ActionRef, Message } from '@core/records/message';

/** Returns a card's Undo, which asks first if it would discard a later edit. */
export function useUndo(
  message: Message,
  cardIndex: number,
  actionRef: ActionRef,
): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  // Undo compares against every record that the action changed, so all of them stay current.
  useEffect(() => {
    const unsubscribers = actionRef.changes.map(({ collection, id }) =>
      store.dispatch(subscribeToRecord(collection, id)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [store, actionRef.changes]);

  return async () => {
    const isConfirmed =
      !selectHasLaterEdit(store.getState(), actionRef) ||
      (await requestConfirmation({
        title: t('chat.card.laterEditTitle'),
        message: t('chat.card.laterEditMessage'),
        confirmLabel: t('common.undo'),
      }));
    if (isConfirmed) await store.dispatch(undoAction(message, cardIndex));
  };
}
