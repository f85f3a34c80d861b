import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast-host';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { draftChanged, draftRemoved, selectDiaryDraft } from '@/store/diary/diary-drafts-slice';
import {
  createDiaryEntry,
  deleteDiaryEntry,
  discardDraft,
  updateDiaryEntry,
} from '@/store/diary/diary-thunks';
import {
  type DiaryEditorTarget,
  type DiaryValues,
  diaryValuesSchema,
  diffDiaryValues,
  getDiaryValues,
} from '@core/diary/diary-draft';
import type { DiaryEntry } from '@core/records/diary-entry';

interface DiaryEditor {
  form: UseFormReturn<DiaryValues>;
  isDraftRestored: boolean;
  /** Picked photos are being encoded, and are not in the form yet. */
  isAttaching: boolean;
  setIsAttaching: (isAttaching: boolean) => void;
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
}

/** The editor's form, mirrored in a persisted draft. An entry deleted meanwhile saves as a new one. */
export function useDiaryEditor(target: DiaryEditorTarget, entry: DiaryEntry | null): DiaryEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const draft = useAppSelector((state) => selectDiaryDraft(state, target));
  const [savedValues] = useState(getDiaryValues(entry, 'date' in target ? target.date : today));
  const [isDraftRestored] = useState(draft !== null);
  const form = useSchemaForm(diaryValuesSchema, { ...savedValues, ...draft?.changes });
  const [isAttaching, setIsAttaching] = useState(false);
  const closeEditor = useDiscardGuard(draft !== null || isAttaching, {
    onDiscard: () => dispatch(discardDraft(target)),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          dispatch(draftChanged({ target, changes: diffDiaryValues(savedValues, values) })),
      }),
    [subscribe, dispatch, target, savedValues],
  );

  async function saveValues(values: DiaryValues): Promise<void> {
    await dispatch(
      entry
        ? updateDiaryEntry(entry, diffDiaryValues(savedValues, values))
        : createDiaryEntry(values),
    );
    dispatch(draftRemoved(target));
    closeEditor();
    showToast({ message: t('diary.editor.saved') });
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('diary.editor.deleteTitle'),
      message: t('diary.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !entry) return;
    void dispatch(deleteDiaryEntry(entry.id));
    closeEditor();
    showToast({ message: t('diary.editor.deleted') });
  }

  return {
    form,
    isDraftRestored,
    isAttaching,
    setIsAttaching,
    saveEntry: form.handleSubmit(saveValues),
    deleteEntry,
  };
}
