import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { ProcessMeetingRequest, ProcessMeetingResponse } from '@core/api/meeting';
import { type Meeting, type MeetingError, toMeetingDuration } from '@core/records/meeting';

import { reserveQuota } from '../common/quota';
import { UserRepository } from '../common/repository';

import type { MeetingDependencies } from './meeting-dependencies';
import { MeetingRun, type RunResult } from './meeting-run';
import { ProcessingError } from './processing-error';
import { transcribeMeeting } from './transcribe-meeting';

async function generateNotes(
  dependencies: MeetingDependencies,
  run: MeetingRun,
  meeting: Meeting,
): Promise<RunResult> {
  const profile = await run.repository.getProfile();
  await reserveQuota(run.repository, profile, 'meetingRunCount', dependencies.getNow());

  const { lines, durationSec } = await transcribeMeeting(
    dependencies,
    run,
    meeting,
    profile.language,
  );
  const result: RunResult = {
    status: 'ready',
    progress: 1,
    durationSec: toMeetingDuration(durationSec),
  };
  if (lines.length === 0) return { ...result, error: 'no-speech' };

  const texts = lines.map((line) => line.text);
  const notes = await dependencies.meetingSummarizer.summarizeTranscript(texts, profile.language);
  return { ...result, ...notes };
}

function getErrorCode(error: unknown): MeetingError {
  if (error instanceof ProcessingError) return error.code;
  if (error instanceof HttpsError && error.code === 'resource-exhausted') return 'daily-limit';
  return 'interrupted';
}

/** Takes a meeting to `ready` or `failed`. Calling it again continues from the saved segments. */
export async function processMeeting(
  dependencies: MeetingDependencies,
  userId: string,
  { meetingId }: ProcessMeetingRequest,
): Promise<ProcessMeetingResponse> {
  const repository = new UserRepository(dependencies.firestore, userId);
  const run = new MeetingRun(repository, meetingId, dependencies.getNow);
  const { meeting, isClaimed } = await run.claimLease();
  if (!isClaimed) return { status: meeting.status };

  const result = await generateNotes(dependencies, run, meeting).catch(
    (error: unknown): RunResult => {
      logger.warn(`Processing of meeting ${meetingId} failed`, error);
      return { status: 'failed', error: getErrorCode(error) };
    },
  );
  await run.saveResult(result);
  return { status: result.status };
}
