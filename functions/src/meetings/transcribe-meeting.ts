import { pMapIterable } from 'p-map';

import { buildTranscriptQuery } from '@core/queries/meetings';
import type { Language } from '@core/records/fields';
import type { Meeting, TranscriptLine } from '@core/records/meeting';

import { type AudioSegment, readAudioSegments } from './audio-segments';
import type { MeetingDependencies } from './meeting-dependencies';
import type { MeetingRun } from './meeting-run';
import { ProcessingError } from './processing-error';
import { filterSpokenLines } from './spoken-lines';
import type { Transcriber } from './transcriber';

const TRANSCRIPTION_CONCURRENCY = 3;
/** This many failures indicate an outage, so the remaining segments are left for Retry. */
const MAX_FAILED_SEGMENT_COUNT = 3;
/** The remainder of the progress bar is the summary. */
const TRANSCRIPTION_PROGRESS_FRACTION = 0.9;

interface Transcript {
  lines: TranscriptLine[];
  /** Measured from the audio. */
  durationSec: number;
}

/** Returns null when the transcriber fails. */
async function transcribeSegment(
  transcriber: Transcriber,
  segment: AudioSegment,
  language: Language,
): Promise<TranscriptLine[] | null> {
  const result = await transcriber.transcribeAudio({ audio: await segment.buildFile(), language });
  if (!result.ok) return null;
  return filterSpokenLines(result.lines).map(({ startSec, text }) => ({
    startSec: Math.round(segment.startSec + startSec),
    text,
  }));
}

/** Transcribes and saves each segment that no earlier run saved. */
export async function transcribeMeeting(
  { mediaStore, transcriber, getNow }: MeetingDependencies,
  run: MeetingRun,
  meeting: Meeting,
  language: Language,
): Promise<Transcript> {
  const { id: meetingId, userId } = meeting;
  const savedSegments = await run.repository.queryRecords(buildTranscriptQuery(meetingId));
  const savedLines = new Map(savedSegments.map(({ index, lines }) => [index, lines]));
  const results = pMapIterable(
    readAudioSegments(mediaStore, meeting.audioKeys),
    async (segment) => ({
      ...segment,
      lines:
        savedLines.get(segment.index) ?? (await transcribeSegment(transcriber, segment, language)),
    }),
    { concurrency: TRANSCRIPTION_CONCURRENCY },
  );

  const transcript: Transcript = { lines: [], durationSec: 0 };
  const failedIndexes: number[] = [];
  for await (const { index, durationSec, lines } of results) {
    if (lines === null) {
      failedIndexes.push(index);
      if (failedIndexes.length === MAX_FAILED_SEGMENT_COUNT) break;
      continue;
    }
    transcript.lines.push(...lines);
    transcript.durationSec += durationSec;
    if (savedLines.has(index)) continue;
    const progress =
      Math.min(transcript.durationSec / meeting.durationSec, 1) * TRANSCRIPTION_PROGRESS_FRACTION;
    await run.saveSegment(
      { id: `${meetingId}-${index}`, userId, createdAt: getNow(), meetingId, index, lines },
      progress,
    );
  }

  if (failedIndexes.length > 0)
    throw new ProcessingError('transcription', `Segments ${failedIndexes.join(', ')} failed`);
  return transcript;
}
