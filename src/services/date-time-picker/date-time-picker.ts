import type { ComponentType } from 'react';

import type { Language } from '@core/records/fields';

export interface DateTimeRequest {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, by `mode`. */
  value: string;
}

export interface InlineDateTimePickerProps extends DateTimeRequest {
  label: string;
  language: Language;
  onChange: (value: string) => void;
}

/** Android's picker is a dialog of its own; iOS's is a view that the app places in a sheet. */
export type DateTimePicker =
  | { kind: 'dialog'; openDialog(request: DateTimeRequest): Promise<string | null> }
  | { kind: 'inline'; Component: ComponentType<InlineDateTimePickerProps> };
