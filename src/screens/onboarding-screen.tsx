import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameFields } from '@/components/account/name-fields';
import { OnboardingStep, type StepName } from '@/components/onboarding/onboarding-step';
import { PermissionCard } from '@/components/onboarding/permission-card';
import { RegionFields } from '@/components/onboarding/region-fields';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { createProfile } from '@/store/account/profile-thunks';
import { signOut } from '@/store/account/session-thunks';
import { profileNamesSchema } from '@core/records/user-profile';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const requestConfirmation = useConfirmation();
  const [stepName, setStepName] = useState<StepName>('region');
  const [timeZone, setTimeZone] = useState(() => services.device.getTimeZone());
  const form = useSchemaForm(profileNamesSchema, { assistantName: '', userCallName: '' });

  async function leaveOnboarding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      title: t('settings.signOut.title'),
      message: t('account.onboarding.signOutMessage'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await dispatch(signOut());
  }

  function submitRegion(): void {
    // The suggested name follows the language until the user enters or picks one.
    if (!form.getFieldState('assistantName').isDirty) {
      const [assistantName] = t('account.names.suggestions', { returnObjects: true });
      form.reset({ ...form.getValues(), assistantName });
    }
    setStepName('names');
  }

  const submitNames = form.handleSubmit(() => setStepName('permissions'));
  const finishOnboarding = form.handleSubmit(async (names) => {
    for (const source of [services.speechRecognizer, services.notifications]) {
      if ((await source.getPermission()) === 'undetermined') await source.requestPermission();
    }
    await dispatch(createProfile({ ...names, language, timeZone }));
  });

  switch (stepName) {
    case 'region':
      return (
        <OnboardingStep name="region" onBack={leaveOnboarding} onContinue={submitRegion}>
          <RegionFields timeZone={timeZone} onTimeZoneChange={setTimeZone} />
        </OnboardingStep>
      );
    case 'names':
      return (
        <OnboardingStep name="names" onBack={() => setStepName('region')} onContinue={submitNames}>
          <NameFields form={form} onSubmit={submitNames} />
        </OnboardingStep>
      );
    case 'permissions':
      return (
        <OnboardingStep
          name="permissions"
          onBack={() => setStepName('names')}
          isLoading={form.formState.isSubmitting}
          onContinue={finishOnboarding}
        >
          <PermissionCard name="microphone" source={services.speechRecognizer} />
          <PermissionCard name="notifications" source={services.notifications} />
        </OnboardingStep>
      );
  }
}
