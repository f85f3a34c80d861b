import { AndroidCategory, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { COLORS } from '@/constants/theme';
import { type Alert, alertSchema } from '@core/alerts/alert';

import { listActionLabels } from './action-labels';

/** Names both the Android channel and the iOS category. */
export const REMINDER_GROUP_ID = 'reminders';
/** The drawable that plugins/with-notification-icon.ts installs. */
const SMALL_ICON_NAME = 'notification_icon';

/** Android parses a title and a body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function toNotification(alert: Alert): Notification {
  return {
    id: alert.reminderId,
    title: escapeText(alert.title),
    body: escapeText(alert.body),
    // A value of `data` cannot be null.
    data: { ...alert, sourceEventId: alert.sourceEventId ?? '' },
    android: {
      channelId: REMINDER_GROUP_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: SMALL_ICON_NAME,
      color: COLORS.accentStrong,
      pressAction: { id: 'default' },
      actions: listActionLabels(alert.language).map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
    },
    ios: { categoryId: REMINDER_GROUP_ID, sound: 'default' },
  };
}

/** Returns undefined for a notification that is not a reminder's, such as the recorder's. */
export function toAlert(notification: Notification | undefined): Alert | undefined {
  const data = notification?.data;
  return alertSchema.safeParse({ ...data, sourceEventId: data?.sourceEventId || null }).data;
}
