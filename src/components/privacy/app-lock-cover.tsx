import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Glow } from '@/components/ui/glow';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAppDispatch } from '@/hooks/use-store';
import { authenticateOwner } from '@/store/privacy/app-lock-thunks';

function UnlockButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Neither the back action nor the keyboard may reach the screen beneath.
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Button
      icon="lock-open-outline"
      label={t('privacy.appLock.unlock')}
      onPress={() => dispatch(authenticateOwner())}
    />
  );
}

export function AppLockCover({ isLocked }: { isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0">
      <Screen isScrollable={false} footer={isLocked && <UnlockButton />}>
        <View className="flex-1 items-center justify-center gap-2 px-gutter">
          <Glow className="inset-x-0 inset-y-[12%]" />
          <View className="pb-4">
            <Logo size={96} />
          </View>
          <AppText role="heading" variant="display" className="text-center">
            {t(isLocked ? 'privacy.appLock.lockedTitle' : 'common.appName')}
          </AppText>
          {isLocked && (
            <AppText color="textMuted" className="max-w-72 text-center">
              {t('privacy.appLock.lockedMessage')}
            </AppText>
          )}
        </View>
      </Screen>
    </View>
  );
}
