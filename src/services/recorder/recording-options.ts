import { AudioQuality, IOSOutputFormat, type RecordingOptions } from 'expo-audio';

const AAC_SAMPLES_PER_FRAME = 1024;
const ADTS_HEADER_SIZE_BYTES = 7;

/** AAC in ADTS frames: unlike `.m4a`, the file stays readable when the app is killed while writing. */
export const RECORDING_OPTIONS: Omit<RecordingOptions, 'web'> = {
  // The default is the cache directory, which the system can purge.
  directory: 'document',
  extension: '.aac',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
};

export const RECORDED_BYTES_PER_SEC =
  RECORDING_OPTIONS.bitRate / 8 +
  (RECORDING_OPTIONS.sampleRate / AAC_SAMPLES_PER_FRAME) * ADTS_HEADER_SIZE_BYTES;
