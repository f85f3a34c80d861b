import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Glow } from '@/components/ui/glow';
import { IconButton } from '@/components/ui/icon-button';
import { Waveform } from '@/components/ui/waveform';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useProfile } from '@/hooks/use-profile';
import { formatElapsedTime } from '@core/formatting/elapsed-time';

import { ContextDateBanner } from './context-date-banner';
import { LiveTranscript } from './live-transcript';
import { PreviewCard } from './preview-card';
import { RoundButton } from './round-button';
import type { Dictation } from './use-dictation';
import { useDraftPreview } from './use-draft-preview';

function ListeningLabel(): ReactElement {
  const { t } = useTranslation();
  const { assistantName } = useProfile();
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setElapsedSec((previousSec) => previousSec + 1), 1_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText variant="label" color="accent">
      {t('chat.mic.listening', { assistantName, elapsedTime: formatElapsedTime(elapsedSec) })}
    </AppText>
  );
}

function RecognizedSpeech(): ReactElement {
  const { t } = useTranslation();
  const { text, actions } = useDraftPreview();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow justify-end gap-3 px-gutter pb-5"
    >
      <ContextDateBanner />
      <ListeningLabel />
      <View className="pb-3">
        {text ? (
          <LiveTranscript text={text} actions={actions} />
        ) : (
          <AppText variant="display" color="textMuted">
            {t('chat.mic.prompt')}
          </AppText>
        )}
      </View>
      {actions.map((preview, index) => (
        <PreviewCard key={index} preview={preview} />
      ))}
    </ScrollView>
  );
}

/** Covers the conversation without unmounting it, so a finger that holds the mic keeps its gesture. */
export function ListeningPanel({ dictation }: { dictation: Dictation }): ReactElement {
  const { t } = useTranslation();
  const { reviewBeforeSending } = useProfile();
  useAndroidBack(dictation.interrupt);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <View className="flex-1 overflow-hidden bg-background">
        <Glow className="-inset-x-40 -bottom-96 h-[768px]" />
        <RecognizedSpeech />
        {dictation.status === 'held' && (
          <AppText variant="caption" color="textMuted" className="pb-2 text-center">
            {t('chat.mic.holdHint')}
          </AppText>
        )}
        <View className="flex-row items-center gap-3 px-gutter pb-3">
          <IconButton icon="close" label={t('chat.mic.cancel')} onPress={dictation.cancel} />
          <View className="flex-1">
            <Waveform levels={dictation.levels} height={56} />
          </View>
          <RoundButton
            icon={reviewBeforeSending ? 'checkmark' : 'arrow-up'}
            label={t(reviewBeforeSending ? 'common.confirm' : 'chat.composer.send')}
            onPress={dictation.finish}
          />
        </View>
      </View>
    </Animated.View>
  );
}
