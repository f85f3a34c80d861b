import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { type Alert, isSameOccurrence, occurrenceSchema } from '@core/alerts/alert';
import type { Language } from '@core/records/fields';

import type { KeyValueStorage } from '../services';
import { StoredValue } from '../stored-value';

import { listActionLabels } from './action-labels';
import { REMINDER_GROUP_ID, toAlert, toNotification } from './notifee-notification';
import { createNotifeePermission } from './notifee-permission';
import { ALERT_ACTIONS, type NotificationScheduler } from './notification-scheduler';

/** Creates or renames the Android channel and the iOS category. Each is a no-op on the other platform. */
async function registerGroup(language: Language): Promise<void> {
  await notifee.createChannel({
    id: REMINDER_GROUP_ID,
    name: i18n.getFixedT(language)('reminders.notification.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    { id: REMINDER_GROUP_ID, actions: listActionLabels(language) },
  ]);
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleAlert(alert: Alert): Promise<void> {
  await registerGroup(alert.language);
  // Without the permission, Notifee stores an exact alarm but never schedules it.
  const type = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(toNotification(alert), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse(alert.fireAt),
    alarmManager: { type },
  });
}

async function displayAlert(alert: Alert): Promise<void> {
  await registerGroup(alert.language);
  await notifee.displayNotification(toNotification(alert));
}

function toAlerts(entries: { notification: Notification }[]): Alert[] {
  return entries.flatMap(({ notification }) => toAlert(notification) ?? []);
}

/** Returns each launching press once. Android repeats it whenever it restores the app's task. */
async function consumeLaunchPress(storage: KeyValueStorage): Promise<Alert | undefined> {
  const alert = toAlert((await notifee.getInitialNotification())?.notification);
  if (!alert) return undefined;

  const storedPress = new StoredValue(storage, 'launchPress', occurrenceSchema);
  const previousPress = await storedPress.read();
  await storedPress.write({ reminderId: alert.reminderId, fireAt: alert.fireAt });
  return previousPress && isSameOccurrence(previousPress, alert) ? undefined : alert;
}

function createEventSource(
  storage: KeyValueStorage,
): Pick<NotificationScheduler, 'setActionHandler' | 'subscribeToPresses'> {
  let pressListener: ((alert: Alert) => void) | undefined;
  // A press that launches the app arrives before any screen has subscribed.
  let unreportedPress: Alert | undefined;
  let lastPress: Alert | undefined;

  function reportPress(alert: Alert | undefined): void {
    // Android can report one press both as an event and as the initial notification.
    if (!alert || (lastPress && isSameOccurrence(lastPress, alert))) return;
    lastPress = alert;
    if (pressListener) pressListener(alert);
    else unreportedPress = alert;
  }

  return {
    setActionHandler(handler) {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        const alert = toAlert(detail.notification);
        const action = ALERT_ACTIONS.find((id) => id === detail.pressAction?.id);
        if (type === EventType.PRESS) reportPress(alert);
        else if (type === EventType.ACTION_PRESS && alert && action) await handler(action, alert);
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (unreportedPress) listener(unreportedPress);
      unreportedPress = undefined;
      if (Platform.OS === 'android') void consumeLaunchPress(storage).then(reportPress);
      return () => {
        pressListener = undefined;
      };
    },
  };
}

export function createNotifeeScheduler(storage: KeyValueStorage): NotificationScheduler {
  return {
    ...createNotifeePermission(storage),
    ...createEventSource(storage),
    canScheduleExactly,
    scheduleAlert,
    displayAlert,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    listPendingAlerts: async () => toAlerts(await notifee.getTriggerNotifications()),
    listDisplayedAlerts: async () => toAlerts(await notifee.getDisplayedNotifications()),
    cancelAlert: (reminderId) => notifee.cancelNotification(reminderId),
    cancelAllAlerts: () => notifee.cancelAllNotifications(),
  };
}
