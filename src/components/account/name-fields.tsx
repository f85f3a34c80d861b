import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Logo } from '@/components/ui/logo';
import { MAX_NAME_LENGTH } from '@core/limits';
import type { ProfileNames } from '@core/records/user-profile';

interface NameFieldsProps {
  form: UseFormReturn<ProfileNames, unknown, ProfileNames>;
  onSubmit: () => void;
}

/** The two name fields, with suggestions and a preview of the assistant's greeting. */
export function NameFields({ form, onSubmit }: NameFieldsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'account.names' });
  const values = useWatch({ control: form.control });
  const assistantName = values.assistantName?.trim() || t('unnamedAssistant');
  const userCallName = values.userCallName?.trim();

  return (
    <>
      <FormTextField
        control={form.control}
        name="assistantName"
        label={t('assistantName')}
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('userCallName')}
      />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {t('suggestions', { returnObjects: true }).map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isHighlighted={suggestion === assistantName}
            onPress={() =>
              form.setValue('assistantName', suggestion, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="userCallName"
        label={t('userCallName', { assistantName })}
        placeholder={t('userCallNamePlaceholder')}
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <Card tint="accent" className="mt-4 flex-row items-center gap-3.5 p-4">
        <Logo size={32} />
        <AppText className="flex-1">
          {t(userCallName ? 'greeting' : 'anonymousGreeting', { assistantName, userCallName })}
        </AppText>
      </Card>
    </>
  );
}
