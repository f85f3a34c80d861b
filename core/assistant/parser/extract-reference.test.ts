import { parseIntents } from '../../testing/parse-intents';

describe('extractTarget', () => {
  it.each([
    ['Scrap the dentist appointment', ['dentist']],
    ['Get rid of the printer ink one', ['printer', 'ink']],
    ['I paid the gas bill', ['pay', 'gas', 'bill']],
    ['Cancel that', []],
    ['요가를 취소해줘', ['요가']],
    ['준호가 못 온대 점심 약속 취소해줘', ['점심']],
    ['그거 취소해줘', []],
  ])('finds the keywords of "%s"', (text, keywords) => {
    expect(parseIntents(text)).toMatchObject([{ target: { keywords } }]);
  });

  it.each([
    ['Clear my calendar for Friday', true],
    ['Remove it from my calendar', false],
    ['Reschedule it to the 17th', false],
    ['금요일 일정 다 지워', true],
    ['보고서 다 했어', false],
  ])('decides whether "%s" means every match', (text, isBulk) => {
    expect(parseIntents(text)).toMatchObject([{ target: { isBulk } }]);
  });

  it.each(['Cancel my next meeting', '다음 회의 취소'])(
    'takes the soonest match for "%s"',
    (text) => {
      expect(parseIntents(text)).toMatchObject([{ target: { isNext: true } }]);
    },
  );
});

describe('extractQuery', () => {
  it.each([
    ['When did I last go to the gym?', { topic: 'last', keywords: ['gym'] }],
    ['When is the dentist', { topic: 'next', keywords: ['dentist'] }],
    ['What did I do on Monday', { topic: 'list', keywords: [], tense: 'past' }],
    ['Am I free Friday afternoon', { topic: 'freeTime' }],
    ['How was my mood this week', { topic: 'mood' }],
    ['What are my high priority tasks', { recordTypes: ['task'], keywords: [] }],
    ['Where is it?', { isAboutDiscussedRecord: true }],
    ['마지막으로 헬스장 간 게 언제야', { topic: 'last', keywords: ['헬스장'] }],
    ['수영 언제였지', { topic: 'next', keywords: ['수영'] }],
    ['금요일 오후에 시간 돼', { topic: 'freeTime' }],
    ['할 일 몇 개 남았어', { recordTypes: ['task'], tense: 'future' }],
  ])('reads the question "%s"', (text, query) => {
    expect(parseIntents(text)).toMatchObject([{ kind: 'query', ...query }]);
  });
});
