import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import type { DateTimeRequest } from '@/services/date-time-picker/date-time-picker';

import { PickerSheet } from './picker-sheet';
import { useSheets } from './sheet-host';

/** Returns a function that opens the phone's date or time picker and resolves to the chosen value, or null. */
export function useDateTimePicker(): (
  request: DateTimeRequest & { title: string },
) => Promise<string | null> {
  const { dateTimePicker } = useServices();
  const { openSheet } = useSheets();
  const language = useLanguage();

  return ({ title, mode, value }) => {
    if (dateTimePicker.kind === 'dialog') return dateTimePicker.openDialog({ mode, value });
    return openSheet<string>(title, (closeSheet) => (
      <PickerSheet
        title={title}
        initialValue={value}
        onConfirm={closeSheet}
        renderPicker={(selectedValue, onChange) => (
          <dateTimePicker.Component
            label={title}
            mode={mode}
            value={selectedValue}
            language={language}
            onChange={onChange}
          />
        )}
      />
    ));
  };
}
