import { polishText } from './polish-text';

describe('polishText', () => {
  it.each([
    ['um so today was, you know, uh long', 'Today was long.'],
    ['음 오늘 어 공원에 갔어', '오늘 공원에 갔어.'],
  ])('removes the fillers of "%s"', (text, expected) => {
    expect(polishText(text, 'en')).toBe(expected);
  });

  it.each([
    ['i i w-went to the to the park', 'I went to the park.'],
    ['오늘 오늘 공원에 갔어', '오늘 공원에 갔어.'],
  ])('removes the stutters of "%s"', (text, expected) => {
    expect(polishText(text, 'en')).toBe(expected);
  });

  it.each([
    [
      'on monday i ran by the river then we had ramen',
      'On Monday I ran by the river. Then we had ramen.',
    ],
    ['공원에 갔다 왔어 날씨가 좋았어', '공원에 갔다 왔어. 날씨가 좋았어.'],
  ])('punctuates "%s"', (text, expected) => {
    expect(polishText(text, 'en')).toBe(expected);
  });

  it.each([
    'I had had enough.',
    'It was very very cold!',
    'I saw Dr. Kim in the ER at 3 p.m. and left.',
    'I re-read it.',
  ])('leaves "%s" unchanged', (text) => {
    expect(polishText(text, 'en')).toBe(text);
  });

  it('starts a paragraph where the subject changes', () => {
    expect(polishText('I ran. It was cold. In the evening we cooked.', 'en')).toBe(
      'I ran. It was cold.\n\nIn the evening we cooked.',
    );
  });

  it("keeps the writer's own line breaks as paragraphs", () => {
    expect(polishText('a slow morning\na good evening', 'en')).toBe(
      'A slow morning.\n\nA good evening.',
    );
  });
});
