// One ADTS frame of a 500 Hz tone in the recorder's format: AAC-LC, 16 kHz, mono, 32 kbit/s.
const FRAME_BASE64 =
  '//FgQCD//ADqNZiWaisSwkaxEJg2FgkEA2EAiEBuI6cN//4a//7ewldyWEjS/r7fHj7d3A7Ozs7YY4Y4Y4YtLU0p' +
  'jpalEZu37gwCIlgE4lAstgeQAigv8bi2mvgccpDGYsmslIyUjJNWzVsxZMWTFkxZMWTHHDHDHBnZ2dnZ2dnZ2cYV' +
  'vSgTgZ/6fT6fT6fTneeeeeeeeeeeeeeeeeeeMNMNMNMNnM7o9AWTDTDTDTDTDXnnnnnnnnnnnnte7Xu17te7Xu17' +
  'te4w0w0w0w0w3G122nBTDb7b7b7b7b7b7b7b7b7XnnnnnnnnnpxXR4KUAAAAAAAAAAAAAKAAAAAC+x7aQAAAAOA=';
const FRAME = Uint8Array.from(atob(FRAME_BASE64), (character) => character.charCodeAt(0));
const FRAME_DURATION_SEC = 1024 / 16_000;

/** Builds a playable AAC file of the size that a phone records in `durationSec`. */
export function buildSampleAudio(durationSec: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(Math.round(durationSec / FRAME_DURATION_SEC) * FRAME.length);
  for (let offset = 0; offset < bytes.length; offset += FRAME.length) bytes.set(FRAME, offset);
  return bytes;
}
