import { addDays } from 'date-fns';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { z } from 'zod';

import { buildEntryWithPhotoQuery } from '@core/queries/diary';
import { buildMeetingWithAudioQuery } from '@core/queries/meetings';
import { parseMediaKey } from '@core/records/media-key';
import type { RecordQuery } from '@core/records/record-query';

import { UserRepository } from '../common/repository';

import type { MediaDependencies } from './media-dependencies';

/** Server-only. Each document names an uploaded file and the time at which to look for its record. */
const CHECK_COLLECTION = 'uploadChecks';
/** A file can arrive before its record, which may wait in the queue of a phone that went offline. */
const CHECK_DELAY_DAYS = 21;
const MAX_CHECK_COUNT_PER_RUN = 2_000;
const CHECK_CONCURRENCY = 20;

const checkSchema = z.object({ userId: z.string(), key: z.string() });

export async function scheduleUploadCheck(
  { firestore, getNow }: MediaDependencies,
  userId: string,
  key: string,
): Promise<void> {
  const checkAt = addDays(getNow(), CHECK_DELAY_DAYS).toISOString();
  await firestore
    .collection(CHECK_COLLECTION)
    .doc(encodeURIComponent(key))
    .set({ userId, key, checkAt });
}

async function runUploadCheck(
  { firestore, mediaStore }: MediaDependencies,
  check: QueryDocumentSnapshot,
): Promise<void> {
  const { userId, key } = checkSchema.parse(check.data());
  const isPhoto = parseMediaKey(userId, key)?.kind === 'photos';
  const query: RecordQuery = isPhoto
    ? buildEntryWithPhotoQuery(key)
    : buildMeetingWithAudioQuery(key);
  const isReferenced = await new UserRepository(firestore, userId).hasMatch(query);
  if (!isReferenced) await mediaStore.delete(key);
  await check.ref.delete();
}

/** Deletes uploads that no record refers to, such as a photo that arrived after its entry was deleted. */
export async function deleteOrphanedUploads(dependencies: MediaDependencies): Promise<void> {
  const { docs } = await dependencies.firestore
    .collection(CHECK_COLLECTION)
    .where('checkAt', '<=', dependencies.getNow())
    .limit(MAX_CHECK_COUNT_PER_RUN)
    .get();
  await pMap(docs, (check) => runUploadCheck(dependencies, check), {
    concurrency: CHECK_CONCURRENCY,
    stopOnError: false,
  });
}
