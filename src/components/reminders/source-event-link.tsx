import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EDITOR_ROUTES } from '@/constants/editor-routes';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CalendarEvent } from '@core/records/event';

/** Replaces the reminder's editor with its event's, since saving the event can change the reminder. */
export function SourceEventLink({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useDateFormatter();
  return (
    <Section title={t('reminders.editor.event')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          iconColor="event"
          label={formatter.formatEventTiming(event)}
          onPress={() =>
            router.replace({ pathname: EDITOR_ROUTES.event, params: { id: event.id } })
          }
        />
      </ListGroup>
      <AppText variant="caption" color="textMuted">
        {t('reminders.editor.eventHint')}
      </AppText>
    </Section>
  );
}
