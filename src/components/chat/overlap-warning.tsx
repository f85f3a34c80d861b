import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-record';
import type { CalendarEvent } from '@core/records/event';
import type { EventConflict } from '@core/records/message';
import { findOverlappingEvents } from '@core/scheduling/overlap';

interface OverlapWarningProps {
  event: CalendarEvent;
  conflict: EventConflict;
  onKeepBoth: () => void;
}

/** Disappears once either event is moved or the other is deleted. */
export function OverlapWarning({
  event,
  conflict,
  onKeepBoth,
}: OverlapWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { record: otherEvent, status } = useRecord('events', conflict.id);
  const isResolved =
    status === 'ready' && findOverlappingEvents(event, otherEvent ? [otherEvent] : []).length === 0;
  if (isResolved) return null;

  const { title, allDay, start, end } = otherEvent ?? conflict;
  return (
    <Banner
      icon="warning-outline"
      title={t('chat.card.overlap', { title })}
      message={allDay ? t('common.allDay') : formatter.formatTimeRange(start, end)}
      actions={[{ label: t('chat.card.keepBoth'), onPress: onKeepBoth }]}
    />
  );
}
