import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { OptionPicker } from '@/components/ui/option-picker';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import {
  filterTimeZoneOptions,
  getTimeZoneCity,
  listTimeZoneOptions,
} from '@core/time-zones/time-zone-options';

interface TimeZonePickerProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** The phone's option picker, narrowed by a search field. */
export function TimeZonePicker({ timeZone, onChange }: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation();
  const { device, getNow } = useServices();
  const language = useLanguage();
  const deviceTimeZone = device.getTimeZone();
  const [options] = useState(() =>
    listTimeZoneOptions(language, getNow(), [timeZone, deviceTimeZone]),
  );
  const [query, setQuery] = useState('');
  const matchingOptions = filterTimeZoneOptions(options, query);

  function handleSearch(nextQuery: string): void {
    setQuery(nextQuery);
    const matches = filterTimeZoneOptions(options, nextQuery);
    const selectedOption = matches.find(({ value }) => value === timeZone) ?? matches[0];
    if (selectedOption) onChange(selectedOption.value);
  }

  function applyDeviceTimeZone(): void {
    setQuery('');
    onChange(deviceTimeZone);
  }

  return (
    <>
      <TextField
        icon="search"
        label={t('account.timeZone.search')}
        placeholder={t('account.timeZone.search')}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={handleSearch}
      />
      {matchingOptions.length > 0 ? (
        <OptionPicker
          label={t('settings.timeZone')}
          options={matchingOptions}
          value={timeZone}
          onChange={onChange}
        />
      ) : (
        <AppText role="status" color="textMuted" className="py-[15px] text-center">
          {t('account.timeZone.noMatch')}
        </AppText>
      )}
      <Button
        variant="text"
        icon="phone-portrait-outline"
        label={t('account.timeZone.useDevice', { city: getTimeZoneCity(deviceTimeZone, language) })}
        onPress={applyDeviceTimeZone}
      />
    </>
  );
}
