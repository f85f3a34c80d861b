import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumOverview } from '@/components/premium/premium-overview';
import { SubscriptionDetails } from '@/components/premium/subscription-details';
import { UpgradeActions } from '@/components/premium/upgrade-actions';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useIsPremium } from '@/hooks/use-is-premium';

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Screen
      header={<StackHeader title={t('settings.premium.title')} />}
      footer={!isPremium && <UpgradeActions />}
    >
      <PremiumOverview variant={isPremium ? 'active' : 'offer'} />
      {isPremium && <SubscriptionDetails />}
    </Screen>
  );
}
