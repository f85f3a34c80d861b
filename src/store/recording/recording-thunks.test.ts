import { FakeAudioRecorder } from '../testing/fake-audio-recorder';
import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';
import type { AppThunk } from '../types';

import {
  recordingRenamed,
  selectIsRecording,
  selectRecordingError,
  selectRecordingPhase,
} from './recording-slice';
import {
  discardRecording,
  finishRecording,
  pauseRecording,
  recoverRecording,
  startRecording,
} from './recording-thunks';

let testStore: TestStore;
let files: InMemoryFileStore;
let recorder: FakeAudioRecorder;

async function runThunks(...thunks: AppThunk<Promise<void>>[]): Promise<void> {
  for (const thunk of thunks) await testStore.store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(0);
}

async function endCapture(reason: Parameters<FakeAudioRecorder['endCapture']>[0]): Promise<void> {
  recorder.endCapture(reason);
  await jest.advanceTimersByTimeAsync(0);
}

async function killAndRelaunch(): Promise<void> {
  recorder.session = null;
  await testStore.restart();
  await runThunks(recoverRecording());
}

function getRecorderState() {
  const state = testStore.store.getState();
  return { phase: selectRecordingPhase(state), error: selectRecordingError(state) };
}

function listMeetings() {
  return testStore.gateway.listRecords('meetings');
}

beforeEach(async () => {
  jest.useFakeTimers();
  files = new InMemoryFileStore();
  recorder = new FakeAudioRecorder(files);
  testStore = await createTestStore({ files, recorder });
});

afterEach(() => testStore.close());

describe('starting', () => {
  it('reports a denied microphone', async () => {
    recorder.permission = 'denied';

    await runThunks(startRecording(''));

    expect(getRecorderState()).toEqual({ phase: 'idle', error: 'microphone-denied' });
  });

  it('does not report a denied microphone again after a relaunch', async () => {
    recorder.permission = 'denied';
    await runThunks(startRecording(''));

    await killAndRelaunch();

    expect(getRecorderState()).toEqual({ phase: 'idle', error: null });
  });

  it('twice at once makes one capture', async () => {
    await Promise.all([runThunks(startRecording('')), runThunks(startRecording(''))]);

    expect([...files.paths]).toEqual(['capture-1.aac']);
  });

  it('after a pause allows only the rest of the three hours', async () => {
    await runThunks(startRecording(''), pauseRecording(), startRecording(''));

    expect(recorder.session?.maxDurationSec).toBe(10_740);
  });
});

describe('a running recording', () => {
  beforeEach(() => runThunks(startRecording(' Weekly sync ')));

  it('is saved with its title and duration on Stop', async () => {
    await runThunks(finishRecording());

    expect(listMeetings()).toMatchObject([
      { title: 'Weekly sync', durationSec: 60, status: 'uploading' },
    ]);
  });

  it('is saved although its title is too long', async () => {
    testStore.store.dispatch(recordingRenamed('a'.repeat(300)));

    await runThunks(finishRecording());

    expect(listMeetings()[0].title).toHaveLength(200);
  });

  it('releases the microphone while paused', async () => {
    await runThunks(pauseRecording());

    expect(selectIsRecording(testStore.store.getState())).toBe(false);
  });

  it('is saved when the recorder completes by itself', async () => {
    await endCapture('completed');

    expect(listMeetings()).toHaveLength(1);
  });

  it('is saved at the limit even if the recorder reports an interruption', async () => {
    recorder.durationSec = 10_803;

    await endCapture('interrupted');

    expect(listMeetings()).toMatchObject([{ durationSec: 10_800 }]);
  });

  it('saves no meeting without audio', async () => {
    recorder.durationSec = 0;

    await runThunks(finishRecording());

    expect(listMeetings()).toEqual([]);
  });

  it('leaves no file when discarded', async () => {
    await runThunks(discardRecording());

    expect([...files.paths]).toEqual([]);
  });

  it.each(['interrupted', 'failed', 'storage-full'] as const)(
    'pauses with the error %s',
    async (error) => {
      await endCapture(error);

      expect(getRecorderState()).toEqual({ phase: 'paused', error });
    },
  );

  it('keeps the audio from before and after a failure, in order', async () => {
    const moveFile = jest.spyOn(files, 'moveFile');
    await endCapture('failed');

    await runThunks(startRecording(''), finishRecording());

    const [{ audioKeys }] = listMeetings();
    expect(moveFile.mock.calls).toEqual([
      ['file:///capture-1.aac', audioKeys[0]],
      ['file:///capture-2.aac', audioKeys[1]],
    ]);
  });

  it('can be stopped again after saving fails', async () => {
    jest.spyOn(files, 'moveFile').mockRejectedValueOnce(new Error('I/O error'));

    await runThunks(finishRecording(), finishRecording());

    expect(listMeetings()).toMatchObject([{ durationSec: 60 }]);
  });

  it('leaves no file when discarded after saving fails partway', async () => {
    jest
      .spyOn(files, 'moveFile')
      .mockImplementationOnce(async (_sourceUri, path) => void files.paths.add(path))
      .mockRejectedValueOnce(new Error('I/O error'));
    await runThunks(pauseRecording(), startRecording(''), finishRecording());

    await runThunks(discardRecording());

    expect([...files.paths]).toEqual([]);
  });

  it('is paused, not resumed, after the app is killed', async () => {
    await killAndRelaunch();

    expect(getRecorderState()).toEqual({ phase: 'paused', error: 'interrupted' });
  });

  it('can be saved after the app is killed', async () => {
    await killAndRelaunch();

    await runThunks(finishRecording());

    expect(listMeetings()).toMatchObject([{ title: 'Weekly sync', durationSec: 60 }]);
  });

  it('continues when only the UI is recreated', async () => {
    await runThunks(recoverRecording());

    expect(getRecorderState()).toEqual({ phase: 'recording', error: null });
  });
});
