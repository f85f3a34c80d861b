import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { changeLanguage } from '@/i18n/language-preference';
import type { Language } from '@core/records/fields';

function LanguageOption({ language }: { language: Language }): ReactElement {
  const services = useServices();
  const isSelected = useLanguage() === language;
  return (
    <Pressable
      role="radio"
      aria-label={LANGUAGE_NAMES[language]}
      aria-checked={isSelected}
      onPress={() => changeLanguage(services, language)}
      className="min-h-11 justify-center px-2.5 active:opacity-60"
    >
      <AppText variant="caption" color={isSelected ? 'text' : 'textMuted'}>
        {LANGUAGE_NAMES[language]}
      </AppText>
    </Pressable>
  );
}

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      className="-my-1.5 flex-row items-center justify-center"
    >
      <LanguageOption language="en" />
      <AppText aria-hidden variant="caption" color="textMuted">
        ·
      </AppText>
      <LanguageOption language="ko" />
    </View>
  );
}
