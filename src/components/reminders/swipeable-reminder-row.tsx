import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { useServices } from '@/hooks/use-services';
import type { Reminder } from '@core/records/reminder';

import { ReminderRow } from './reminder-row';
import { useReminderActions } from './use-reminder-actions';

const SWIPE_THRESHOLD = 80;

interface RowAction {
  name: string;
  label: string;
  icon: IconName;
  className: string;
  run: () => void;
}

function renderActionPanel({ label, icon, className }: RowAction): ReactElement {
  return (
    <View aria-hidden className={`w-28 items-center justify-center ${className}`}>
      <Icon name={icon} color="onAccent" />
      <AppText variant="badge" color="onAccent">
        {label}
      </AppText>
    </View>
  );
}

/** Swipe right to mark done and left to delete. A screen reader offers both as custom actions. */
export function SwipeableReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { completeReminder, deleteReminder } = useReminderActions(reminder);
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Lifting the finger at the end of a swipe must not also press the row.
  const [isSwiping, setIsSwiping] = useState(false);
  const isDone = reminder.status === 'done';

  const completion: RowAction = {
    name: 'complete',
    label: t('reminders.markDone'),
    icon: 'checkmark-circle',
    className: 'bg-event',
    run: completeReminder,
  };
  const deletion: RowAction = {
    name: 'delete',
    label: t('common.delete'),
    icon: 'trash',
    className: 'bg-danger',
    run: deleteReminder,
  };
  const actions = isDone ? [deletion] : [completion, deletion];

  function handleSwipe(direction: SwipeDirection): void {
    haptics.playImpact();
    (direction === SwipeDirection.RIGHT ? completion : deletion).run();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isDone ? undefined : () => renderActionPanel(completion)}
      renderRightActions={() => renderActionPanel(deletion)}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <ReminderRow
        reminder={reminder}
        disabled={isSwiping}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
      />
    </Swipeable>
  );
}
