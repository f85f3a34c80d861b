import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '@/constants/theme';
import { formatLocalDate } from '@core/scheduling/local-time';

import type {
  DateTimePicker,
  DateTimeRequest,
  InlineDateTimePickerProps,
} from './date-time-picker';

// The picker edits wall-clock values, so the phone's zone cancels out between these two functions.
function toPickerDate({ mode, value }: DateTimeRequest): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
}

function formatPickerDate(date: Date, mode: DateTimeRequest['mode']): string {
  return mode === 'date' ? formatLocalDate(date) : lightFormat(date, 'HH:mm');
}

function openAndroidDialog(request: DateTimeRequest): Promise<string | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: request.mode,
      value: toPickerDate(request),
      onValueChange: (_event, date) => resolve(formatPickerDate(date, request.mode)),
      onDismiss: () => resolve(null),
    });
  });
}

function IosDateTimePicker({
  label,
  mode,
  value,
  language,
  onChange,
}: InlineDateTimePickerProps): ReactElement {
  return (
    <NativePicker
      aria-label={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={toPickerDate({ mode, value })}
      locale={language}
      themeVariant="dark"
      accentColor={COLORS.accentStrong}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(formatPickerDate(date, mode))}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Component: IosDateTimePicker };
