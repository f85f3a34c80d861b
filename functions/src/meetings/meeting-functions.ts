import { onDocumentDeleted } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { processMeetingRequestSchema } from '@core/api/meeting';

import { defineUserCallable } from '../common/callable';

import { deleteMeetingContent, failExpiredMeetingRuns } from './meeting-cleanup';
import type { MeetingDependencies } from './meeting-dependencies';
import { MEETING_RUN_TIMEOUT_MIN } from './meeting-run';
import { processMeeting } from './process-meeting';

export function createMeetingFunctions(getDependencies: () => MeetingDependencies): object {
  return {
    // A run holds its audio file in memory, so an instance takes few.
    processMeeting: defineUserCallable(
      getDependencies,
      processMeetingRequestSchema,
      processMeeting,
      { timeoutSeconds: MEETING_RUN_TIMEOUT_MIN * 60, memory: '1GiB', concurrency: 2 },
    ),
    failExpiredMeetingRuns: onSchedule('every 2 minutes', () =>
      failExpiredMeetingRuns(getDependencies()),
    ),
    deleteMeetingContent: onDocumentDeleted(
      { document: 'users/{userId}/meetings/{meetingId}', retry: true },
      ({ data }) => deleteMeetingContent(getDependencies(), data?.data()),
    ),
  };
}
