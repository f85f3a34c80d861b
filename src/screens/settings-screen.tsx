import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/components/privacy/app-lock-row';
import { ExportRow } from '@/components/privacy/export-row';
import { AssistantSettings } from '@/components/settings/assistant-settings';
import { GeneralSettings } from '@/components/settings/general-settings';
import { PlanCard } from '@/components/settings/plan-card';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { SupportRow } from '@/components/settings/support-row';
import { SyncBanner } from '@/components/sync/sync-banner';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  const router = useRouter();
  const { device } = useServices();
  const { email } = useSession();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <SyncBanner />
      <PlanCard />
      <Section title={t('groups.assistant')}>
        <AssistantSettings />
      </Section>
      <Section title={t('groups.general')}>
        <GeneralSettings />
      </Section>
      <Section title={t('groups.privacy')}>
        <ListGroup>
          <AppLockRow />
          <ExportRow />
        </ListGroup>
      </Section>
      <Section title={t('groups.account')}>
        <ListGroup>
          <ListRow icon="mail-outline" label={t('email')} value={email} />
          <SupportRow />
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            iconColor="danger"
            labelColor="danger"
            label={t('deleteAccount.title')}
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </ListGroup>
      </Section>
      <AppText variant="caption" color="textMuted" className="pt-2 text-center">
        {t('version', { version: device.appVersion })}
      </AppText>
    </Screen>
  );
}
