import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenMic } from '@/hooks/use-open-mic';

import { RoundButton } from './round-button';

/** Floats above its parent, at the position of Chat's own mic. */
export function FloatingMic(): ReactElement {
  const { t } = useTranslation();
  const openMic = useOpenMic();
  return (
    <View className="absolute bottom-full right-gutter mb-3">
      <RoundButton icon="mic" label={t('chat.mic.start')} onPress={() => openMic()} />
    </View>
  );
}
