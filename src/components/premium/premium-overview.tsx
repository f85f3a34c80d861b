import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardSummary } from '@/components/ui/card-summary';
import { Glow } from '@/components/ui/glow';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { DAILY_IMAGE_LIMIT, FREE_DAILY_MESSAGE_LIMIT } from '@core/limits';

/** The headline and the benefits, for a user who can buy Premium or who has it. */
export function PremiumOverview({ variant }: { variant: 'offer' | 'active' }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.premium' });
  return (
    <>
      <View className="grow items-center justify-center gap-2 py-4">
        <Glow opacity={0.34} />
        <IconTile icon="sparkles" size={70} />
        <AppText role="heading" variant="display" className="pt-3 text-center">
          {t(`${variant}.title`)}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {t(`${variant}.subtitle`)}
        </AppText>
      </View>
      <ListGroup>
        <View className="p-4">
          <CardSummary
            icon="infinite"
            title={t('unlimited.title')}
            subtitle={t('unlimited.subtitle', { limit: FREE_DAILY_MESSAGE_LIMIT })}
          />
        </View>
        <View className="p-4">
          <CardSummary
            icon="flash-outline"
            color="reminder"
            title={t('prioritySupport.title')}
            subtitle={t('prioritySupport.subtitle')}
          />
        </View>
      </ListGroup>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('imageLimit', { limit: DAILY_IMAGE_LIMIT })}
      </AppText>
    </>
  );
}
