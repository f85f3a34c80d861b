import * as fc from 'fast-check';

import { parseIntents } from '../../testing/parse-intents';
import { intentSchema } from '../intent';

import { parseUtterance } from './parse-utterance';

describe('parseUtterance', () => {
  it('reports time spans as indexes into the original text', () => {
    const { actions } = parseUtterance('Um,  dentist Thursday at 2pm', 'en');

    expect(actions[0]?.timeSpans).toEqual([{ startIndex: 13, endIndex: 28 }]);
  });

  it.each([
    ['내일 3시 치과', 'en', '치과'],
    ['Dentist tomorrow at 3', 'ko', 'Dentist'],
    ['내일 3시 Zoom 미팅', 'en', 'Zoom 미팅'],
    ['Lunch with 지수 tomorrow at noon', 'ko', 'Lunch with 지수'],
  ] as const)('reads "%s" in its own language when the setting is %s', (text, language, title) => {
    expect(parseUtterance(text, language).actions).toMatchObject([{ intent: { title } }]);
  });

  it.each([
    ['Hey Momo, dentist at 3pm', 'Momo', 'Dentist'],
    ['모모야 내일 2시 치과', '모모', '치과'],
    ['C++ dentist at 3pm', 'C++', 'Dentist'],
  ])('drops the name that addresses the assistant in "%s"', (text, assistantName, title) => {
    expect(parseUtterance(text, 'en', assistantName).actions).toMatchObject([
      { intent: { title } },
    ]);
  });

  it("keeps the assistant's name where it names a person", () => {
    const { actions } = parseUtterance('Lunch with Momo at 1pm', 'en', 'Momo');

    expect(actions).toMatchObject([{ intent: { title: 'Lunch with Momo' } }]);
  });

  it.each([
    ['Good morning!', 'greeting'],
    ['thank you so much', 'thanks'],
    ['What’s your name?', 'name'],
    ['So what can you do?', 'help'],
    ['Good night', 'farewell'],
    ['Got it', 'acknowledgement'],
    ['알겠어', 'acknowledgement'],
    ['안녕하세요', 'greeting'],
    ['정말 감사합니다', 'thanks'],
    ['이름이 뭐야', 'name'],
    ['뭐 할 수 있어?', 'help'],
    ['잘 자', 'farewell'],
  ])('reads "%s" as small talk: %s', (text, topic) => {
    expect(parseIntents(text)).toEqual([{ kind: 'smallTalk', topic }]);
  });

  it.each(['Undo that', 'oh no, bring it back', '방금 거 되돌려줘', '원래대로 해줘'])(
    'reads "%s" as an undo',
    (text) => {
      expect(parseIntents(text)).toEqual([{ kind: 'undo' }]);
    },
  );

  it.each(['', '   ', 'um', '...', '🙂', '\uE000', '3pm', 'yes', '네'])(
    'finds no action in %j',
    (text) => {
      expect(parseIntents(text)).toEqual([]);
    },
  );

  it('returns valid intents without placeholders for any mix of its own words', () => {
    const words = [
      'remind me,add,move,cancel,it,to,and,no,lunch,at 3,tomorrow,an hour before,I went,what,.,\n',
      '알려줘,잡고,취소,바꿔줘,그거,아니,회의,3시에,내일,10분 전에,갔어,뭐,에서,일기 써줘,그려줘',
    ].flatMap((list) => list.split(','));
    const utterances = fc.array(fc.constantFrom(...words), { maxLength: 12 });

    fc.assert(
      fc.property(utterances, (utterance) => {
        const intents = intentSchema.array().parse(parseIntents(utterance.join(' ')));

        expect(JSON.stringify(intents)).not.toMatch(/[\uE000-\uF8FF]/);
      }),
      { numRuns: 1_000, seed: 1 },
    );
  });
});
