import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { Waveform } from '@/components/ui/waveform';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftTyped, selectDraft } from '@/store/chat/chat-slice';
import type { LocalTime } from '@core/records/fields';
import { toLocalTime } from '@core/scheduling/local-time';

import { MicButton } from './mic-button';
import type { Dictation } from './use-dictation';

const LARGE_MIC_SIZE = 96;
const DECORATIVE_LEVELS = [0.4, 0.5, 1, 0.6, 0.8, 0.9, 0.4, 1, 0.6];
const EXAMPLE_TYPES = ['event', 'reminder', 'diary'] as const;

function getDayPart(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** Hidden while there is a draft, which choosing an example would replace. */
function ExampleList(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (useAppSelector(selectDraft) !== '') return null;
  return (
    <Section title={t('chat.trySaying')}>
      {EXAMPLE_TYPES.map((type) => {
        const example = t(`chat.examples.${type}`);
        return (
          <PressableCard
            key={type}
            label={example}
            onPress={() => dispatch(draftTyped(example))}
            className="flex-row items-center gap-3 p-2"
          >
            <IconTile {...RECORD_APPEARANCE[type]} />
            <AppText className="flex-1">{`“${example}”`}</AppText>
          </PressableCard>
        );
      })}
    </Section>
  );
}

export function EmptyChat({ dictation }: { dictation: Dictation }): ReactElement {
  const { t } = useTranslation();
  const { assistantName, userCallName, timeZone } = useProfile();
  const dayPart = getDayPart(toLocalTime(useNow(), timeZone));
  const hasMic = !dictation.isMicrophoneDenied;

  return (
    <ScrollView
      scrollEnabled={dictation.status === 'idle'}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow px-gutter pb-1"
    >
      <View className="grow items-center justify-center gap-2 py-6">
        <Glow />
        <AppText role="heading" variant="display" className="text-center">
          {t(`chat.greeting.${dayPart}`, { userCallName })}
        </AppText>
        <AppText color="accent" className="text-center">
          {t(hasMic ? 'chat.introduction' : 'chat.typedIntroduction', { assistantName })}
        </AppText>
        {hasMic && (
          <View className="items-center gap-4 pt-2">
            <Waveform levels={DECORATIVE_LEVELS} height={16} />
            <MicButton dictation={dictation} size={LARGE_MIC_SIZE} />
          </View>
        )}
      </View>
      <ExampleList />
    </ScrollView>
  );
}
