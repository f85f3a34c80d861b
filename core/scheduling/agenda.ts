import type { DiaryEntry } from '../records/diary-entry';
import type { CalendarEvent } from '../records/event';
import type { LocalDate } from '../records/fields';
import type { Reminder } from '../records/reminder';
import type { Task } from '../records/task';

import { getEventDateRange, sortDayEvents } from './event-timing';
import { type DateRange, listDates, toLocalDate } from './local-time';
import { sortTasks } from './task-order';

export interface Agenda {
  events: CalendarEvent[];
  diaryEntries: DiaryEntry[];
  tasks: Task[];
  reminders: Reminder[];
}

export interface DayAgenda extends Agenda {
  date: LocalDate;
}

/** In display order. */
export const AGENDA_KINDS = ['event', 'diary', 'task', 'reminder'] as const;
export type AgendaKind = (typeof AGENDA_KINDS)[number];

/** Returns one agenda for each day of `range`. An event appears on every day that it touches. */
export function splitAgendaByDay(agenda: Agenda, range: DateRange, timeZone: string): DayAgenda[] {
  const datedEvents = sortDayEvents(agenda.events).map((event) => ({
    event,
    ...getEventDateRange(event, timeZone),
  }));
  const datedReminders = agenda.reminders
    .filter(({ status }) => status !== 'cancelled')
    .map((reminder) => ({ reminder, fireDate: toLocalDate(reminder.fireAt, timeZone) }));

  return listDates(range).map((date) => ({
    date,
    events: datedEvents
      .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
      .map(({ event }) => event),
    diaryEntries: agenda.diaryEntries.filter((entry) => entry.date === date),
    tasks: sortTasks(agenda.tasks.filter(({ dueDate }) => dueDate === date)),
    reminders: datedReminders
      .filter(({ fireDate }) => fireDate === date)
      .map(({ reminder }) => reminder),
  }));
}

export function listAgendaKinds({ events, diaryEntries, tasks, reminders }: Agenda): AgendaKind[] {
  const recordsByKind = { event: events, diary: diaryEntries, task: tasks, reminder: reminders };
  return AGENDA_KINDS.filter((kind) => recordsByKind[kind].length > 0);
}
