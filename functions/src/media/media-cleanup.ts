import {
  type DocumentSnapshot,
  onDocumentDeleted,
  onDocumentUpdated,
} from 'firebase-functions/firestore';

import {
  type CollectionName,
  getCollectionPath,
  parseRecord,
  type RecordOf,
} from '@core/records/collections';
import { parseMediaKey } from '@core/records/media-key';

import type { MediaStore } from './media-store';

/** Defines triggers that delete each media file that a record of `collection` stops referring to. */
export function defineMediaCleanup<C extends CollectionName>(
  getDependencies: () => { mediaStore: MediaStore },
  collection: C,
  listKeys: (record: RecordOf<C>) => string[],
): { onUpdate: object; onDelete: object } {
  function readOwnKeys(snapshot?: DocumentSnapshot): string[] {
    if (!snapshot?.exists) return [];
    const record = parseRecord(collection, snapshot.data());
    return listKeys(record).filter((key) => parseMediaKey(record.userId, key) !== null);
  }

  async function deleteUnusedMedia(
    before?: DocumentSnapshot,
    after?: DocumentSnapshot,
  ): Promise<void> {
    const keptKeys = readOwnKeys(after);
    const removedKeys = readOwnKeys(before).filter((key) => !keptKeys.includes(key));
    if (!before || removedKeys.length === 0) return;

    // An event can arrive after a later write has put a key back.
    const currentKeys = readOwnKeys(await before.ref.get());
    const unusedKeys = removedKeys.filter((key) => !currentKeys.includes(key));
    await Promise.all(unusedKeys.map((key) => getDependencies().mediaStore.delete(key)));
  }

  const options = { document: `${getCollectionPath('{userId}', collection)}/{id}`, retry: true };
  return {
    onUpdate: onDocumentUpdated(options, ({ data }) =>
      deleteUnusedMedia(data?.before, data?.after),
    ),
    onDelete: onDocumentDeleted(options, ({ data }) => deleteUnusedMedia(data)),
  };
}
