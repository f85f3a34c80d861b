import { i18n } from '@/i18n/i18n';
import { SNOOZE_DURATION_MIN } from '@core/alerts/alert';
import type { Language } from '@core/records/fields';

import { ALERT_ACTIONS, type AlertAction } from './notification-scheduler';

export function listActionLabels(language: Language): { id: AlertAction; title: string }[] {
  const t = i18n.getFixedT(language);
  return ALERT_ACTIONS.map((id) => ({
    id,
    title: t(`reminders.notification.${id}`, { minutes: SNOOZE_DURATION_MIN }),
  }));
}
