import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps } from 'react-native';

import { RowText } from '@/components/lists/row-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { joinDetails, joinLabels } from '@/i18n/join-parts';
import type { Reminder } from '@core/records/reminder';

interface ReminderRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
> {
  reminder: Reminder;
}

/** Shows the time without the date, so it belongs under a day's heading. */
export function ReminderRow({ reminder, ...pressableProps }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const formatter = useDateFormatter();
  const isDone = reminder.status === 'done';
  const isSent = reminder.status === 'sent';
  const details = [
    formatter.formatTime(reminder.fireAt),
    reminder.sourceEventId && t('reminders.forEvent'),
  ];
  const label = joinLabels(
    reminder.text,
    ...details,
    isDone && t('reminders.statuses.done'),
    isSent && t('reminders.statuses.alerted'),
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => openEditor('reminder', { id: reminder.id })}
      className="flex-row items-center gap-3 bg-surface px-4 py-3 active:bg-surfaceElevated"
      {...pressableProps}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'notifications-outline'}
        size={24}
        color={isDone ? 'accent' : 'reminder'}
      />
      <RowText title={reminder.text} details={joinDetails(...details)} isDone={isDone} />
      {isSent && <Badge label={t('reminders.statuses.alerted')} color="reminder" />}
    </Pressable>
  );
}
