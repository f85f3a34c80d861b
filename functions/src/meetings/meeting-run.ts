import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';

import type { Instant } from '@core/records/fields';
import type { Meeting, TranscriptSegment } from '@core/records/meeting';
import { addInstantMinutes } from '@core/scheduling/local-time';

import { readRecord, type UserRepository } from '../common/repository';

/** The longest timeout that a callable can have. */
export const MEETING_RUN_TIMEOUT_MIN = 60;
const LEASE_DURATION_MIN = 3;
const LEASE_RENEWAL_INTERVAL_MS = 60_000;

export type RunResult = Partial<Meeting> & { status: 'ready' | 'failed' };

/** Whether a run is processing `meeting`. A run that died stops renewing its lease. */
function hasActiveRun({ leaseExpiresAt }: Meeting, now: Instant): boolean {
  return leaseExpiresAt !== null && leaseExpiresAt > now;
}

function requireMeeting(snapshot: DocumentSnapshot): Meeting {
  const meeting = readRecord('meetings', snapshot);
  if (!meeting) throw new HttpsError('not-found', `Meeting ${snapshot.id} does not exist`);
  return meeting;
}

/**
 * One attempt to process a meeting. It stores its id on the document as `runId` and checks it in
 * every write, so it writes nothing once the meeting is deleted or another run has taken over.
 */
export class MeetingRun {
  private readonly runId = randomUUID();
  private readonly ref: DocumentReference;
  private readonly deadline: Instant;
  private renewalTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly repository: UserRepository,
    meetingId: string,
    private readonly getNow: () => Instant,
  ) {
    this.ref = repository.getRef('meetings', meetingId);
    this.deadline = addInstantMinutes(getNow(), MEETING_RUN_TIMEOUT_MIN);
  }

  /** Takes the lease and renews it until `saveResult`, unless the meeting is ready or has an active run. */
  async claimLease(): Promise<{ meeting: Meeting; isClaimed: boolean }> {
    const claim = await this.repository.firestore.runTransaction(async (transaction) => {
      const meeting = requireMeeting(await transaction.get(this.ref));
      const isClaimed = meeting.status !== 'ready' && !hasActiveRun(meeting, this.getNow());
      if (isClaimed)
        transaction.update(this.ref, { ...this.buildLease(), status: 'processing', error: null });
      return { meeting, isClaimed };
    });
    if (claim.isClaimed)
      this.renewalTimer = setInterval(() => this.renewLease(), LEASE_RENEWAL_INTERVAL_MS);
    return claim;
  }

  saveSegment(segment: TranscriptSegment, progress: number): Promise<void> {
    return this.commitPatch(() => ({ progress }), segment);
  }

  /** A title that the owner set, also during the run, takes precedence over `result.title`. */
  saveResult(result: RunResult): Promise<void> {
    clearInterval(this.renewalTimer);
    return this.commitPatch(({ title }) => ({
      ...result,
      title: title || (result.title ?? ''),
      leaseExpiresAt: null,
      runId: null,
    }));
  }

  private buildLease(): { runId: string; leaseExpiresAt: Instant } {
    const expiry = addInstantMinutes(this.getNow(), LEASE_DURATION_MIN);
    return { runId: this.runId, leaseExpiresAt: expiry < this.deadline ? expiry : this.deadline };
  }

  private async renewLease(): Promise<void> {
    try {
      await this.commitPatch(() => this.buildLease());
    } catch (error) {
      logger.warn(`Could not renew the lease of meeting ${this.ref.id}`, error);
    }
  }

  private commitPatch(
    buildPatch: (meeting: Meeting) => Partial<Meeting> & { runId?: string | null },
    segment?: TranscriptSegment,
  ): Promise<void> {
    return this.repository.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(this.ref);
      const meeting = requireMeeting(snapshot);
      if (snapshot.get('runId') !== this.runId) {
        throw new HttpsError(
          'aborted',
          `Run ${this.runId} lost the lease of meeting ${meeting.id}`,
        );
      }
      transaction.update(this.ref, buildPatch(meeting));
      if (segment)
        transaction.set(this.repository.getRef('transcriptSegments', segment.id), segment);
    });
  }
}
