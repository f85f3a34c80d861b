import { buildTranscriptQuery } from '@core/queries/meetings';
import { meetingSchema } from '@core/records/meeting';

import type { BaseDependencies } from '../common/dependencies';
import { UserRepository } from '../common/repository';
import { ignoreWriteConflict } from '../common/write-conflict';

import type { MeetingDependencies } from './meeting-dependencies';

const MAX_EXPIRED_RUN_COUNT = 200;

// Only fields that the rules validate fully, so that no malformed meeting can keep its audio.
const deletedMeetingSchema = meetingSchema.pick({ id: true, userId: true, audioKeys: true });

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

  // A conflict means that the meeting was retried, renamed or deleted after the query.
  await Promise.all(
    snapshot.docs.map(({ ref, updateTime }) =>
      ref.update(patch, { lastUpdateTime: updateTime }).catch(ignoreWriteConflict),
    ),
  );
}

/** Deletes the audio and the transcript of a deleted meeting. */
export async function deleteMeetingContent(
  { firestore, mediaStore }: Pick<MeetingDependencies, 'firestore' | 'mediaStore'>,
  document: unknown,
): Promise<void> {
  const meeting = deletedMeetingSchema.parse(document);
  const repository = new UserRepository(firestore, meeting.userId);
  const segments = await repository.queryRecords(buildTranscriptQuery(meeting.id));
  await Promise.all([
    ...meeting.audioKeys.map((key) => mediaStore.delete(key)),
    ...segments.map(({ id }) => repository.getRef('transcriptSegments', id).delete()),
  ]);
}
