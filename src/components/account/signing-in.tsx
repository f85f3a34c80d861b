import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glow } from '@/components/ui/glow';
import { Logo } from '@/components/ui/logo';
import { Pulse } from '@/components/ui/pulse';

/** Fills the screen from the login page's redirect until the profile has loaded. */
export function SigningIn(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-5 bg-background">
      <Glow className="inset-x-0 inset-y-1/4" />
      <Pulse>
        <Logo size={72} />
      </Pulse>
      <AppText role="status" color="textMuted">
        {t('account.signIn.inProgress')}
      </AppText>
    </View>
  );
}
