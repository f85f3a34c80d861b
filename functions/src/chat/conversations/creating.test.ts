import { buildEvent } from '@core/testing/builders';

import {
  createKoreanChat,
  createOngoingChat,
  InMemoryChat,
} from '../../../../dev/testing/in-memory-chat';

describe('confirmations', () => {
  it.each([
    ['Dentist Thursday at 2pm', '“Dentist” is set for tomorrow at 2 PM, Mina.'],
    ['Remind me to call Mom in 30 minutes', 'I’ll remind you today at 10:30 AM, Mina.'],
    ['I need to buy milk', 'I added “Buy milk” to your tasks, Mina.'],
    [
      'Yesterday I walked by the river and felt happy',
      'I saved that in your diary for yesterday, Mina.',
    ],
    [
      'Coffee today at 10:10am',
      '“Coffee” is set for today at 10:10 AM, Mina. I’ll remind you 5 minutes before “Coffee”.',
    ],
    [
      'Yoga every Monday at 7pm',
      '“Yoga” is set for Monday, Mar 15 at 7 PM, Mina. I saved only the first one; it does not repeat.',
    ],
    [
      'Remind me today at 7am to stretch',
      'That time has passed, Mina. Tell me a later one and I’ll set it.',
    ],
  ])('replies to "%s" in English', async (text, expectedText) => {
    expect((await createOngoingChat().sendMessage(text)).text).toBe(expectedText);
  });

  it.each([
    ['목요일 오후 2시에 치과', '민아님, 내일 오후 2시 “치과” 일정을 잡았어요.'],
    ['2분 뒤에 약 먹으라고 알려줘', '민아님, 오늘 오전 10시 2분에 알려 드릴게요.'],
    [
      '오늘 오전 7시에 스트레칭 알려줘',
      '민아님, 이미 지난 시간이에요. 다른 시간을 말씀해 주시면 맞춰 둘게요.',
    ],
  ])('replies to "%s" in Korean', async (text, expectedText) => {
    expect((await createKoreanChat().sendMessage(text)).text).toBe(expectedText);
  });

  it('confirms several actions in one sentence and names the overlap', async () => {
    const chat = createOngoingChat();
    chat.seedRecords('events', [buildEvent({ title: 'Team sync' })]);

    const reply = await chat.sendMessage(
      'Dentist Thursday at 2pm and remind me to call Mom in 30 minutes',
    );

    expect(reply.text).toBe('Both are set, Mina. “Dentist” overlaps with “Team sync”.');
  });
});

describe('the assistant’s persona', () => {
  it('introduces itself in its first reply', async () => {
    const reply = await new InMemoryChat().sendMessage('I need to buy milk');

    expect(reply.text).toBe('Hi, I’m Bomi. I added “Buy milk” to your tasks, Mina.');
  });

  it('announces a new name once', async () => {
    const chat = createOngoingChat();
    chat.profile.assistantName = 'Nuri';

    const replies = [
      await chat.sendMessage('I need to buy milk'),
      await chat.sendMessage('I need to buy eggs'),
    ];

    expect(replies.map(({ text }) => text.includes('I’m Nuri now'))).toEqual([true, false]);
  });

  it.each(['Hello', 'Thanks', "What's your name?", 'What can you do?', 'Goodbye'])(
    'uses both names in reply to "%s"',
    async (text) => {
      expect((await createOngoingChat().sendMessage(text)).text).toMatch(/Mina.*Bomi|Bomi.*Mina/);
    },
  );

  it('does not double a Korean honorific', async () => {
    const chat = createKoreanChat();
    chat.profile.userCallName = '대표님';

    expect((await chat.sendMessage('이름이 뭐야')).text).toBe('저는 대표님의 비서 보미예요.');
  });
});

describe('other messages', () => {
  it('offers "Save to diary" for a message that it does not recognise', async () => {
    const reply = await createOngoingChat().sendMessage('Turn off the kitchen lights');

    expect(reply).toMatchObject({ actionRefs: [], offeredDiaryEntryId: 'sent-1-diary' });
  });

  it('gives an image card with the prompt', async () => {
    const reply = await createOngoingChat().sendMessage('Draw a cat on the moon');

    expect(reply.actionRefs).toMatchObject([{ type: 'image', title: 'a cat on the moon' }]);
  });

  it('refuses an image at the daily cap', async () => {
    const chat = createOngoingChat();
    chat.imageCount = 5;

    expect(await chat.sendMessage('Draw a cat on the moon')).toMatchObject({
      text: 'That’s all of today’s images, Mina. I can draw again tomorrow.',
      actionRefs: [],
    });
  });

  it('writes nothing for more than 20 requests', async () => {
    const reply = await createOngoingChat().sendMessage('Remind me to stretch at 5pm. '.repeat(21));

    expect(reply).toMatchObject({
      text: expect.stringContaining('too many requests'),
      actionRefs: [],
    });
  });
});
