import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useIsPremium } from '@/hooks/use-is-premium';
import { useUsageCount } from '@/hooks/use-usage-count';
import { FREE_DAILY_MESSAGE_LIMIT } from '@core/limits';

export function PlanCard(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  const router = useRouter();
  const isPremium = useIsPremium();
  const chatCount = useUsageCount('chatCount');

  const limit = FREE_DAILY_MESSAGE_LIMIT;
  // The count exceeds the limit on the day that Premium expires.
  const usedCount = Math.min(chatCount ?? 0, limit);
  const usageText = t(chatCount === null ? 'plan.limit' : 'plan.usage', { usedCount, limit });
  const { title, subtitle, action } = isPremium
    ? {
        title: t('premium.title'),
        subtitle: t('premium.unlimited.title'),
        action: t('plan.manage'),
      }
    : { title: t('plan.free'), subtitle: usageText, action: t('plan.upgrade') };

  return (
    <PressableCard
      tint="accent"
      className="gap-3 px-4 py-3.5"
      label={`${title}, ${subtitle}, ${action}`}
      onPress={() => router.navigate('/premium')}
    >
      <CardSummary
        icon={isPremium ? 'sparkles' : 'sparkles-outline'}
        title={title}
        subtitle={subtitle}
        accessory={
          <AppText variant="action" color="accent">
            {action}
          </AppText>
        }
      />
      {!isPremium && <ProgressBar label={usageText} fraction={usedCount / limit} />}
    </PressableCard>
  );
}
