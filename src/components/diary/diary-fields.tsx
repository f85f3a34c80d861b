import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photos/photo-grid';
import { AppTextInput } from '@/components/ui/app-text-input';
import { MoodPicker } from '@/components/ui/mood-picker';
import type { DiaryValues } from '@core/diary/diary-draft';

import { OriginalTranscript } from './original-transcript';

/** A mood or a photo clears the empty-entry error, which the text field holds. */
const REVALIDATE_TEXT = { deps: 'polishedText' } as const;

interface DiaryFieldsProps {
  control: Control<DiaryValues>;
  rawText: string;
  isNewEntry: boolean;
  onAttachingChange: (isAttaching: boolean) => void;
}

export function DiaryFields({
  control,
  rawText,
  isNewEntry,
  onAttachingChange,
}: DiaryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: mood } = useController({ control, name: 'mood', rules: REVALIDATE_TEXT });
  const { field: text } = useController({ control, name: 'polishedText' });
  const { field: photos } = useController({ control, name: 'photoKeys', rules: REVALIDATE_TEXT });

  return (
    <>
      <MoodPicker value={mood.value} onChange={mood.onChange} />
      <AppTextInput
        multiline
        scrollEnabled={false}
        autoFocus={isNewEntry}
        variant="bodyLarge"
        label={t('diary.editor.text')}
        placeholder={t('diary.editor.placeholder')}
        value={text.value}
        onChangeText={text.onChange}
        className="min-h-32 px-0 pb-1 pt-2"
      />
      {rawText !== '' && <OriginalTranscript rawText={rawText} />}
      <PhotoGrid
        photoKeys={photos.value}
        onChange={photos.onChange}
        onAttachingChange={onAttachingChange}
      />
    </>
  );
}
