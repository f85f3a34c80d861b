import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import { formatEntryPreview } from '@/i18n/diary-entry-text';
import { joinDetails } from '@/i18n/join-parts';
import type { DiaryEntry } from '@core/records/diary-entry';
import type { CalendarEvent } from '@core/records/event';
import type { Reminder } from '@core/records/reminder';
import type { Task } from '@core/records/task';

export type CardRecord = CalendarEvent | Reminder | Task | DiaryEntry;

interface RecordDescription {
  title: string;
  subtitle: string;
}

/** Returns a function that gives the two lines of a record's card. */
export function useRecordDescription(): (record: CardRecord) => RecordDescription {
  const { t } = useTranslation();
  const formatter = useDateFormatter();

  function describeEvent(event: CalendarEvent): RecordDescription {
    return {
      title: event.title,
      subtitle: joinDetails(
        formatter.formatEventTiming(event),
        event.allDay && t('common.allDay'),
        event.location,
      ),
    };
  }

  function describeReminder({ text, fireAt, status }: Reminder): RecordDescription {
    return {
      title: text,
      subtitle: joinDetails(
        formatter.formatDateTime(fireAt),
        status === 'done' && t('chat.card.done'),
      ),
    };
  }

  function describeTask({ title, priority, dueDate, status }: Task): RecordDescription {
    const dueText = dueDate && t('chat.card.due', { day: formatter.formatDay(dueDate) });
    return {
      title,
      subtitle: joinDetails(
        t(`chat.card.priority.${priority}`),
        dueText,
        status === 'done' && t('chat.card.done'),
      ),
    };
  }

  return (record) => {
    if ('start' in record) return describeEvent(record);
    if ('fireAt' in record) return describeReminder(record);
    if ('priority' in record) return describeTask(record);
    return {
      title: formatter.formatDay(record.date, 'long'),
      subtitle: formatEntryPreview(record, t),
    };
  };
}
