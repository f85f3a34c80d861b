import { buildTranscriptQuery } from '@core/queries/meetings';
import type { Meeting } from '@core/records/meeting';

import type { BaseDependencies } from '../common/dependencies';
import { UserRepository } from '../common/repository';
import { isWriteConflict } from '../common/write-conflict';

import type { MeetingDependencies } from './meeting-dependencies';

const MAX_EXPIRED_RUN_COUNT = 200;

/** Marks as failed each meeting whose run died, so that none stays in `processing`. */
export async function failExpiredMeetingRuns({
  firestore,
  getNow,
}: BaseDependencies): Promise<void> {
  const snapshot = await firestore
    .collectionGroup('meetings')
    .where('status', '==', 'processing')
    .where('leaseExpiresAt', '<=', getNow())
    .limit(MAX_EXPIRED_RUN_COUNT)
    .get();
  const patch = { status: 'failed', error: 'interrupted', leaseExpiresAt: null, runId: null };

  await Promise.all(
    snapshot.docs.map(async ({ ref, updateTime }) => {
      try {
        await ref.update(patch, { lastUpdateTime: updateTime });
      } catch (error) {
        // A conflict means that the meeting was retried, renamed or deleted after the query.
        if (!isWriteConflict(error)) throw error;
      }
    }),
  );
}

/** Deletes the audio and the transcript of a deleted meeting. */
export async function deleteMeetingContent(
  { firestore, mediaStore }: Pick<MeetingDependencies, 'firestore' | 'mediaStore'>,
  meeting: Meeting,
): Promise<void> {
  const repository = new UserRepository(firestore, meeting.userId);
  const segments = await repository.queryRecords(buildTranscriptQuery(meeting.id));
  await Promise.all([
    ...meeting.audioKeys.map((key) => mediaStore.delete(key)),
    ...segments.map(({ id }) => repository.getRef('transcriptSegments', id).delete()),
  ]);
}
