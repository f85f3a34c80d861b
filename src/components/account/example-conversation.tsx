import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';

/** Illustrates on Sign-in what the app does with a spoken sentence. */
export function ExampleConversation(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'account.signIn.example' });
  return (
    <View accessible className="gap-3">
      <View className="self-end rounded-card rounded-br-md bg-userBubble px-3.5 py-2.5">
        <AppText>{t('utterance')}</AppText>
      </View>
      <Card className="px-4 py-3.5">
        <CardSummary
          icon="calendar-outline"
          color="event"
          overline={t('overline')}
          title={t('title')}
          subtitle={t('time')}
        />
      </Card>
    </View>
  );
}
