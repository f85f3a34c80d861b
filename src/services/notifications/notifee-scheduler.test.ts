import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createMemoryStorage } from '@/store/testing/test-store';
import { buildAlert } from '@core/alerts/alert';
import { buildProfile, buildReminder } from '@core/testing/builders';

import { toNotification } from './notifee-notification';
import { createNotifeeScheduler } from './notifee-scheduler';
import type { NotificationScheduler } from './notification-scheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidCategory: { REMINDER: 'reminder' },
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1, ACTION_PRESS: 2 },
  TriggerType: { TIMESTAMP: 0 },
  default: {},
}));

const ALERT = buildAlert(buildReminder({ text: 'Buy <b> & tea' }), null, buildProfile());

let scheduler: NotificationScheduler;
let settings: { authorizationStatus: number; android: { alarm: number } };
let emitBackgroundEvent: (event: Event) => Promise<void>;
let handleAction: jest.Mock;

beforeEach(() => {
  Platform.OS = 'android';
  settings = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
  };
  Object.assign(notifee, {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => settings,
    getTriggerNotifications: async () => [
      { notification: toNotification(ALERT) },
      { notification: { id: 'recorder' } },
    ],
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: (observer: typeof emitBackgroundEvent) => (emitBackgroundEvent = observer),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
    setNotificationCategories: jest.fn(),
  });
  handleAction = jest.fn();
  scheduler = createNotifeeScheduler(createMemoryStorage());
  scheduler.setActionHandler(handleAction);
});

it.each([
  ['an exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['an inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s alarm when the alarm setting is %d', async (_kind, alarm, type) => {
  settings.android.alarm = alarm;

  await scheduler.scheduleAlert(ALERT);

  expect(jest.mocked(notifee.createTriggerNotification).mock.calls).toMatchObject([
    [{ id: 'reminder-1' }, { timestamp: Date.UTC(2027, 2, 10, 3), alarmManager: { type } }],
  ]);
});

it.each([
  ['android', 'Buy &lt;b&gt; &amp; tea'],
  ['ios', 'Buy <b> & tea'],
] as const)('on %s gives the title as "%s"', (platform, expected) => {
  Platform.OS = platform;

  expect(toNotification(ALERT).title).toBe(expected);
});

it("reads back only the reminders' notifications", async () => {
  expect(await scheduler.listPendingAlerts()).toEqual([ALERT]);
});

it('reports a button that is pressed while the app is closed', async () => {
  await emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification: toNotification(ALERT), pressAction: { id: 'snooze' } },
  });

  expect(handleAction).toHaveBeenCalledWith('snooze', ALERT);
});

it('reports the press that launched the app once', async () => {
  const detail = { notification: toNotification(ALERT), pressAction: { id: 'default' } };
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(detail);
  await emitBackgroundEvent({ type: EventType.PRESS, detail });
  const listener = jest.fn();

  scheduler.subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

it('does not repeat the launching press when Android restores the app', async () => {
  const detail = { notification: toNotification(ALERT), pressAction: { id: 'default' } };
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(detail);
  const storage = createMemoryStorage();
  const listener = jest.fn();
  createNotifeeScheduler(storage).subscribeToPresses(listener);
  await flushPromises();

  createNotifeeScheduler(storage).subscribeToPresses(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

it("reads Android's DENIED as undetermined before the first request", async () => {
  settings.authorizationStatus = AuthorizationStatus.DENIED;

  expect(await scheduler.getPermission()).toBe('undetermined');
});

it('reports a refused request as denied', async () => {
  settings.authorizationStatus = AuthorizationStatus.DENIED;

  expect(await scheduler.requestPermission()).toBe('denied');
});

it('reports a blocked channel as denied', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(true);

  expect(await scheduler.getPermission()).toBe('denied');
});
