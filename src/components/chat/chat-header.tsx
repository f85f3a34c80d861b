import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { useIsPremium } from '@/hooks/use-is-premium';
import { useUsageCount } from '@/hooks/use-usage-count';
import { FREE_DAILY_MESSAGE_LIMIT } from '@core/limits';

const LOW_REMAINING_COUNT = 3;

function UsageBadge(): ReactElement | null {
  const { t } = useTranslation();
  const usedCount = useUsageCount('chatCount');
  if (usedCount === null) return null;
  const remainingCount = Math.max(FREE_DAILY_MESSAGE_LIMIT - usedCount, 0);
  return (
    <Badge
      label={t('chat.remainingMessages', { remainingCount })}
      color={remainingCount <= LOW_REMAINING_COUNT ? 'reminder' : 'textMuted'}
    />
  );
}

export function ChatHeader(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasMessageLimit = !useIsPremium();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-gutter">
      <Logo size={24} />
      <AppText role="heading" variant="title" color="accent" numberOfLines={1} className="flex-1">
        {t('common.appName')}
      </AppText>
      {hasMessageLimit && <UsageBadge />}
      <IconButton
        icon="settings-outline"
        label={t('chat.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}
