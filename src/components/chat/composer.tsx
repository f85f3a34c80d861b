import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { SyncBanner } from '@/components/sync/sync-banner';
import { Banner } from '@/components/ui/banner';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDraft } from '@/store/chat/chat-slice';
import { isSendableText, sendDraft } from '@/store/chat/send-thunks';
import { selectIsOnline } from '@/store/session-slice';
import { MAX_MESSAGE_LENGTH } from '@core/limits';

import { ContextDateBanner } from './context-date-banner';
import { MessageField } from './message-field';
import { MicButton } from './mic-button';
import { OfflineBanner } from './offline-banner';
import { PreviewCard } from './preview-card';
import { RoundButton } from './round-button';
import type { Dictation } from './use-dictation';
import { useDraftPreview } from './use-draft-preview';

function MicrophoneDeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Banner
      icon="mic-off-outline"
      title={t('chat.notices.microphoneDenied')}
      message={t('chat.notices.microphoneDeniedMessage')}
      actions={[{ label: t('common.openSettings'), onPress: openSystemSettings }]}
    />
  );
}

function TypedPreview(): ReactElement | null {
  const { actions } = useDraftPreview();
  if (actions.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-36 shrink"
      contentContainerClassName="gap-2"
    >
      {actions.map((preview, index) => (
        <PreviewCard key={index} preview={preview} />
      ))}
    </ScrollView>
  );
}

/** Send replaces the mic once there is a draft; this smaller mic continues it by voice. */
function InlineMicButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('chat.mic.start')}
      onPress={onPress}
      className="-ml-3 h-[50px] w-11 items-center justify-center active:opacity-60"
    >
      <Icon name="mic-outline" size={22} color="accent" />
    </Pressable>
  );
}

interface ComposerProps {
  dictation: Dictation;
  /** The empty Chat has its own large mic. */
  isChatEmpty: boolean;
}

export function Composer({ dictation, isChatEmpty }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { assistantName } = useProfile();
  const draft = useAppSelector(selectDraft);
  const isOnline = useAppSelector(selectIsOnline);

  const hasMic = !dictation.isMicrophoneDenied;
  const isEditingDraft = draft !== '' && dictation.status === 'idle';
  const excess = draft.length - MAX_MESSAGE_LENGTH;
  const placeholder =
    isChatEmpty && hasMic
      ? t('chat.composer.emptyPlaceholder')
      : t('chat.composer.placeholder', { assistantName });

  return (
    <View className="shrink gap-2 px-gutter pb-3 pt-1">
      {isOnline ? <SyncBanner /> : <OfflineBanner />}
      {!hasMic && <MicrophoneDeniedBanner />}
      <ContextDateBanner />
      {isEditingDraft && isOnline && <TypedPreview />}
      {excess > 0 && (
        <FieldError message={t('chat.composer.tooLong', { maximum: MAX_MESSAGE_LENGTH, excess })} />
      )}
      <View className="flex-row items-end gap-3">
        <MessageField
          placeholder={placeholder}
          accessory={isEditingDraft && hasMic && <InlineMicButton onPress={dictation.start} />}
        />
        {isEditingDraft && (
          <RoundButton
            icon="arrow-up"
            label={t('chat.composer.send')}
            disabled={!isOnline || !isSendableText(draft)}
            onPress={() => dispatch(sendDraft())}
          />
        )}
        {!isEditingDraft && !isChatEmpty && hasMic && <MicButton dictation={dictation} />}
      </View>
    </View>
  );
}
