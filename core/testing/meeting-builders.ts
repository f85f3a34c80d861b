import { buildNewMeeting, type Meeting } from '../records/meeting';

import { TEST_NOW, TEST_USER_ID } from './builders';

export function buildMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    ...buildNewMeeting({ id: 'meeting-1', userId: TEST_USER_ID, createdAt: TEST_NOW }),
    durationSec: 60,
    status: 'uploading',
    ...overrides,
  };
}
