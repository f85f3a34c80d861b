import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useGoBack } from '@/hooks/use-go-back';
import { useRecord } from '@/hooks/use-record';
import type { CollectionName, RecordOf } from '@core/records/collections';

import { QueryBoundary } from './query-boundary';

interface EditorBoundaryProps<C extends CollectionName> {
  collection: C;
  /** Undefined for a new record. */
  id: string | undefined;
  /** Receives null for a new record, and for one that is deleted while the editor is open. */
  renderEditor: (record: RecordOf<C> | null) => ReactElement;
}

/** Loads an editor's record, with whole-screen loading, offline, error and deleted states. */
export function EditorBoundary<C extends CollectionName>({
  collection,
  id,
  renderEditor,
}: EditorBoundaryProps<C>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { record, status, retry } = useRecord(collection, id);
  const [isOpen, setIsOpen] = useState(id === undefined);
  if (record && !isOpen) setIsOpen(true);

  if (isOpen) return renderEditor(record);
  return (
    <Screen header={<StackHeader leading="close" />}>
      <QueryBoundary status={status} onRetry={retry}>
        <EmptyState
          icon="trash-outline"
          title={t('sync.deleted.title')}
          message={t('sync.deleted.message')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      </QueryBoundary>
    </Screen>
  );
}
