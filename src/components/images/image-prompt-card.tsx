import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { AppTextInput } from '@/components/ui/app-text-input';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { useAppSelector } from '@/hooks/use-store';
import { useUsageCount } from '@/hooks/use-usage-count';
import { selectIsOnline } from '@/store/session-slice';
import { DAILY_IMAGE_LIMIT } from '@core/limits';

function RemainingImageCount(): ReactElement | null {
  const { t } = useTranslation();
  const usedCount = useUsageCount('imageCount');
  if (usedCount === null) return null;
  const remainingCount = Math.max(DAILY_IMAGE_LIMIT - usedCount, 0);
  return (
    <AppText variant="caption" color={remainingCount === 0 ? 'reminder' : 'textMuted'}>
      {t('images.remaining', { remainingCount, limit: DAILY_IMAGE_LIMIT })}
    </AppText>
  );
}

interface ImagePromptCardProps {
  control: Control<{ prompt: string }>;
  isGenerating: boolean;
  onSubmit: () => void;
}

export function ImagePromptCard({
  control,
  isGenerating,
  onSubmit,
}: ImagePromptCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'prompt' });

  return (
    <Card className="gap-2 px-4 pb-3">
      <AppTextInput
        ref={ref}
        multiline
        label={t('images.promptLabel')}
        placeholder={t('images.promptLabel')}
        value={value}
        onChangeText={onChange}
        className="max-h-36 min-h-14 px-0 pt-3.5"
      />
      <FieldError message={fieldState.error?.message} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {isOnline ? (
            <RemainingImageCount />
          ) : (
            <AppText variant="caption" color="reminder">
              {t('common.offline')}
            </AppText>
          )}
        </View>
        <Button
          icon="sparkles"
          label={t('images.generate')}
          isDisabled={!isOnline}
          isLoading={isGenerating}
          onPress={onSubmit}
        />
      </View>
    </Card>
  );
}
