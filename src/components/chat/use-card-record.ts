import { useTranslation } from 'react-i18next';

import { useOpenEditor } from '@/hooks/use-open-editor';
import { useRecord } from '@/hooks/use-record';
import type { RecordType } from '@core/assistant/intent';
import { COLLECTION_BY_ACTION_TYPE } from '@core/records/message';

import { type CardRecord, useRecordDescription } from './use-record-description';

export interface CardRef {
  type: RecordType;
  id: string;
  /** Shown while the record is loading and after it is deleted. */
  title: string;
}

interface CardRecordState {
  record: CardRecord | null;
  isDeleted: boolean;
  title: string;
  subtitle?: string;
  openEditor: () => void;
}

/** The current state of the record behind a card. */
export function useCardRecord({ type, id, title }: CardRef): CardRecordState {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const describeRecord = useRecordDescription();
  const { record, status } = useRecord(COLLECTION_BY_ACTION_TYPE[type], id);
  return {
    ...(record ? describeRecord(record) : { title: title || t('chat.card.diaryEntry') }),
    record,
    isDeleted: record === null && status === 'ready',
    openEditor: () => openEditor(type, { id }),
  };
}
