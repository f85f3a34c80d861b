import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useDateTimePicker } from '@/components/ui/use-date-time-picker';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { LocalDate } from '@core/records/fields';

interface DiaryDateButtonProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DiaryDateButton({ value, onChange }: DiaryDateButtonProps): ReactElement {
  const { t } = useTranslation();
  const pickDateTime = useDateTimePicker();
  const dateText = useDateFormatter().formatDay(value);

  async function handlePress(): Promise<void> {
    const date = await pickDateTime({ title: t('diary.editor.date'), mode: 'date', value });
    if (date) onChange(date);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t('diary.editor.date')}, ${dateText}`}
      onPress={handlePress}
      className="min-h-11 flex-row items-center gap-1 active:opacity-60"
    >
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {dateText}
      </AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Pressable>
  );
}
