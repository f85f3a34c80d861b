import type { ReactElement } from 'react';

import { ReminderForm } from '@/components/reminders/reminder-form';
import { EditorBoundary } from '@/components/sync/editor-boundary';
import { useRecordParams } from '@/hooks/use-record-params';
import { useToday } from '@/hooks/use-today';

export function ReminderEditorScreen(): ReactElement {
  const today = useToday();
  const { id, date = today } = useRecordParams();
  return (
    <EditorBoundary
      key={id}
      collection="reminders"
      id={id}
      renderEditor={(reminder) => <ReminderForm reminder={reminder} date={date} />}
    />
  );
}
