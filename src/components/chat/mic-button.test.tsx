import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n/i18n';

import { MicButton } from './mic-button';

const BUTTON_SIZE = 64;
const BUTTON_CENTER = { pageX: 332, pageY: 732 };
const responder = { measure: (callback) => callback(0, 0, BUTTON_SIZE, BUTTON_SIZE, 300, 700) };

function renderMicButton(status = 'idle') {
  const dictation = {
    status,
    start: jest.fn(),
    markHeld: jest.fn(),
    finish: jest.fn(),
    cancel: jest.fn(),
  };
  render(<MicButton dictation={dictation} />);
  return dictation;
}

/** Sends a responder event through React Native's own press state machine. */
function dispatchTouch(phase: 'Grant' | 'Move' | 'Release', offsetX = 0) {
  const nativeEvent = { ...BUTTON_CENTER, pageX: BUTTON_CENTER.pageX + offsetX };
  const handleEvent = screen.getByRole('button').props[`onResponder${phase}`];
  act(() => void handleEvent({ nativeEvent, currentTarget: responder, persist: jest.fn() }));
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

it('starts listening once for a tap', () => {
  const dictation = renderMicButton();

  dispatchTouch('Grant');
  dispatchTouch('Release');

  expect(dictation.start).toHaveBeenCalledTimes(1);
});

it('does not count a tap as a hold', () => {
  const dictation = renderMicButton();

  dispatchTouch('Grant');
  dispatchTouch('Release');
  advanceTime(500);

  expect(dictation.markHeld).not.toHaveBeenCalled();
});

it('counts a touch that drifts as a hold', () => {
  const dictation = renderMicButton();

  dispatchTouch('Grant');
  dispatchTouch('Move', -15);
  advanceTime(500);

  expect(dictation.markHeld).toHaveBeenCalled();
});

it('finishes when a hold is released', () => {
  const dictation = renderMicButton('held');

  dispatchTouch('Grant');
  advanceTime(500);
  dispatchTouch('Release');

  expect(dictation.finish).toHaveBeenCalled();
});

it('cancels when the touch slides away', () => {
  const dictation = renderMicButton();

  dispatchTouch('Grant');
  dispatchTouch('Move', -90);

  expect(dictation.cancel).toHaveBeenCalled();
});

it.each([
  ['is released nearby', [-90]],
  ['returns to the button', [-200, 0]],
])('does not listen again when a cancelling slide %s', (_description, offsets) => {
  const dictation = renderMicButton();

  dispatchTouch('Grant');
  for (const offsetX of offsets) dispatchTouch('Move', offsetX);
  dispatchTouch('Release', offsets.at(-1));

  expect(dictation.start).toHaveBeenCalledTimes(1);
});

it('starts listening when a screen reader activates it', () => {
  const dictation = renderMicButton();

  fireEvent(screen.getByRole('button'), 'click');

  expect(dictation.start).toHaveBeenCalledTimes(1);
});
