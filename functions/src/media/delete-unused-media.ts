import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { diaryEntrySchema } from '@core/records/diary-entry';
import { generatedImageSchema } from '@core/records/generated-image';
import { parseMediaKey } from '@core/records/media-key';

import type { MediaStore } from './media-store';

const mediaRecordSchema = diaryEntrySchema
  .pick({ userId: true, photoKeys: true })
  .or(generatedImageSchema.pick({ userId: true, imageKey: true }));

function listOwnKeys(snapshot?: DocumentSnapshot): string[] {
  if (!snapshot?.exists) return [];
  const record = mediaRecordSchema.parse(snapshot.data());
  const keys = 'photoKeys' in record ? record.photoKeys : [record.imageKey];
  return keys.filter((key) => parseMediaKey(record.userId, key) !== null);
}

/** Deletes the files that a diary entry or an image referred to before a write, and no longer does. */
export async function deleteUnusedMedia(
  mediaStore: MediaStore,
  before?: DocumentSnapshot,
  after?: DocumentSnapshot,
): Promise<void> {
  const keptKeys = listOwnKeys(after);
  const removedKeys = listOwnKeys(before).filter((key) => !keptKeys.includes(key));
  if (!before || removedKeys.length === 0) return;

  // An event can arrive after a later write has put a key back.
  const currentKeys = listOwnKeys(await before.ref.get());
  const unusedKeys = removedKeys.filter((key) => !currentKeys.includes(key));
  await Promise.all(unusedKeys.map((key) => mediaStore.delete(key)));
}
