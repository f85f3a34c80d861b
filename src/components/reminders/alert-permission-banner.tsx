import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { refreshAlerts } from '@/store/alerts/reconcile-alerts';

/** Warns when alerts cannot arrive, or cannot arrive on time. Otherwise it renders nothing. */
export function AlertPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, openSystemSettings } = useServices();
  const { status, requestPermission } = usePermission(notifications);
  const [canScheduleExactly, setCanScheduleExactly] = useState(true);

  useForegroundEffect(() => void notifications.canScheduleExactly().then(setCanScheduleExactly));

  async function enableNotifications(): Promise<void> {
    if ((await requestPermission()) === 'granted') await dispatch(refreshAlerts());
  }

  if (status === 'denied' || status === 'undetermined') {
    const action =
      status === 'denied'
        ? { label: t('reminders.banner.settings'), onPress: openSystemSettings }
        : { label: t('reminders.banner.turnOn'), onPress: enableNotifications };
    return (
      <Banner
        icon="notifications-off-outline"
        title={t('reminders.banner.off')}
        message={t('reminders.banner.offMessage')}
        actions={[action]}
      />
    );
  }
  if (status === null || canScheduleExactly) return null;
  return (
    <Banner
      icon="alarm-outline"
      title={t('reminders.banner.inexact')}
      message={t('reminders.banner.inexactMessage')}
      actions={[
        {
          label: t('reminders.banner.settings'),
          onPress: () => notifications.openExactAlarmSettings(),
        },
      ]}
    />
  );
}
