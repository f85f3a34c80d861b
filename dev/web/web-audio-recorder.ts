import type { FileStore } from '@/services/files/file-store';
import type {
  AudioRecorder,
  CapturedAudio,
  CaptureOptions,
  CaptureResult,
} from '@/services/recorder/audio-recorder';

import { buildSampleAudio } from '../fakes/sample-audio';

import { createPreviewPermission } from './preview-permission';
import { getPreviewSettingKey, readPreviewSetting } from './preview-settings';

const TICK_INTERVAL_MS = 100;
const MIN_FILE_DURATION_SEC = 1;
/** Survives a reload, as a phone's partly written file survives a kill. */
const ELAPSED_STORAGE_KEY = 'recorder.elapsedSec';

interface Session extends CaptureOptions {
  captureId: string;
  startedAtMs: number;
  timer: ReturnType<typeof setInterval>;
}

function readElapsedSec(): number {
  return Number(localStorage.getItem(ELAPSED_STORAGE_KEY));
}

function takeSkippedSec(): number {
  const skippedSec = Number(readPreviewSetting('recorderSkipSec'));
  localStorage.removeItem(getPreviewSettingKey('recorderSkipSec'));
  return skippedSec;
}

/**
 * Records a sample tone in the phone's audio format, which browsers cannot encode. The preview
 * setting `recorder` simulates `storage-full`, `foreground-only` or `interrupted`, and
 * `recorderSkipSec` advances a running capture.
 */
export function createWebAudioRecorder(files: FileStore): AudioRecorder {
  let session: Session | null = null;

  async function writeAudio(captureId: string): Promise<CapturedAudio> {
    const durationSec = Math.max(readElapsedSec(), MIN_FILE_DURATION_SEC);
    await files.moveFile(URL.createObjectURL(new Blob([buildSampleAudio(durationSec)])), captureId);
    return { paths: [captureId], durationSec };
  }

  async function endCapture(reason: CaptureResult['reason']): Promise<void> {
    if (!session) return;
    const { captureId, timer, onEnd } = session;
    session = null;
    clearInterval(timer);
    onEnd({ ...(await writeAudio(captureId)), reason });
  }

  function advanceCapture(): void {
    if (!session) return;
    session.startedAtMs -= takeSkippedSec() * 1000;
    const elapsedSec = Math.min((Date.now() - session.startedAtMs) / 1000, session.maxDurationSec);
    localStorage.setItem(ELAPSED_STORAGE_KEY, String(elapsedSec));
    if (elapsedSec === session.maxDurationSec) void endCapture('completed');
    else if (readPreviewSetting('recorder') === 'interrupted') void endCapture('interrupted');
  }

  return {
    ...createPreviewPermission('microphone'),
    async startCapture(options) {
      const simulation = readPreviewSetting('recorder');
      if (simulation === 'storage-full') return { ok: false, error: simulation };
      const captureId = `recordings/${crypto.randomUUID()}.aac`;
      localStorage.removeItem(ELAPSED_STORAGE_KEY);
      session = {
        ...options,
        captureId,
        startedAtMs: Date.now(),
        timer: setInterval(advanceCapture, TICK_INTERVAL_MS),
      };
      return {
        ok: true,
        capture: { id: captureId, isBackgroundAllowed: simulation !== 'foreground-only' },
      };
    },
    stopCapture: () => endCapture('requested'),
    getStatus: () =>
      session && { durationSec: readElapsedSec(), level: 0.15 + Math.random() * 0.85 },
    recoverCapture: writeAudio,
  };
}
