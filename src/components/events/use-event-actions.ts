import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useUndoableChange } from '@/hooks/use-undoable-change';
import type { CalendarEvent } from '@core/records/event';
import type { Reminder } from '@core/records/reminder';
import {
  type EventFormValues,
  getEditedEventFields,
  toEventFields,
} from '@core/scheduling/event-form';
import {
  buildEventCreation,
  buildEventDeletion,
  buildEventRestoration,
  buildEventUpdate,
} from '@core/scheduling/event-mutations';

import { useOverlapCheck } from './use-overlap-check';

interface EventActions {
  /** Resolves to false when the user chooses to change an overlapping time. */
  saveEvent(initialValues: EventFormValues, values: EventFormValues): Promise<boolean>;
  deleteEvent(): void;
}

/** `event` is null for a new event, and for one that was deleted elsewhere during the edit. */
export function useEventActions(
  event: CalendarEvent | null,
  reminder: Reminder | null,
): EventActions {
  const { t } = useTranslation();
  const applyChange = useUndoableChange();
  const checkOverlap = useOverlapCheck();
  const { createId, getNow } = useServices();
  const { userId, timeZone } = useProfile();
  // With a fixed id, a second press of Save while the editor closes cannot add a second event.
  const [newEventId] = useState(createId);

  async function saveEvent(
    initialValues: EventFormValues,
    values: EventFormValues,
  ): Promise<boolean> {
    const id = event?.id ?? newEventId;
    const fields = toEventFields(values, timeZone);
    const outcome = await checkOverlap({ ...fields, id });
    if (outcome === 'declined') return false;

    const context = { userId, timeZone, now: getNow() };
    const mutations = event
      ? buildEventUpdate(
          { event, reminder },
          getEditedEventFields(initialValues, values, timeZone),
          context,
        )
      : buildEventCreation(id, fields, context);
    applyChange({
      mutations,
      message: t(
        outcome === 'unchecked' ? 'calendar.editor.savedUnchecked' : 'calendar.editor.saved',
      ),
    });
    return true;
  }

  function deleteEvent(): void {
    if (!event) return;
    applyChange({
      mutations: buildEventDeletion({ event, reminder }),
      undoMutations: buildEventRestoration({ event, reminder }),
      message: t('calendar.editor.deleted'),
    });
  }

  return { saveEvent, deleteEvent };
}
