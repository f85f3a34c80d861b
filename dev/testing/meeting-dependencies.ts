import { existsSync, readFileSync } from 'node:fs';

import type { MeetingDependencies } from '../../functions/src/meetings/meeting-dependencies';
import { emulatorDependencies } from '../admin-app';
import { diskMediaStore, getMediaPath } from '../fakes/disk-media-store';
import { fakeMeetingSummarizer } from '../fakes/fake-meeting-summarizer';
import { fakeTranscriber } from '../fakes/fake-transcriber';

import { type LoopbackServer, startLoopbackServer } from './loopback-server';

/** Serves the files of `diskMediaStore` at `/<key>`, without the Functions emulator. */
export function startMediaServer(): Promise<LoopbackServer> {
  return startLoopbackServer(({ url }) => {
    const path = getMediaPath(url.slice(1));
    return existsSync(path) ? { body: readFileSync(path) } : { status: 404 };
  });
}

/** Dependencies for running the meeting handlers in the calling process. */
export function buildMeetingDependencies(mediaServer: LoopbackServer): MeetingDependencies {
  return {
    ...emulatorDependencies,
    mediaStore: { ...diskMediaStore, getUrl: async (key) => `${mediaServer.url}/${key}` },
    transcriber: { ...fakeTranscriber },
    meetingSummarizer: { ...fakeMeetingSummarizer },
  };
}
