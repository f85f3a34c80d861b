import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/hooks/use-services';
import type { PermissionSource } from '@/services/permission';

const APPEARANCES = {
  microphone: { icon: 'mic-outline', color: 'accent' },
  notifications: { icon: 'notifications-outline', color: 'reminder' },
} as const;

interface PermissionCardProps {
  name: keyof typeof APPEARANCES;
  source: PermissionSource;
}

export function PermissionCard({ name, source }: PermissionCardProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { status, requestPermission } = usePermission(source);
  return (
    <Card className="gap-3 p-4">
      <CardSummary
        {...APPEARANCES[name]}
        title={t(`account.permissions.${name}.title`)}
        accessory={
          status === 'granted' && (
            <Badge icon="checkmark" color="event" label={t('account.permissions.allowed')} />
          )
        }
      />
      <AppText color="textMuted">
        {t(`account.permissions.${name}.${status === 'denied' ? 'denied' : 'purpose'}`)}
      </AppText>
      {status === 'undetermined' && (
        <Button
          variant="secondary"
          label={t(`account.permissions.${name}.action`)}
          onPress={requestPermission}
        />
      )}
      {status === 'denied' && (
        <Button variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />
      )}
    </Card>
  );
}
