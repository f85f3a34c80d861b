import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { useSheets } from '@/components/ui/sheet-host';
import { useLanguage } from '@/hooks/use-language';
import { getTimeZoneCity } from '@core/time-zones/time-zone-options';

import { TimeZonePicker } from './time-zone-picker';

interface TimeZoneRowProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ timeZone, onChange }: TimeZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const language = useLanguage();
  const label = t('settings.timeZone');

  async function handlePress(): Promise<void> {
    const selectedTimeZone = await openSheet<string>(label, (closeSheet) => (
      <PickerSheet
        title={label}
        initialValue={timeZone}
        onConfirm={closeSheet}
        renderPicker={(value, setValue) => <TimeZonePicker timeZone={value} onChange={setValue} />}
      />
    ));
    if (selectedTimeZone) onChange(selectedTimeZone);
  }

  return (
    <ListRow
      icon="globe-outline"
      label={label}
      value={getTimeZoneCity(timeZone, language)}
      onPress={handlePress}
    />
  );
}
