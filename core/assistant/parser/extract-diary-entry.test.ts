import { parseIntents } from '../../testing/parse-intents';

describe('extractDiaryEntry', () => {
  it.each([
    ["Last night I couldn't sleep", { offset: -1 }],
    ['On Monday I went to the museum', { weekday: 1 }],
    ['그저께 지수 만났어', { offset: -2 }],
  ])('dates "%s" by its words', (text, date) => {
    expect(parseIntents(text)).toMatchObject([{ time: { date } }]);
  });

  it.each([
    'I booked tickets for Friday and felt great',
    'I slept better than yesterday',
    'We walked by the sea. Yesterday it was too windy.',
  ])('does not date "%s" by a day that it only mentions', (text) => {
    expect(parseIntents(text)).toMatchObject([{ kind: 'createDiaryEntry', time: null }]);
  });

  it.each([
    ['Today was amazing', 5],
    ['I had a nice walk', 4],
    ['Work was not bad', 3],
    ["I didn't sleep well", 2],
    ['I had a terrible day', 1],
    ['I went to the bank', null],
    ['오늘 정말 행복했어', 5],
    ['오늘 컨디션이 안 좋았어', 2],
    ['오늘 은행에 다녀왔어', null],
  ])('gives "%s" the mood %s', (text, mood) => {
    expect(parseIntents(text)).toMatchObject([{ mood }]);
  });

  it.each([
    ['Dear diary, the house is quiet', 'The house is quiet.'],
    ['일기 써줘 오늘 좀 외로웠다', '오늘 좀 외로웠다.'],
  ])('leaves the command out of "%s"', (text, polishedText) => {
    expect(parseIntents(text)).toMatchObject([{ polishedText }]);
  });
});
