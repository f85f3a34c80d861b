import * as logger from 'firebase-functions/logger';

import { MAX_MEETING_DURATION_SEC } from '@core/limits';

import type { MediaStore } from '../media/media-store';

import { ProcessingError } from './processing-error';
import { type AudioClip, splitAudio } from './split-audio';

const DOWNLOAD_TIMEOUT_MS = 2 * 60 * 1000;

export interface AudioSegment extends AudioClip {
  index: number;
  /** The offset from the start of the meeting. */
  startSec: number;
}

// Read whole, because the signed URL would expire while a long file is being transcribed.
async function downloadAudio(mediaStore: MediaStore, key: string): Promise<Uint8Array> {
  const response = await fetch(await mediaStore.getUrl(key), {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new ProcessingError('audio', `GET ${key} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Yields a meeting's segments in order, up to the duration limit. Every run yields the same ones. */
export async function* readAudioSegments(
  mediaStore: MediaStore,
  audioKeys: string[],
): AsyncGenerator<AudioSegment> {
  let index = 0;
  let startSec = 0;
  for (const key of audioKeys) {
    const firstIndex = index;
    for await (const clip of splitAudio(await downloadAudio(mediaStore, key))) {
      yield { ...clip, index, startSec };
      index += 1;
      startSec += clip.durationSec;
      if (startSec >= MAX_MEETING_DURATION_SEC) return;
    }
    if (index === firstIndex) logger.warn('Skipped a file without readable audio', { key });
  }
  if (index === 0)
    throw new ProcessingError('audio', `None of ${audioKeys.length} audio files is readable`);
}
