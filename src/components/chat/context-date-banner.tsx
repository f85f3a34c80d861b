import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { contextDateCleared, selectContextDate } from '@/store/chat/chat-slice';

export function ContextDateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const contextDate = useAppSelector(selectContextDate);
  if (!contextDate) return null;
  return (
    <Banner
      icon="calendar-outline"
      color="accent"
      title={t('chat.composer.contextDate', { day: formatter.formatDate(contextDate, 'long') })}
      actions={[
        {
          label: t('chat.composer.clearContextDate'),
          onPress: () => dispatch(contextDateCleared()),
        },
      ]}
    />
  );
}
