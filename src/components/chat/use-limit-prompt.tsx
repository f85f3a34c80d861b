import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheets } from '@/components/ui/sheet-host';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { limitPromptShown, selectIsLimitPromptRequested } from '@/store/chat/chat-slice';
import { FREE_DAILY_MESSAGE_LIMIT } from '@core/limits';

import { LimitSheet } from './limit-sheet';

/** Shows the upgrade prompt whenever the server refuses a message for the daily limit. */
export function useLimitPrompt(): void {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { openSheet } = useSheets();
  const isRequested = useAppSelector(selectIsLimitPromptRequested);

  const showPrompt = useEffectEvent(async () => {
    dispatch(limitPromptShown());
    const title = t('chat.limit.title', { limit: FREE_DAILY_MESSAGE_LIMIT });
    const isUpgradeChosen = await openSheet<boolean>(title, (closeSheet) => (
      <LimitSheet title={title} onClose={closeSheet} />
    ));
    if (isUpgradeChosen) router.push('/premium');
  });

  useEffect(() => {
    if (isRequested) void showPrompt();
  }, [isRequested]);
}
