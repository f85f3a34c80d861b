import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createExpoPermission } from '../expo-permission';

import type { AudioRecorder } from './audio-recorder';
import { isStorageFull, readCapturedAudio } from './capture-files';
import { CaptureSession } from './capture-session';
import { type NativeRecording, openRecorder } from './native-recorder';

async function openRecorderWithFallback(maxDurationSec: number): Promise<NativeRecording> {
  try {
    return await openRecorder(maxDurationSec, true);
  } catch (error) {
    if (Platform.OS !== 'android') throw error;
    // expo-audio refuses its foreground service when notifications are denied on Android 13+.
    return openRecorder(maxDurationSec, false);
  }
}

export function createExpoAudioRecorder(): AudioRecorder {
  let session: CaptureSession | null = null;

  return {
    ...createExpoPermission({
      getResponse: getRecordingPermissionsAsync,
      requestResponse: requestRecordingPermissionsAsync,
    }),
    async startCapture({ maxDurationSec, onEnd }) {
      if (isStorageFull()) return { ok: false, error: 'storage-full' };
      try {
        const recording = await openRecorderWithFallback(maxDurationSec);
        session = new CaptureSession(recording, {
          maxDurationSec,
          onEnd(result) {
            session = null;
            onEnd(result);
          },
        });
        return { ok: true, capture: recording.capture };
      } catch {
        return { ok: false, error: 'failed' };
      }
    },
    stopCapture: async () => session?.end('requested'),
    getStatus: () => session?.readStatus() ?? null,
    recoverCapture: async (captureId) => readCapturedAudio(captureId),
  };
}
