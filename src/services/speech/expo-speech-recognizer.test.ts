import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { expoSpeechRecognizer } from './expo-speech-recognizer';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener: (name, listener) => {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      getPermissionsAsync: jest.fn(),
      getAudioSessionCategoryAndOptionsIOS: () => ({ category: 'soloAmbient' }),
      setCategoryIOS: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
    },
  };
});

const IOS = { OS: 'ios', Version: '18.0' };
const ANDROID_12 = { OS: 'android', Version: 31 };
const ANDROID_14 = { OS: 'android', Version: 34 };

function startRecognition(platform) {
  Object.assign(Platform, platform);
  const callbacks = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  const session = expoSpeechRecognizer.startRecognition({
    language: 'ko',
    contextualStrings: [],
    ...callbacks,
  });
  return { session, ...callbacks };
}

function emitEvents(...events) {
  for (const event of events) {
    const [name, payload] = Array.isArray(event) ? event : [event, null];
    ExpoSpeechRecognitionModule.emitter.emit(name, payload);
  }
}

const buildInterim = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }];
const buildFinal = (transcript) => ['result', { isFinal: true, results: [{ transcript }] }];
const buildError = (error) => ['error', { error }];

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  ExpoSpeechRecognitionModule.emitter.removeAllListeners();
});

