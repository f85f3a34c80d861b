import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageOptions } from '@/components/account/language-options';
import { useTimeZonePicker } from '@/components/account/use-time-zone-picker';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { changeLanguage } from '@/i18n/language-preference';
import { DateFormatter } from '@core/formatting/date-formatter';
import { toLocalDate } from '@core/scheduling/local-time';
import { getTimeZoneCity } from '@core/time-zones/time-zone-options';

interface RegionFieldsProps {
  timeZone: string;
  onTimeZoneChange: (timeZone: string) => void;
}

export function RegionFields({ timeZone, onTimeZoneChange }: RegionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const now = useNow();
  const pickTimeZone = useTimeZonePicker(timeZone, onTimeZoneChange);
  const formatter = new DateFormatter(language, timeZone, toLocalDate(now, timeZone));
  return (
    <>
      <Section title={t('settings.language')}>
        <LanguageOptions onSelect={(language) => changeLanguage(services, language)} />
      </Section>
      <Section title={t('settings.timeZone')}>
        <Card>
          <ListRow
            icon="globe-outline"
            label={getTimeZoneCity(timeZone, language)}
            value={formatter.formatTime(now)}
            onPress={pickTimeZone}
          />
        </Card>
        <AppText variant="caption" color="textMuted">
          {t('account.onboarding.timeZoneHint')}
        </AppText>
      </Section>
    </>
  );
}
