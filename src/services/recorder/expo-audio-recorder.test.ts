import type { AudioRecorder, StartCaptureResult } from './audio-recorder';
import { createExpoAudioRecorder } from './expo-audio-recorder';
import { type FakeDevice, resetFakeDevice } from './testing/fake-native-audio';

function mockNativeModule(name: string): object {
  return jest.requireActual('./testing/fake-native-audio').NATIVE_MODULES[name];
}

jest.mock('expo-audio', () => mockNativeModule('expo-audio'));
jest.mock('expo-file-system', () => mockNativeModule('expo-file-system'));
jest.mock('expo-keep-awake', () => mockNativeModule('expo-keep-awake'));
jest.mock('react-native', () => mockNativeModule('react-native'));

const PATH = 'Audio/recording-1.aac';

let device: FakeDevice;
let recorder: AudioRecorder;
let onEnd: jest.Mock;

function setUpRecorder(platform: 'ios' | 'android'): void {
  jest.useFakeTimers();
  device = resetFakeDevice(platform);
  recorder = createExpoAudioRecorder();
  onEnd = jest.fn();
}

function startCapture(): Promise<StartCaptureResult> {
  return recorder.startCapture({ maxDurationSec: 10_800, onEnd });
}

async function recordFor(durationSec: number): Promise<void> {
  await startCapture();
  await device.advanceTime(durationSec);
}

afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => setUpRecorder(platform));

  it('acceptance check 10: two minutes open and one locked record three minutes', async () => {
    await recordFor(120);

    await device.setAppState('background');
    await device.advanceTime(60);
    await device.setAppState('active');
    await recorder.stopCapture();

    expect(onEnd.mock.calls).toEqual([[{ reason: 'requested', paths: [PATH], durationSec: 180 }]]);
  });

  it('stops at three hours without JavaScript timers', async () => {
    await startCapture();
    jest.clearAllTimers();

    await device.advanceTime(11_000);

    expect(onEnd).toHaveBeenCalledWith({ reason: 'completed', paths: [PATH], durationSec: 10_800 });
  });

  it.each([
    [-160, 0],
    [-27.5, 0.5],
    [0, 1],
    [undefined, 0],
  ])('reports %s dB as the level %d', async (meteringDb, expectedLevel) => {
    await startCapture();

    device.meteringDb = meteringDb;

    expect(recorder.getStatus()?.level).toBe(expectedLevel);
  });

  it('stays stopped when a call ends', async () => {
    await recordFor(30);
    await recorder.stopCapture();

    device.startCall();
    device.endCall('appends');

    expect(device.recorders).toMatchObject([{ isRecording: false }]);
  });

  it('ends once when stopped twice', async () => {
    await recordFor(30);

    await Promise.all([recorder.stopCapture(), recorder.stopCapture()]);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('recovers the audio after the app is killed', async () => {
    await recordFor(90);

    expect(await createExpoAudioRecorder().recoverCapture(PATH)).toEqual({
      paths: [PATH],
      durationSec: 90,
    });
  });

  it('keeps the audio when the recorder fails', async () => {
    await recordFor(30);

    await device.finishRecorder({ hasError: true, url: null });

    expect(onEnd).toHaveBeenCalledWith({ reason: 'failed', paths: [PATH], durationSec: 30 });
  });

  it('keeps the audio when the disk fills', async () => {
    await recordFor(30);

    device.freeSpaceBytes = 0;
    await device.finishRecorder();

    expect(onEnd).toHaveBeenCalledWith({ reason: 'storage-full', paths: [PATH], durationSec: 30 });
  });

  it('does not start on a full disk', async () => {
    device.freeSpaceBytes = 1_000_000;

    expect(await startCapture()).toEqual({ ok: false, error: 'storage-full' });
  });

  it('reports a microphone that does not start', async () => {
    device.startCall();

    expect(await startCapture()).toEqual({ ok: false, error: 'failed' });
  });
});

describe('a call on iOS', () => {
  beforeEach(async () => {
    setUpRecorder('ios');
    await recordFor(30);
  });

  async function receiveCallWhileLocked(
    outcome: Parameters<FakeDevice['endCall']>[0],
  ): Promise<void> {
    await device.setAppState('background');
    device.startCall();
    await device.advanceTime(45);
    device.endCall(outcome);
    await device.advanceTime(20);
  }

  it('ends the capture when the app is open', async () => {
    device.startCall();
    await device.advanceTime(1);

    expect(onEnd).toHaveBeenCalledWith({ reason: 'interrupted', paths: [PATH], durationSec: 30 });
  });

  it('ends the capture on return if the system did not resume it', async () => {
    await receiveCallWhileLocked('stays-paused');

    await device.setAppState('active');

    expect(onEnd).toHaveBeenCalledWith({
      reason: 'interrupted',
      paths: [`${PATH}.0`],
      durationSec: 30,
    });
  });

  it.each([
    ['appends', [`${PATH}.0`]],
    ['recreates-file', [`${PATH}.0`, PATH]],
  ] as const)('loses no audio when the resumed recorder %s', async (outcome, expectedPaths) => {
    await receiveCallWhileLocked(outcome);

    expect(await recorder.recoverCapture(PATH)).toEqual({ paths: expectedPaths, durationSec: 50 });
  });

  it('does not remove the three-hour limit', async () => {
    await receiveCallWhileLocked('appends');

    await device.advanceTime(11_000);

    expect(onEnd.mock.lastCall).toMatchObject([{ reason: 'completed', durationSec: 10_800 }]);
  });
});

it('keeps the audio when iOS resets its media services', async () => {
  setUpRecorder('ios');
  await recordFor(30);

  await device.finishRecorder({ mediaServicesDidReset: true, url: null });

  expect(onEnd).toHaveBeenCalledWith({ reason: 'interrupted', paths: [PATH], durationSec: 30 });
});

it("completes the capture from the Stop button of Android's notification", async () => {
  setUpRecorder('android');
  await recordFor(30);
  await device.setAppState('background');
  await device.advanceTime(60);

  await device.finishRecorder();

  expect(onEnd).toHaveBeenCalledWith({ reason: 'completed', paths: [PATH], durationSec: 90 });
});

describe('with notifications denied on Android', () => {
  beforeEach(() => {
    setUpRecorder('android');
    device.allowsNotifications = false;
  });

  it('records in the foreground only', async () => {
    expect(await startCapture()).toEqual({
      ok: true,
      capture: { id: PATH, isBackgroundAllowed: false },
    });
  });

  it('keeps the screen awake until the capture ends', async () => {
    await startCapture();
    expect(device.isKeptAwake).toBe(true);

    await recorder.stopCapture();
    expect(device.isKeptAwake).toBe(false);
  });

  it('does not count time in the background', async () => {
    await recordFor(30);

    await device.setAppState('background');
    await device.advanceTime(60);
    await device.setAppState('active');
    await device.advanceTime(10);

    expect(recorder.getStatus()?.durationSec).toBe(40);
  });
});
