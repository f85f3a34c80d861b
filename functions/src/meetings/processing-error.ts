import type { MeetingError } from '@core/records/meeting';

/** Ends a run. `code` is stored on the meeting and selects the message that its owner sees. */
export class ProcessingError extends Error {
  constructor(
    readonly code: MeetingError,
    message: string,
  ) {
    super(message);
  }
}
