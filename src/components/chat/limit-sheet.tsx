import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Glow } from '@/components/ui/glow';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

interface LimitSheetProps {
  title: string;
  onClose: (isUpgradeChosen: boolean) => void;
}

export function LimitSheet({ title, onClose }: LimitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center gap-2">
        <Glow opacity={0.34} className="-inset-x-60 -bottom-24 -top-72" />
        <IconTile icon="sparkles-outline" />
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {t('chat.limit.message')}
        </AppText>
      </View>
      <ListGroup>
        <ListRow icon="infinite" label={t('chat.limit.unlimited')} />
        <ListRow icon="flash-outline" label={t('chat.limit.prioritySupport')} />
      </ListGroup>
      <Button label={t('chat.limit.upgrade')} onPress={() => onClose(true)} />
      <Button label={t('chat.limit.notNow')} variant="secondary" onPress={() => onClose(false)} />
    </>
  );
}
