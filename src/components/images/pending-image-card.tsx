import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { Pulse } from '@/components/ui/pulse';
import { COLORS } from '@/constants/theme';

/** Has the size of the `ImageCard` that replaces it. */
export function PendingImageCard({ prompt }: { prompt: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="aspect-square items-center justify-center gap-2 p-3">
        <Glow opacity={0.5} />
        <Pulse>
          <Icon name="sparkles" size={30} color="accent" />
        </Pulse>
        <AppText variant="caption" numberOfLines={2} className="text-center">
          {prompt}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('images.generating')}
        className="border-t border-border"
      >
        <View className="min-h-11 flex-row items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={COLORS.accent} />
          <AppText variant="action" color="accent">
            {t('images.generating')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
