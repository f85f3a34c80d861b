import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { EDITOR_ROUTES } from '@/constants/editor-routes';
import { reconcileAlerts, refreshAlerts } from '@/store/alerts/reconcile-alerts';
import { selectRecord } from '@/store/record-selectors';
import { getAlertWindowStart } from '@core/alerts/alert';
import { buildActiveRemindersQuery } from '@core/queries/alerts';

import { useForegroundEffect } from './use-foreground-effect';
import { useNow } from './use-now';
import { useProfile } from './use-profile';
import { useRecordQuery } from './use-record-query';
import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

/** Keeps the phone's alarms current and opens the item of a pressed notification. Mount it once. */
export function useAlerts(): void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { notifications } = useServices();
  const { language, timeZone } = useProfile();
  const query = buildActiveRemindersQuery(getAlertWindowStart(useNow()));
  const { records: reminders, status } = useRecordQuery(query);
  const sourceEvents = useAppSelector(
    (state) =>
      reminders.map(
        ({ sourceEventId }) => sourceEventId && selectRecord(state, 'events', sourceEventId),
      ),
    shallowEqual,
  );

  useForegroundEffect(() => void dispatch(refreshAlerts()));

  useEffect(() => {
    void dispatch(reconcileAlerts());
  }, [dispatch, reminders, status, sourceEvents, language, timeZone]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ reminderId, sourceEventId }) => {
        const pathname = sourceEventId ? EDITOR_ROUTES.event : EDITOR_ROUTES.reminder;
        router.push({ pathname, params: { id: sourceEventId ?? reminderId } });
      }),
    [notifications, router],
  );
}
