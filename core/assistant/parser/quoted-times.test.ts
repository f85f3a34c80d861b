import { parseIntents } from '../../testing/parse-intents';

describe('a time phrase that names the topic', () => {
  it.each([
    ["Sync tomorrow at 2 about Monday's demo", "Sync about Monday's demo", { offset: 1 }],
    [
      "Add print the notes for Monday's class by Friday",
      "Print the notes for Monday's class",
      { weekday: 5 },
    ],
    [
      '목요일까지 토요일 행사 안내문 쓰기 할 일에 넣어줘',
      '토요일 행사 안내문 쓰기',
      { weekday: 4 },
    ],
  ])('stays in the title of "%s" and does not date it', (text, title, date) => {
    expect(parseIntents(text)).toMatchObject([{ title, time: { date } }]);
  });

  it.each([
    ['Remind me at 4pm to order a cake for Sunday', 'Order a cake for Sunday'],
    ['Remind me about the 6pm class at 4pm', 'The 6pm class'],
    ['오후 4시에 일요일 케이크 주문하라고 알려줘', '일요일 케이크 주문하기'],
  ])('stays in the text of the reminder "%s"', (text, title) => {
    const time = { clock: { hour: 4, minute: 0, meridiem: 'pm' } };

    expect(parseIntents(text)).toEqual([expect.objectContaining({ title, time })]);
  });

  it("is not an event's only date", () => {
    expect(parseIntents('Schedule a call at 3 with Ida for Friday')).toMatchObject([
      { title: 'Call with Ida', time: { date: { weekday: 5 } } },
    ]);
  });
});
