import { filterSpokenLines } from './spoken-lines';

function filterTexts(texts: string[]): string[] {
  return filterSpokenLines(texts.map((text) => ({ startSec: 0, text }))).map((line) => line.text);
}

it.each(['[BLANK_AUDIO]', '(음악)', '...', '♪'])('removes %s', (text) => {
  expect(filterTexts([text, 'Let us begin.'])).toEqual(['Let us begin.']);
});

it.each([[['Thank you.', 'you']], [['시청해 주셔서 감사합니다.']]])(
  'treats %j as silence',
  (texts) => {
    expect(filterTexts(texts)).toEqual([]);
  },
);

it('keeps "Thank you." among other speech', () => {
  expect(filterTexts(['Here is the report.', 'Thank you.'])).toEqual([
    'Here is the report.',
    'Thank you.',
  ]);
});
