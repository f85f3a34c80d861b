import { type ReactElement, useMemo, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiaryDateButton } from '@/components/diary/diary-date-button';
import { DiaryFields } from '@/components/diary/diary-fields';
import { useDiaryEditor } from '@/components/diary/use-diary-editor';
import { EditorBoundary } from '@/components/sync/editor-boundary';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useRecordParams } from '@/hooks/use-record-params';
import { useToday } from '@/hooks/use-today';
import type { DiaryEditorTarget } from '@core/diary/diary-draft';
import type { DiaryEntry } from '@core/records/diary-entry';

interface DiaryEditorProps {
  target: DiaryEditorTarget;
  entry: DiaryEntry | null;
}

function DiaryEditor({ target, entry }: DiaryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, isDraftRestored, isAttaching, setIsAttaching, saveEntry, deleteEntry } =
    useDiaryEditor(target, entry);
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;

  const dateField = (
    <Controller
      control={form.control}
      name="date"
      render={({ field }) => <DiaryDateButton value={field.value} onChange={field.onChange} />}
    />
  );
  return (
    <Screen
      header={
        <StackHeader leading="close" title={dateField}>
          {entry !== null && (
            <IconButton
              icon="trash-outline"
              label={t('diary.editor.delete')}
              onPress={deleteEntry}
            />
          )}
        </StackHeader>
      }
      footer={
        <>
          <FieldError message={errors.polishedText?.message} />
          <Button
            label={t('common.save')}
            isLoading={isAttaching}
            isDisabled={isSubmitting || isSubmitSuccessful}
            onPress={saveEntry}
          />
        </>
      }
    >
      {isDraftRestored && (
        <Banner icon="create-outline" color="diary" title={t('diary.draft.restored')} />
      )}
      <DiaryFields
        control={form.control}
        rawText={entry?.rawText ?? ''}
        isNewEntry={'date' in target}
        onAttachingChange={setIsAttaching}
      />
    </Screen>
  );
}

export function DiaryEditorScreen(): ReactElement {
  const { id, date } = useRecordParams();
  const today = useToday();
  // Fixed at opening, so that a new entry's draft keeps its key past midnight.
  const [openedDate] = useState(today);
  const target = useMemo(
    () => (id === undefined ? { date: date ?? openedDate } : { id }),
    [id, date, openedDate],
  );
  return (
    <EditorBoundary
      key={id ?? date}
      collection="diaryEntries"
      id={id}
      renderEditor={(entry) => <DiaryEditor target={target} entry={entry} />}
    />
  );
}
