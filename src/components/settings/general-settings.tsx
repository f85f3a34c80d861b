import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageOptions } from '@/components/account/language-options';
import { useTimeZonePicker } from '@/components/account/use-time-zone-picker';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSheets } from '@/components/ui/sheet-host';
import { SheetTitle } from '@/components/ui/sheet-title';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { usePermission } from '@/hooks/use-permission';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { updateProfile } from '@/store/account/profile-thunks';
import type { Language } from '@core/records/fields';
import { getTimeZoneCity } from '@core/time-zones/time-zone-options';

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const { notifications, openSystemSettings } = useServices();
  const { openSheet } = useSheets();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { status, requestPermission } = usePermission(notifications);
  const pickTimeZone = useTimeZonePicker(profile.timeZone, (timeZone) =>
    dispatch(updateProfile({ timeZone })),
  );

  async function pickLanguage(): Promise<void> {
    const language = await openSheet<Language>(t('settings.language'), (closeSheet) => (
      <>
        <SheetTitle title={t('settings.language')} />
        <LanguageOptions onSelect={closeSheet} />
      </>
    ));
    if (language) await dispatch(updateProfile({ language }));
  }

  return (
    <ListGroup>
      <ListRow
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[profile.language]}
        onPress={pickLanguage}
      />
      <ListRow
        icon="globe-outline"
        label={t('settings.timeZone')}
        value={getTimeZoneCity(profile.timeZone, profile.language)}
        onPress={pickTimeZone}
      />
      <ListRow
        icon={status === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
        iconColor={status === 'denied' ? 'reminder' : 'accent'}
        label={t('settings.notifications')}
        value={status ? t(`settings.permissionStatus.${status}`) : undefined}
        onPress={status === 'undetermined' ? requestPermission : openSystemSettings}
      />
    </ListGroup>
  );
}
