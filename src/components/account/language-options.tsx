import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { useLanguage } from '@/hooks/use-language';
import { type Language, LANGUAGES } from '@core/records/fields';

/** One card for each language, with a sentence that the assistant understands in it. */
export function LanguageOptions({
  onSelect,
}: {
  onSelect: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} className="gap-2">
      {LANGUAGES.map((language) => {
        const isSelected = language === currentLanguage;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-label={LANGUAGE_NAMES[language]}
            aria-checked={isSelected}
            onPress={() => onSelect(language)}
            className={`flex-row items-center gap-3 rounded-card border p-4 active:opacity-70 ${isSelected ? 'border-accent bg-accent/10' : 'border-border bg-surface'}`}
          >
            <View className="flex-1 gap-0.5">
              <AppText variant="bodyStrong">{LANGUAGE_NAMES[language]}</AppText>
              <AppText variant="caption" color="textMuted">
                {`“${t('account.signIn.example.utterance', { lng: language })}”`}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
