import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';

const STEP_NAMES = ['region', 'names', 'permissions'] as const;
export type StepName = (typeof STEP_NAMES)[number];

function StepIndicator({ step }: { step: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('account.onboarding.progress', { step, stepCount: STEP_NAMES.length })}
      className="mr-11 flex-1 flex-row justify-center gap-1.5"
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          className={`h-1 w-9 rounded-full ${index < step ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

interface OnboardingStepProps {
  name: StepName;
  isLoading?: boolean;
  onBack: () => void;
  onContinue: () => void;
  children: ReactNode;
}

/** The frame of one step: progress, heading and the button that leads on. */
export function OnboardingStep({
  name,
  isLoading,
  onBack,
  onContinue,
  children,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const step = STEP_NAMES.indexOf(name) + 1;
  const isLastStep = step === STEP_NAMES.length;
  useAndroidBack(onBack);

  return (
    <Screen
      header={
        <View className="min-h-16 flex-row items-center px-gutter">
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
          <StepIndicator step={step} />
        </View>
      }
      footer={
        <Button
          label={t(isLastStep ? 'account.onboarding.finish' : 'account.onboarding.continue')}
          isLoading={isLoading}
          onPress={onContinue}
        />
      }
    >
      <Animated.View
        key={name}
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={{ gap: 12 }}
      >
        <View className="gap-1.5 pb-1 pt-4">
          <AppText role="heading" variant="display">
            {t(`account.onboarding.${name}.title`)}
          </AppText>
          <AppText color="textMuted">{t(`account.onboarding.${name}.subtitle`)}</AppText>
        </View>
        {children}
      </Animated.View>
    </Screen>
  );
}
