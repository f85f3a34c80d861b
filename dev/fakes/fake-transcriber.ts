import { BufferSource, Input, MP4 } from 'mediabunny';

import type { Transcriber } from '../../functions/src/meetings/transcriber';

import { SAMPLE_MEETING } from './sample-meeting';

const NOTICES = {
  en: 'This is a sample transcript, because no transcription server is set.',
  ko: '음성 인식 서버가 설정되지 않아 예시 대화를 보여 드려요.',
};

/** Rejects unless `audio` is a valid `.m4a` file. */
export function measureAudioDuration(audio: ArrayBuffer | Uint8Array): Promise<number> {
  return new Input({ formats: [MP4], source: new BufferSource(audio) }).computeDuration();
}

/** Spreads a sample conversation over the duration of the audio. */
export const fakeTranscriber: Transcriber = {
  async transcribeAudio({ audio, language }) {
    const texts = [NOTICES[language], ...SAMPLE_MEETING[language].transcript];
    const lineDurationSec = (await measureAudioDuration(audio)) / texts.length;
    return {
      ok: true,
      lines: texts.map((text, index) => ({ startSec: index * lineDurationSec, text })),
    };
  },
};
