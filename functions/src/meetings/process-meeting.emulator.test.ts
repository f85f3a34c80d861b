import type { Meeting } from '@core/records/meeting';
import { TEST_NOW } from '@core/testing/builders';

import { buildSampleAudio } from '../../../dev/fakes/sample-audio';
import { seedUploadedMeeting } from '../../../dev/seed/meetings';
import type { LoopbackServer } from '../../../dev/testing/loopback-server';
import {
  buildMeetingDependencies,
  startMediaServer,
} from '../../../dev/testing/meeting-dependencies';
import {
  createTestUser,
  listRecords,
  seedUsage,
  type TestUser,
} from '../../../dev/testing/test-user';

import type { MeetingDependencies } from './meeting-dependencies';
import { processMeeting } from './process-meeting';
import { ProcessingError } from './processing-error';

jest.mock('firebase-functions/logger');

const AUDIO = buildSampleAudio(8);
const HELLO = { ok: true, lines: [{ startSec: 2, text: 'Hello.' }] };

let mediaServer: LoopbackServer;
let dependencies: MeetingDependencies;
let user: TestUser;
let transcribeAudio: jest.SpyInstance;
let summarizeTranscript: jest.SpyInstance;

async function runProcessing(): Promise<Meeting | null> {
  await processMeeting(dependencies, user.userId, { meetingId: 'meeting-1' });
  return user.repository.getRecord('meetings', 'meeting-1');
}

function getMeetingRef() {
  return user.repository.getRef('meetings', 'meeting-1');
}

beforeAll(async () => {
  mediaServer = await startMediaServer();
});

beforeEach(async () => {
  user = await createTestUser();
  dependencies = { ...buildMeetingDependencies(mediaServer), getNow: () => TEST_NOW };
  transcribeAudio = jest.spyOn(dependencies.transcriber, 'transcribeAudio');
  summarizeTranscript = jest.spyOn(dependencies.meetingSummarizer, 'summarizeTranscript');
});

afterAll(() => mediaServer.close());

describe('a successful run', () => {
  it('stores the notes and a title', async () => {
    await seedUploadedMeeting(user);
    const notes = {
      title: 'Launch',
      summary: 'It moves.',
      keyPoints: ['Beta'],
      decisions: ['Move'],
      todos: ['Test'],
    };
    summarizeTranscript.mockResolvedValue(notes);

    expect(await runProcessing()).toMatchObject({
      ...notes,
      status: 'ready',
      error: null,
      leaseExpiresAt: null,
    });
  });

  it('keeps a title that the owner sets during the run', async () => {
    await seedUploadedMeeting(user);
    transcribeAudio.mockImplementationOnce(async () => {
      await getMeetingRef().update({ title: 'Mine' });
      return HELLO;
    });

    expect(await runProcessing()).toMatchObject({ title: 'Mine' });
  });

  it("writes in the user's language", async () => {
    user = await createTestUser({ language: 'ko' });
    await seedUploadedMeeting(user);

    expect(await runProcessing()).toMatchObject({ title: '예시: 출시 계획 회의' });
  });

  it('counts timestamps from the start of the meeting across files', async () => {
    await seedUploadedMeeting(user, {}, [AUDIO, AUDIO]);
    transcribeAudio.mockResolvedValue(HELLO);

    await runProcessing();

    expect(await listRecords(user, 'transcriptSegments')).toMatchObject([
      { index: 0, lines: [{ startSec: 2 }] },
      { index: 1, lines: [{ startSec: 10 }] },
    ]);
  });

  it('replaces an estimated duration with the measured one', async () => {
    await seedUploadedMeeting(user, { durationSec: 20 }, [AUDIO, AUDIO]);

    expect(await runProcessing()).toMatchObject({ durationSec: 16 });
  });

  it('skips an unreadable file among readable ones', async () => {
    await seedUploadedMeeting(user, {}, [new Uint8Array(500), AUDIO]);

    expect(await runProcessing()).toMatchObject({ status: 'ready', durationSec: 8 });
  });

  it('transcribes at most three segments at a time', async () => {
    await seedUploadedMeeting(user, { durationSec: 960 });
    const activeCounts: number[] = [];
    let activeCount = 0;
    transcribeAudio.mockImplementation(async () => {
      activeCounts.push(++activeCount);
      await getMeetingRef().get();
      activeCount -= 1;
      return HELLO;
    });

    await runProcessing();

    expect(Math.max(...activeCounts)).toBe(3);
  });

  it('reports silence as no speech, without notes', async () => {
    await seedUploadedMeeting(user);
    transcribeAudio.mockResolvedValue({
      ok: true,
      lines: [{ startSec: 0, text: '[BLANK_AUDIO]' }],
    });

    expect(await runProcessing()).toMatchObject({
      status: 'ready',
      error: 'no-speech',
      title: '',
      summary: null,
    });
  });

  it('keeps a Korean transcript of over 1 MiB out of the meeting document', async () => {
    await seedUploadedMeeting(user, {}, Array(36).fill(AUDIO));
    transcribeAudio.mockResolvedValue({
      ok: true,
      lines: Array(100).fill({ startSec: 0, text: '회의'.repeat(50) }),
    });

    const meeting = await runProcessing();

    expect(
      Buffer.byteLength(JSON.stringify(await listRecords(user, 'transcriptSegments'))),
    ).toBeGreaterThan(1_048_576);
    expect(Buffer.byteLength(JSON.stringify(meeting))).toBeLessThan(5_000);
  });
});

