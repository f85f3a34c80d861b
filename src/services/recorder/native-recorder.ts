import { AudioModule, type AudioRecorder, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Capture } from './audio-recorder';
import { getCaptureId } from './capture-files';
import { RECORDING_OPTIONS } from './recording-options';

const KEEP_AWAKE_TAG = 'meeting-recording';

export interface NativeRecording {
  recorder: AudioRecorder;
  capture: Capture;
}

// No other module may set the mode: omitted flags reset, which stops a recording on iOS.
function setAudioMode(mode: {
  allowsRecording: boolean;
  allowsBackgroundRecording: boolean;
}): Promise<void> {
  // In any other interruption mode, audio played by another app would interrupt the recording.
  return setAudioModeAsync({ ...mode, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

/** Closes the file and releases the microphone. Never rejects, since the file is valid regardless. */
export async function closeRecorder(recorder: AudioRecorder): Promise<void> {
  await Promise.allSettled([recorder.stop()]);
  recorder.release();
  await Promise.allSettled([
    setAudioMode({ allowsRecording: false, allowsBackgroundRecording: false }),
    deactivateKeepAwake(KEEP_AWAKE_TAG),
  ]);
}

/** Starts recording to a new file. The native recorder stops itself after `maxDurationSec`. */
export async function openRecorder(
  maxDurationSec: number,
  isBackgroundAllowed: boolean,
): Promise<NativeRecording> {
  await setAudioMode({ allowsRecording: true, allowsBackgroundRecording: isBackgroundAllowed });
  // Unlike `prepareToRecordAsync`, the constructor takes the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    if (!isBackgroundAllowed) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: maxDurationSec });
    // iOS does not throw when another app or a call holds the microphone.
    if (!recorder.isRecording || !recorder.uri)
      throw new Error('record() did not start the recorder');
    return { recorder, capture: { id: getCaptureId(recorder.uri), isBackgroundAllowed } };
  } catch (error) {
    await closeRecorder(recorder);
    throw error;
  }
}
