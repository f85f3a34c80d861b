import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiaryEntryRow } from '@/components/diary/diary-entry-row';
import { EventRow } from '@/components/events/event-row';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { TaskRow } from '@/components/tasks/task-row';
import { ListGroup } from '@/components/ui/list-group';
import { Section } from '@/components/ui/section';
import { type DayAgenda, listAgendaKinds } from '@core/scheduling/agenda';

/** One section for each kind of record that the day has. */
export function DaySections({ day }: { day: DayAgenda }): ReactElement[] {
  const { t } = useTranslation();
  const rowsByKind = {
    event: day.events.map((event) => <EventRow key={event.id} event={event} date={day.date} />),
    diary: day.diaryEntries.map((entry) => <DiaryEntryRow key={entry.id} entry={entry} />),
    task: day.tasks.map((task) => <TaskRow key={task.id} task={task} />),
    reminder: day.reminders.map((reminder) => (
      <ReminderRow key={reminder.id} reminder={reminder} />
    )),
  };
  return listAgendaKinds(day).map((kind) => (
    <Section key={kind} title={t(`calendar.sections.${kind}`)} color={kind}>
      <ListGroup>{rowsByKind[kind]}</ListGroup>
    </Section>
  ));
}