describe('a failed segment', () => {
  beforeEach(async () => {
    await seedUploadedMeeting(user, {}, [AUDIO, AUDIO, AUDIO]);
    transcribeAudio
      .mockResolvedValueOnce(HELLO)
      .mockResolvedValueOnce({ ok: false })
      .mockResolvedValueOnce(HELLO);
  });

  it('fails the meeting', async () => {
    expect(await runProcessing()).toMatchObject({ status: 'failed', error: 'transcription' });
  });

  it('is the only one that Retry transcribes', async () => {
    await runProcessing();
    transcribeAudio.mockResolvedValue({ ok: true, lines: [{ startSec: 0, text: 'Retried.' }] });

    expect(await runProcessing()).toMatchObject({ status: 'ready', durationSec: 24 });
    expect(summarizeTranscript).toHaveBeenCalledWith(['Hello.', 'Retried.', 'Hello.'], 'en');
  });
});

describe('a failed summary', () => {
  beforeEach(async () => {
    await seedUploadedMeeting(user);
    summarizeTranscript.mockRejectedValueOnce(new ProcessingError('summary', 'Completion failed'));
  });

  it('fails the meeting', async () => {
    expect(await runProcessing()).toMatchObject({ status: 'failed', error: 'summary' });
  });

  it('is retried without transcribing again', async () => {
    await runProcessing();

    expect(await runProcessing()).toMatchObject({ status: 'ready', error: null, durationSec: 60 });
    expect(transcribeAudio).toHaveBeenCalledTimes(1);
  });
});

describe('other failures', () => {
  it('stops sending segments during an outage', async () => {
    await seedUploadedMeeting(user, {}, Array(20).fill(AUDIO));
    transcribeAudio.mockResolvedValue({ ok: false });

    await runProcessing();

    expect(transcribeAudio.mock.calls.length).toBeLessThanOrEqual(6);
  });

  it('recovers from a failed download on Retry', async () => {
    await seedUploadedMeeting(user);
    jest
      .spyOn(dependencies.mediaStore, 'getUrl')
      .mockResolvedValueOnce(`${mediaServer.url}/missing.aac`);

    expect([await runProcessing(), await runProcessing()]).toMatchObject([
      { status: 'failed', error: 'audio' },
      { status: 'ready' },
    ]);
  });

  it('fails when no file is readable', async () => {
    await seedUploadedMeeting(user, {}, [new Uint8Array(500)]);

    expect(await runProcessing()).toMatchObject({ status: 'failed', error: 'audio' });
  });

  it('fails at the daily limit', async () => {
    await seedUploadedMeeting(user);
    await seedUsage(user, '2027-03-10', { meetingRunCount: 50 });

    expect(await runProcessing()).toMatchObject({ status: 'failed', error: 'daily-limit' });
  });

  it("does not find another user's meeting", async () => {
    await seedUploadedMeeting(await createTestUser());

    await expect(runProcessing()).rejects.toMatchObject({ code: 'not-found' });
  });
});
