import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExampleConversation } from '@/components/account/example-conversation';
import { LanguageSwitch } from '@/components/account/language-switch';
import { useDeletionNotice } from '@/components/account/use-deletion-notice';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Glow } from '@/components/ui/glow';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { SIGN_IN_FAILURES, type SignInResult } from '@/services/auth/auth-service';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  const hasDeletionNotice = useDeletionNotice();
  // The callback route passes on the result of a sign-in that it could not complete.
  const { result: callbackResult } = useLocalSearchParams<{ result?: SignInResult }>();
  const [status, setStatus] = useState<SignInResult | 'pending' | undefined>(callbackResult);
  const failure = SIGN_IN_FAILURES.find((candidate) => candidate === status);

  async function handleSignIn(): Promise<void> {
    setStatus('pending');
    setStatus(await auth.signIn(language));
  }

  const footer = (
    <>
      {hasDeletionNotice && status === undefined && (
        <Banner icon="checkmark-circle" color="event" title={t('settings.deleteAccount.deleted')} />
      )}
      {failure !== undefined && (
        <Banner
          icon={failure === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          color="danger"
          title={t(`account.signIn.${failure}.title`)}
          message={t(`account.signIn.${failure}.message`)}
        />
      )}
      <Button
        label={t(failure ? 'account.signIn.retry' : 'account.signIn.action')}
        isLoading={status === 'pending' || status === 'signedIn'}
        onPress={handleSignIn}
      />
      <LanguageSwitch />
    </>
  );

  return (
    <Screen footer={footer}>
      <View className="grow items-center justify-center py-5">
        <Glow opacity={0.3} />
        <View className="pb-5">
          <Logo size={72} />
        </View>
        <AppText role="heading" variant="hero" className="pb-2">
          {t('common.appName')}
        </AppText>
        <AppText variant="bodyLarge" color="textMuted" className="text-center">
          {t('account.signIn.tagline')}
        </AppText>
      </View>
      <ExampleConversation />
    </Screen>
  );
}
