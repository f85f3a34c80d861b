import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReminderList } from '@/components/reminders/reminder-list';
import { TaskList } from '@/components/tasks/task-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useOpenEditor } from '@/hooks/use-open-editor';

const SEGMENTS = ['task', 'reminder'] as const;

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('task');

  function addRecord(): void {
    openEditor(segment);
  }

  const header = (
    <TabHeader title={t(`${segment}s.title`)}>
      <IconButton icon="add" label={t(`${segment}s.editor.newTitle`)} onPress={addRecord} />
    </TabHeader>
  );
  return (
    <Screen isTab isScrollable={false} header={header}>
      <View className="px-gutter pb-3">
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`${value}s.title`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'task' ? <TaskList onAdd={addRecord} /> : <ReminderList onAdd={addRecord} />}
    </Screen>
  );
}
