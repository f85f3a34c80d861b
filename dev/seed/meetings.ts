import { buildMediaKey } from '@core/records/media-key';
import type { Meeting } from '@core/records/meeting';
import { addLocalDays, toInstant } from '@core/scheduling/local-time';
import { buildMeeting } from '@core/testing/meeting-builders';

import { diskMediaStore } from '../fakes/disk-media-store';
import { buildSampleAudio } from '../fakes/sample-audio';
import { SAMPLE_MEETING, type SampleMeeting } from '../fakes/sample-meeting';
import { seedRecords, type TestUser } from '../testing/test-user';

import type { SeedContext } from './seed-context';

const LINE_DURATION_SEC = 9;

const FAILED_MEETING_TITLES = { en: 'Call with the landlord', ko: '집주인과 통화' };

const BOOK_CLUB = {
  en: {
    transcript: [
      'Did everyone get to the last chapter this time?',
      'I did, and I still can’t decide whether she should have gone back.',
      'For me the letters were the best part.',
      'Let’s pick something shorter next. Short stories, maybe?',
      'Yes, please.',
    ],
    notes: {
      title: 'Book club',
      summary:
        'Opinions split over the ending, and the letters were a favourite. Next up is a book of short stories.',
      keyPoints: ['The ending divided the group.', 'The chapters told in letters stood out.'],
      decisions: ['Read short stories next.'],
      todos: [],
    },
  },
  ko: {
    transcript: [
      '이번에는 다들 마지막 장까지 읽으셨어요?',
      '네, 그런데 주인공이 돌아간 게 맞는지는 아직도 모르겠어요.',
      '저는 편지 나오는 부분이 제일 좋았어요.',
      '다음에는 짧은 걸로 해요. 단편집 어때요?',
      '좋아요.',
    ],
    notes: {
      title: '독서 모임',
      summary:
        '결말을 두고 의견이 갈렸고, 편지 부분이 좋았다는 이야기가 나왔어요. 다음에는 단편집을 읽어요.',
      keyPoints: ['결말에 대한 생각이 서로 달랐어요.', '편지로 쓰인 장이 인상 깊었어요.'],
      decisions: ['다음 책은 단편집으로 해요.'],
      todos: [],
    },
  },
};

/** Creates a meeting whose audio is in the media store, so that it can be processed. */
export async function seedUploadedMeeting(
  user: TestUser,
  overrides: Partial<Meeting> = {},
  audioFiles?: Uint8Array[],
): Promise<Meeting> {
  const meeting = buildMeeting({ ...overrides, userId: user.userId });
  for (const [index, audio] of (audioFiles ?? [buildSampleAudio(meeting.durationSec)]).entries()) {
    const key = buildMediaKey(user.userId, 'audio', `${meeting.id}-${index}.aac`);
    await diskMediaStore.put(key, audio, 'audio/aac');
    meeting.audioKeys.push(key);
  }
  await seedRecords(user, 'meetings', [meeting]);
  return meeting;
}

export async function seedReadyMeeting(
  user: TestUser,
  { notes, transcript }: SampleMeeting,
  overrides: Partial<Meeting> = {},
): Promise<void> {
  const meeting = buildMeeting({ ...notes, status: 'ready', progress: 1, ...overrides });
  const { id: meetingId, userId, createdAt } = meeting;
  const lines = transcript.map((text, index) => ({ startSec: index * LINE_DURATION_SEC, text }));
  await seedRecords(user, 'meetings', [meeting]);
  await seedRecords(user, 'transcriptSegments', [
    { id: `${meetingId}-0`, userId, createdAt, meetingId, index: 0, lines },
  ]);
}

export async function seedMeetings({
  user,
  language,
  timeZone,
  today,
}: SeedContext): Promise<void> {
  function buildTiming(dayOffset: number, time: string, durationMin: number): Partial<Meeting> {
    const startedAt = toInstant(addLocalDays(today, dayOffset), time, timeZone);
    return { createdAt: startedAt, startedAt, durationSec: durationMin * 60 };
  }

  await seedReadyMeeting(user, SAMPLE_MEETING[language], {
    id: 'launch-planning',
    ...buildTiming(-1, '15:00', 48),
  });
  await seedUploadedMeeting(user, {
    id: 'landlord-call',
    title: FAILED_MEETING_TITLES[language],
    status: 'failed',
    error: 'transcription',
    ...buildTiming(-7, '11:30', 9),
  });
  await seedReadyMeeting(user, BOOK_CLUB[language], {
    id: 'book-club',
    ...buildTiming(-10, '19:00', 72),
  });
}
