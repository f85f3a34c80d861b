import {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { MAX_SEGMENT_DURATION_SEC } from '@core/limits';

// Transcription servers reject a clip that is too short to hold a word.
const MIN_AUDIO_DURATION_SEC = 0.2;

export interface AudioClip {
  durationSec: number;
  /** Copies the clip's AAC frames into an `.m4a` file without decoding them. */
  buildFile(): Promise<ArrayBuffer>;
}

async function muxPackets(
  packets: EncodedPacket[],
  decoderConfig: AudioDecoderConfig,
): Promise<ArrayBuffer> {
  // With its index first, the file can be decoded from a pipe.
  const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();

  let timestamp = 0;
  for (const packet of packets) {
    await source.add(packet.clone({ timestamp }), { decoderConfig });
    timestamp += packet.duration;
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('BufferTarget has no buffer after finalize()');
  return output.target.buffer;
}

function createClip(packets: EncodedPacket[], decoderConfig: AudioDecoderConfig): AudioClip {
  return {
    durationSec: packets.reduce((sum, packet) => sum + packet.duration, 0),
    buildFile: () => muxPackets(packets, decoderConfig),
  };
}

/**
 * Splits an ADTS or MP4 file of AAC audio into clips of equal length, so that the last is never a
 * fragment. A truncated ADTS file yields its complete frames; any other content yields nothing.
 */
export async function* splitAudio(bytes: Uint8Array): AsyncGenerator<AudioClip> {
  const input = new Input({ formats: [MP4, ADTS], source: new BufferSource(bytes) });
  // The bytes are in memory, so this fails only when they are malformed.
  const track = await input.getPrimaryAudioTrack().catch(() => null);
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) return;
  const durationSec = await track.computeDuration();
  if (durationSec < MIN_AUDIO_DURATION_SEC) return;

  const clipDurationSec = durationSec / Math.ceil(durationSec / MAX_SEGMENT_DURATION_SEC);
  let clipEndSec = clipDurationSec;
  let packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (packet.timestamp >= clipEndSec) {
      yield createClip(packets, decoderConfig);
      clipEndSec += clipDurationSec;
      packets = [];
    }
    packets.push(packet);
  }
  yield createClip(packets, decoderConfig);
}
