import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useDateTimePicker } from '@/components/ui/use-date-time-picker';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { DateTimeRequest } from '@/services/date-time-picker/date-time-picker';

interface DateTimeButtonProps extends DateTimeRequest {
  label: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

/** Shows a date or a time, and opens the phone's picker for it. */
export function DateTimeButton({
  mode,
  value,
  label,
  isInvalid = false,
  onChange,
}: DateTimeButtonProps): ReactElement {
  const formatter = useDateFormatter();
  const pickDateTime = useDateTimePicker();
  const text = mode === 'date' ? formatter.formatDay(value) : formatter.formatLocalTime(value);

  async function handlePress(): Promise<void> {
    const pickedValue = await pickDateTime({ title: label, mode, value });
    if (pickedValue) onChange(pickedValue);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={handlePress}
      className="min-h-11 max-w-full justify-center py-0.5 active:opacity-60"
    >
      <View className="rounded-[10px] bg-border px-2.5 py-1.5">
        <AppText color={isInvalid ? 'danger' : 'text'}>{text}</AppText>
      </View>
    </Pressable>
  );
}
