import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBillingStatus } from '@/components/premium/use-billing-status';
import { ExportRow } from '@/components/privacy/export-row';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useIsPremium } from '@/hooks/use-is-premium';
import { useServices } from '@/hooks/use-services';

/** What deleting the account removes, and what to do first. */
export function DeletionSummary(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  const { billing } = useServices();
  const isPremium = useIsPremium();
  const billingStatus = useBillingStatus();
  return (
    <>
      <View className="gap-1.5 py-2">
        <AppText role="heading" variant="display">
          {t('deleteAccount.heading')}
        </AppText>
        <AppText color="textMuted">{t('deleteAccount.message')}</AppText>
      </View>
      {isPremium && billingStatus?.isAvailable === true && (
        <Banner
          icon="card-outline"
          title={t('deleteAccount.subscription.title')}
          message={t('deleteAccount.subscription.message')}
          actions={[{ label: t('plan.manage'), onPress: () => billing.openSubscriptionSettings() }]}
        />
      )}
      <ListGroup>
        <ListRow icon="chatbubble-outline" label={t('deleteAccount.removed.conversations')} />
        <ListRow icon="book-outline" iconColor="diary" label={t('deleteAccount.removed.diary')} />
        <ListRow
          icon="calendar-outline"
          iconColor="event"
          label={t('deleteAccount.removed.plans')}
        />
        <ListRow
          icon="albums-outline"
          iconColor="task"
          label={t('deleteAccount.removed.records')}
        />
      </ListGroup>
      <Section title={t('deleteAccount.keepCopy')}>
        <Card>
          <ExportRow />
        </Card>
      </Section>
    </>
  );
}
