import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';

/** Floats opposite the mic, in the space that a tab's content already leaves clear. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('calendar.goToToday')}
      onPress={() => onPress()}
      className="absolute bottom-6 left-gutter min-h-11 flex-row items-center gap-2 rounded-full border border-track bg-surfaceElevated px-4 active:opacity-70"
    >
      <Icon name="today-outline" size={18} color="accent" />
      <AppText variant="action" color="accent">
        {t('common.today')}
      </AppText>
    </Pressable>
  );
}
