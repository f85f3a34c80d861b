import { buildProfile } from '@core/testing/builders';

import { createChatTestStore } from '../testing/chat-test-store';

import { draftTyped, messageReturnedToDraft, selectDraft } from './chat-slice';
import { DictationController } from './dictation-controller';

const COMMAND = 'Dentist Thursday at 2pm';
const DIARY_UTTERANCE = 'Today I walked along the river and felt great';

let testStore;
let onEnd;

function startDictation(transcript, profileOverrides = {}) {
  const controller = new DictationController(
    testStore.store,
    testStore.services,
    buildProfile(profileOverrides),
    { onLevel: jest.fn(), onEnd },
  );
  testStore.getRecognition().onTranscript(transcript);
  return controller;
}

async function listSentTextsAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return testStore.callApi.mock.calls.map(([, request]) => request.text);
}

const getDraft = () => selectDraft(testStore.store.getState());

beforeEach(async () => {
  testStore = await createChatTestStore();
  onEnd = jest.fn();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  return testStore.close();
});

it('sends the transcript when the user finishes', async () => {
  startDictation(DIARY_UTTERANCE).finish();

  expect(await listSentTextsAfter(0)).toEqual([DIARY_UTTERANCE]);
});

it('sends a complete command after 2 s of silence', async () => {
  startDictation(COMMAND);

  expect(await listSentTextsAfter(2_000)).toEqual([COMMAND]);
});

it('measures silence from the last new word', async () => {
  startDictation(COMMAND);
  await jest.advanceTimersByTimeAsync(1_500);

  testStore.getRecognition().onTranscript(`${COMMAND} for two hours`);

  expect(await listSentTextsAfter(1_500)).toEqual([]);
});

it('never sends a diary utterance on silence', async () => {
  startDictation(DIARY_UTTERANCE);

  expect(await listSentTextsAfter(600_000)).toEqual([]);
});

it('does not send on silence while the mic is held', async () => {
  startDictation(COMMAND).markHeld();

  expect(await listSentTextsAfter(10_000)).toEqual([]);
});

it('leaves the transcript in the draft when the user reviews before sending', () => {
  startDictation(COMMAND, { reviewBeforeSending: true }).finish();

  expect(getDraft()).toBe(COMMAND);
});

it('appends speech to a typed draft', () => {
  testStore.store.dispatch(draftTyped('Dentist'));

  startDictation('Thursday at 2pm');

  expect(getDraft()).toBe('Dentist Thursday at 2pm');
});

it('restores the typed draft on cancel', () => {
  testStore.store.dispatch(draftTyped('Dentist'));

  startDictation('Thursday at 2pm').cancel();

  expect(getDraft()).toBe('Dentist');
});

it('keeps a message that returns to the draft during dictation', () => {
  startDictation('Call');

  testStore.store.dispatch(messageReturnedToDraft({ text: 'Buy milk.' }));
  testStore.getRecognition().onTranscript('Call Mina');

  expect(getDraft()).toBe('Buy milk. Call Mina');
});

it('keeps a returned message on cancel', () => {
  const controller = startDictation('Call');

  testStore.store.dispatch(messageReturnedToDraft({ text: 'Buy milk.' }));
  controller.cancel();

  expect(getDraft()).toBe('Buy milk.');
});

it('keeps the transcript after a recognition error', () => {
  startDictation(DIARY_UTTERANCE);

  testStore.getRecognition().onEnd('interrupted');

  expect(getDraft()).toBe(DIARY_UTTERANCE);
});

it('keeps the transcript when the connection drops before sending', () => {
  const controller = startDictation(COMMAND);

  testStore.setOnline(false);
  controller.finish();

  expect(getDraft()).toBe(COMMAND);
});

it('keeps an unfinished transcript across a relaunch', async () => {
  startDictation(DIARY_UTTERANCE);

  await testStore.restart();

  expect(getDraft()).toBe(DIARY_UTTERANCE);
});

it('stops at 10,000 characters', () => {
  startDictation('가'.repeat(10_005));

  expect(onEnd).toHaveBeenCalledWith('lengthLimit');
});

it('keeps the first 10,000 characters of a longer transcript', () => {
  startDictation('가'.repeat(10_005));

  expect(getDraft()).toHaveLength(10_000);
});

it('reports that it recognized no speech', () => {
  startDictation('').finish();

  expect(onEnd).toHaveBeenCalledWith('noSpeech');
});
