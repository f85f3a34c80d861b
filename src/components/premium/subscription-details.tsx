import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportRow } from '@/components/settings/support-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { toLocalDate } from '@core/scheduling/local-time';

import { useBillingStatus } from './use-billing-status';

export function SubscriptionDetails(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.premium' });
  const { billing } = useServices();
  const { premiumUntil, timeZone } = useProfile();
  const billingStatus = useBillingStatus();
  const formatter = useDateFormatter();
  return (
    <Section title={t('subscription')}>
      <ListGroup>
        {premiumUntil ? (
          <ListRow
            icon="calendar-outline"
            label={t('activeUntil')}
            value={formatter.formatDay(toLocalDate(premiumUntil, timeZone))}
          />
        ) : null}
        {billingStatus?.isAvailable === true && (
          <ListRow
            icon="card-outline"
            label={t('manage')}
            onPress={() => billing.openSubscriptionSettings()}
          />
        )}
        <SupportRow />
      </ListGroup>
    </Section>
  );
}
