import { measureAudioDuration } from '../../../dev/fakes/fake-transcriber';
import { buildSampleAudio } from '../../../dev/fakes/sample-audio';

import { type AudioClip, splitAudio } from './split-audio';

async function listClips(bytes: Uint8Array): Promise<AudioClip[]> {
  const clips = [];
  for await (const clip of splitAudio(bytes)) clips.push(clip);
  return clips;
}

async function listDurations(bytes: Uint8Array): Promise<number[]> {
  return (await listClips(bytes)).map((clip) => Math.round(clip.durationSec));
}

it.each([
  [8, [8]],
  [299, [299]],
  [302, [151, 151]],
  [720, [240, 240, 240]],
])('splits %i s into clips of %j s', async (durationSec, expectedDurations) => {
  expect(await listDurations(buildSampleAudio(durationSec))).toEqual(expectedDurations);
});

it('builds an .m4a file that holds only its own clip', async () => {
  const [, secondClip] = await listClips(buildSampleAudio(320));

  expect(await measureAudioDuration(await secondClip.buildFile())).toBeCloseTo(160, 0);
});

it('reads a file that was cut off in the middle of a frame', async () => {
  expect(await listDurations(buildSampleAudio(8).slice(0, -100))).toEqual([8]);
});

it('reads AAC in an MP4 container', async () => {
  const [clip] = await listClips(buildSampleAudio(8));

  expect(await listDurations(new Uint8Array(await clip.buildFile()))).toEqual([8]);
});

it('yields nothing for a truncated MP4 file', async () => {
  const [clip] = await listClips(buildSampleAudio(8));

  expect(await listClips(new Uint8Array(await clip.buildFile()).slice(0, 200))).toEqual([]);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a file that is not audio', new TextEncoder().encode('not audio '.repeat(100))],
  ['audio too short to hold a word', buildSampleAudio(0.13)],
])('yields nothing for %s', async (_description, bytes) => {
  expect(await listClips(bytes)).toEqual([]);
});
