import { type ReactElement, useState } from 'react';

import { useRecord } from '@/hooks/use-record';
import type { CollectionName, RecordOf } from '@core/records/collections';

import { RecordPlaceholder } from './record-placeholder';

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
  const { record, status, retry } = useRecord(collection, id);
  const [isOpen, setIsOpen] = useState(id === undefined);
  if (record && !isOpen) setIsOpen(true);

  if (isOpen) return renderEditor(record);
  return <RecordPlaceholder leading="close" status={status} onRetry={retry} />;
}
