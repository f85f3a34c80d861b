import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useIsPremium } from '@/hooks/use-is-premium';

export function SupportRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const tier = useIsPremium() ? 'priority' : 'standard';
  return (
    <ListRow
      icon="help-buoy-outline"
      label={t(`settings.support.${tier}.title`)}
      onPress={() => router.navigate('/settings/support')}
    />
  );
}
