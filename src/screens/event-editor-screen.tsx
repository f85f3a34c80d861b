import type { ReactElement } from 'react';

import { EventForm } from '@/components/events/event-form';
import { EditorBoundary } from '@/components/sync/editor-boundary';
import { useRecordParams } from '@/hooks/use-record-params';
import { useToday } from '@/hooks/use-today';

export function EventEditorScreen(): ReactElement {
  const today = useToday();
  const { id, date = today } = useRecordParams();
  return (
    <EditorBoundary
      key={id}
      collection="events"
      id={id}
      renderEditor={(event) => <EventForm event={event} date={date} />}
    />
  );
}
