import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui/picker-sheet';
import { useSheets } from '@/components/ui/sheet-host';

import { TimeZonePicker } from './time-zone-picker';

/** Returns a function that opens the picker at `timeZone` and passes a confirmed choice to `onChange`. */
export function useTimeZonePicker(
  timeZone: string,
  onChange: (timeZone: string) => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const title = t('settings.timeZone');

  return async () => {
    const selectedTimeZone = await openSheet<string>(title, (closeSheet) => (
      <PickerSheet
        title={title}
        initialValue={timeZone}
        onConfirm={closeSheet}
        renderPicker={(value, setValue) => <TimeZonePicker timeZone={value} onChange={setValue} />}
      />
    ));
    if (selectedTimeZone) onChange(selectedTimeZone);
  };
}