describe('on iOS', () => {
  it('takes the single final result that iOS 17 emits after stop', () => {
    const { session, onTranscript } = startRecognition(IOS);

    emitEvents('start', 'audiostart', buildInterim('dentist'), buildInterim('dentist at to'));
    session.stop();
    emitEvents(buildFinal('Dentist at 2'), 'audioend', 'end');

    expect(onTranscript).toHaveBeenLastCalledWith('Dentist at 2');
  });

  it('appends the space-prefixed segments of iOS 18', () => {
    const { onTranscript } = startRecognition(IOS);

    emitEvents(
      'start',
      'audiostart',
      buildFinal('I ran.'),
      'nomatch',
      buildInterim(' Then'),
      buildFinal(' Then I slept.'),
    );

    expect(onTranscript).toHaveBeenLastCalledWith('I ran. Then I slept.');
  });

  it('keeps the interim transcript when the final result is empty', () => {
    const { onTranscript } = startRecognition(IOS);

    emitEvents('start', buildInterim('I ran'), ['result', { isFinal: true, results: [] }]);

    expect(onTranscript).toHaveBeenLastCalledWith('I ran');
  });

  it('ends after a setup failure that emits no end event', () => {
    const { onEnd } = startRecognition(IOS);

    emitEvents(buildError('not-allowed'));
    jest.advanceTimersByTime(2_000);

    expect(onEnd.mock.calls).toEqual([['unavailable']]);
  });

  it('continues past the one-minute task limit', () => {
    const { onTranscript } = startRecognition(IOS);

    emitEvents('start', buildInterim('first minute'));
    jest.advanceTimersByTime(60_000);
    emitEvents(buildError('audio-capture'), 'end', 'start', buildInterim('second minute'));

    expect(onTranscript).toHaveBeenLastCalledWith('first minute second minute');
  });

  it('restores and deactivates the audio session afterwards', () => {
    const { session } = startRecognition(IOS);

    session.stop();
    emitEvents('end');

    expect(ExpoSpeechRecognitionModule.setCategoryIOS).toHaveBeenCalledWith({
      category: 'soloAmbient',
    });
    expect(ExpoSpeechRecognitionModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  it.each([
    ['keeps the audio session until an aborted task ends', [], 0],
    ['deactivates the audio session when an aborted task ends', ['end'], 1],
  ])('%s', (_description, events, expectedCallCount) => {
    startRecognition(IOS).session.abort();

    emitEvents(...events);

    expect(ExpoSpeechRecognitionModule.setAudioSessionActiveIOS).toHaveBeenCalledTimes(
      expectedCallCount,
    );
  });

  it('aborts a task again if it starts after its abort', () => {
    startRecognition(IOS).session.abort();

    emitEvents('end', 'start');

    expect(ExpoSpeechRecognitionModule.abort).toHaveBeenCalledTimes(2);
  });

  it('lets the task that follows an aborted one start', () => {
    startRecognition(IOS).session.abort();
    startRecognition(IOS);

    emitEvents('start');

    expect(ExpoSpeechRecognitionModule.abort).toHaveBeenCalledTimes(1);
  });

  it('reports restricted speech recognition as denied', async () => {
    ExpoSpeechRecognitionModule.getPermissionsAsync.mockResolvedValue({
      granted: false,
      status: 'denied',
      canAskAgain: false,
      restricted: true,
    });

    expect(await expoSpeechRecognizer.getPermission()).toBe('denied');
  });
});

describe('on Android', () => {
  it('appends the final result of each segment and replaces the interim', () => {
    const { onTranscript } = startRecognition(ANDROID_14);

    emitEvents(
      'audiostart',
      'start',
      buildInterim('목요'),
      buildFinal('목요일'),
      buildInterim('오후'),
      buildInterim('오후 2시'),
    );

    expect(onTranscript).toHaveBeenLastCalledWith('목요일 오후 2시');
  });

  it('waits for the end event after stop', () => {
    const { session, onEnd } = startRecognition(ANDROID_14);

    emitEvents('audiostart', 'start', buildInterim('치과'));
    session.stop();
    emitEvents('speechend');

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('ends without an error when stop yields the client error and no final result', () => {
    const { session, onEnd } = startRecognition(ANDROID_14);

    emitEvents('audiostart', 'start', buildInterim('치과'));
    session.stop();
    emitEvents(buildError('client'), 'audioend', 'end');

    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('restarts when Android 12 ends on silence, keeping the text', () => {
    const { onTranscript } = startRecognition(ANDROID_12);

    emitEvents(
      'start',
      buildFinal('오늘은'),
      'end',
      'start',
      buildError('no-speech'),
      'end',
      'start',
      buildInterim('걸었다'),
    );

    expect(onTranscript).toHaveBeenLastCalledWith('오늘은 걸었다');
  });

  it.each([
    [ANDROID_12, { lang: 'ko-KR', continuous: false, androidIntentOptions: undefined }],
    [
      ANDROID_14,
      {
        lang: 'ko-KR',
        continuous: true,
        androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      },
    ],
  ])('passes only the options that %j supports', (platform, expectedOptions) => {
    startRecognition(platform);

    expect(ExpoSpeechRecognitionModule.start.mock.lastCall[0]).toMatchObject(expectedOptions);
  });

  it('retries an unsupported language with the network service', () => {
    startRecognition(ANDROID_14);

    emitEvents(buildError('language-not-supported'), 'end');

    expect(
      ExpoSpeechRecognitionModule.start.mock.lastCall[0].androidRecognitionServicePackage,
    ).toBe('com.google.android.tts');
  });

  it('is unavailable when the network service lacks the language too', () => {
    const { onEnd } = startRecognition(ANDROID_14);

    emitEvents(
      buildError('language-not-supported'),
      'end',
      buildError('language-not-supported'),
      'end',
    );

    expect(onEnd.mock.calls).toEqual([['unavailable']]);
  });
});

it.each([
  ['network', 'interrupted'],
  ['busy', 'interrupted'],
  ['interrupted', 'interrupted'],
  ['audio-capture', 'interrupted'],
  ['too-many-requests', 'interrupted'],
  ['not-allowed', 'unavailable'],
  ['service-not-allowed', 'unavailable'],
])('reports the error %s as %s', (errorCode, expectedError) => {
  const { onEnd } = startRecognition(IOS);

  emitEvents('start', buildError(errorCode), 'end');

  expect(onEnd.mock.calls).toEqual([[expectedError]]);
});

it.each([
  [-2, 0],
  [5, 0.5],
  [12, 1],
])('maps the volume %d to the level %d', (value, expectedLevel) => {
  const { onLevel } = startRecognition(IOS);

  emitEvents(['volumechange', { value }]);

  expect(onLevel).toHaveBeenCalledWith(expectedLevel);
});

it('ignores the late end event of an aborted session', () => {
  startRecognition(ANDROID_14).session.abort();
  startRecognition(ANDROID_14);

  emitEvents(buildError('aborted'), 'end');

  expect(ExpoSpeechRecognitionModule.start).toHaveBeenCalledTimes(2);
});

it('stops restarting after 20 silent tasks in a row', () => {
  const { onEnd } = startRecognition(ANDROID_12);

  for (let index = 0; index < 20; index++) emitEvents('start', buildError('no-speech'), 'end');

  expect(onEnd.mock.calls).toEqual([['interrupted']]);
});
