import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { type CardAction, CardActions } from '@/components/ui/card-actions';
import { CardSummary } from '@/components/ui/card-summary';
import { MoodPicker } from '@/components/ui/mood-picker';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-record';
import { useAppDispatch } from '@/hooks/use-store';
import { joinDetails } from '@/i18n/join-parts';
import { acceptOverlap } from '@/store/chat/card-thunks';
import { updateDiaryEntry } from '@/store/diary/diary-thunks';
import type { CalendarEvent } from '@core/records/event';
import type { ActionRef, Message } from '@core/records/message';

import { OverlapWarning } from './overlap-warning';
import { type CardRef, useCardRecord } from './use-card-record';
import { useUndo } from './use-undo';

function useAlertText(event: CalendarEvent | null): string | null {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { record: reminder, status } = useRecord('reminders', event?.reminderId);
  if (!event || status !== 'ready') return null;
  if (!reminder || reminder.status === 'cancelled') return t('chat.card.noAlert');
  return t('chat.card.alertAt', { time: formatter.formatTime(reminder.fireAt) });
}

interface ActionCardProps {
  message: Message;
  cardIndex: number;
  actionRef: ActionRef & CardRef;
}

/** What the assistant did to one record, showing that record as it is now. */
export function ActionCard({ message, cardIndex, actionRef }: ActionCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const undoCard = useUndo(message, cardIndex, actionRef);
  const { record, isDeleted, title, subtitle, openEditor } = useCardRecord(actionRef);
  const event = record && 'start' in record ? record : null;
  const entry = record && 'mood' in record ? record : null;
  const alertText = useAlertText(event);

  const { type, action, changes, conflicts } = actionRef;
  const { icon, color } = RECORD_APPEARANCE[type];
  const cardState = message.cardStates[cardIndex];
  const isInEffect = cardState !== 'undone' && (action === 'deleted' || !isDeleted);

  function getOverline(): string {
    if (cardState === 'undone') return t('chat.card.undone');
    if (isDeleted || action === 'deleted') return t('chat.card.deleted');
    if (action === 'created' || action === 'updated') return t(`chat.card.${action}.${type}`);
    return t('chat.card.completed');
  }

  const actions: CardAction[] = [];
  if (isInEffect && changes.length > 0 && (record || action === 'deleted')) {
    actions.push({ icon: 'arrow-undo-outline', label: t('common.undo'), onPress: undoCard });
  }
  if (record)
    actions.push({ icon: 'create-outline', label: t('common.edit'), onPress: openEditor });

  return (
    <Card>
      <View className="gap-3 p-4 pb-3">
        <CardSummary
          icon={icon}
          color={isInEffect ? color : 'textMuted'}
          overline={getOverline()}
          title={title}
          subtitle={joinDetails(subtitle, alertText)}
        />
        {event !== null &&
          cardState === undefined &&
          conflicts.map((conflict) => (
            <OverlapWarning
              key={conflict.id}
              event={event}
              conflict={conflict}
              onKeepBoth={() => dispatch(acceptOverlap(message, cardIndex))}
            />
          ))}
        {entry && (
          <MoodPicker
            faceSize={36}
            value={entry.mood}
            onChange={(mood) => dispatch(updateDiaryEntry(entry, { mood }))}
          />
        )}
      </View>
      {actions.length > 0 && <CardActions actions={actions} />}
    </Card>
  );
}
