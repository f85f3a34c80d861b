import { z } from 'zod';

import { idSchema } from '../records/fields';
import type { Meeting } from '../records/meeting';

export const processMeetingRequestSchema = z.object({ meetingId: idSchema });
export type ProcessMeetingRequest = z.infer<typeof processMeetingRequestSchema>;

export interface ProcessMeetingResponse {
  /** `processing` means that another call is running. */
  status: Meeting['status'];
}

export interface MeetingCallables {
  processMeeting: { request: ProcessMeetingRequest; response: ProcessMeetingResponse };
}
