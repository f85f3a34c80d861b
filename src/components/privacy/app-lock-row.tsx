import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsAppLockEnabled } from '@/store/privacy/app-lock-slice';
import { setAppLockEnabled } from '@/store/privacy/app-lock-thunks';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);

  async function handleChange(shouldEnable: boolean): Promise<void> {
    const result = await dispatch(setAppLockEnabled(shouldEnable));
    if (result !== 'unavailable' || !shouldEnable) return;
    const shouldOpenSettings = await requestConfirmation({
      icon: 'lock-closed-outline',
      title: t('privacy.appLock.unavailableTitle'),
      message: t('privacy.appLock.unavailableMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) openSystemSettings();
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('privacy.appLock.label')}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
