import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageOptions } from '@/components/account/language-options';
import { TimeZoneRow } from '@/components/account/time-zone-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { changeLanguage } from '@/i18n/language-preference';
import { DateFormatter } from '@core/formatting/date-formatter';
import { toLocalDate } from '@core/scheduling/local-time';

interface RegionFieldsProps {
  timeZone: string;
  onTimeZoneChange: (timeZone: string) => void;
}

export function RegionFields({ timeZone, onTimeZoneChange }: RegionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const now = useNow();
  const formatter = new DateFormatter(useLanguage(), timeZone, toLocalDate(now, timeZone));
  return (
    <>
      <Section title={t('settings.language')}>
        <LanguageOptions onSelect={(language) => changeLanguage(services, language)} />
      </Section>
      <Section title={t('settings.timeZone')}>
        <Card>
          <TimeZoneRow timeZone={timeZone} onChange={onTimeZoneChange} />
        </Card>
        <AppText variant="caption" color="textMuted">
          {t('account.onboarding.localTime', { time: formatter.formatTime(now) })}
        </AppText>
      </Section>
    </>
  );
}
