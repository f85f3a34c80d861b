import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { AppTextInput } from '@/components/ui/app-text-input';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftTyped, selectDraft } from '@/store/chat/chat-slice';

/** Enough text to fill the field at its greatest height. */
const SIZING_TEXT_LENGTH = 400;

export function MessageField({
  placeholder,
  accessory,
}: {
  placeholder: string;
  accessory: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  return (
    <View className="my-1.5 flex-1 flex-row items-end rounded-card border border-border bg-surface">
      <View className="max-h-32 flex-1 overflow-hidden">
        {/* This invisible copy sizes the field, so it also resizes when dictation sets the text. */}
        <AppText
          aria-hidden
          variant="input"
          className="px-4 py-3.5 opacity-0"
        >{`${draft.slice(0, SIZING_TEXT_LENGTH)} `}</AppText>
        <AppTextInput
          multiline
          label={t('chat.composer.label')}
          placeholder={placeholder}
          value={draft}
          onChangeText={(text) => dispatch(draftTyped(text))}
          className="absolute inset-0 px-4 py-3.5"
        />
      </View>
      {accessory}
    </View>
  );
}
