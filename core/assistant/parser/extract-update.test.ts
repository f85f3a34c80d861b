import { parseIntents } from '../../testing/parse-intents';

describe('extractUpdate', () => {
  it.each(['Make it 4pm', 'sorry I meant 4:00', 'can we do 4:30 instead', '4시로', '아니 4시'])(
    'applies "%s" to the record last discussed',
    (text) => {
      expect(parseIntents(text)).toMatchObject([
        { kind: 'update', target: { keywords: [], time: null }, time: { clock: { hour: 4 } } },
      ]);
    },
  );

  it.each([
    'Move my 2pm meeting to 4pm',
    'Move the meeting from 2 to 4',
    '2시 회의 4시로 변경',
    '회의 2시에서 4시로 바꿔',
  ])('tells the old time from the new one in "%s"', (text) => {
    expect(parseIntents(text)).toMatchObject([
      { target: { time: { clock: { hour: 2 } } }, time: { clock: { hour: 4 } } },
    ]);
  });

  it('keeps a new range whole', () => {
    expect(parseIntents('Change it to 3 to 5pm')).toMatchObject([
      { time: { clock: { hour: 3 }, endClock: { hour: 5 } } },
    ]);
  });

  it.each([
    ['Push it back an hour', { shiftMin: 60 }],
    ['Move lunch 30 minutes earlier', { shiftMin: -30 }],
    ['Extend it by 10 minutes', { extensionMin: 10 }],
    ['Rename physio to knee physio', { title: 'Knee physio' }],
    ['Change the venue to the Red Lion', { location: 'the Red Lion' }],
    ['Make the report task urgent', { priority: 'high' }],
    ['Remind me 30 minutes before', { reminderOffsetMin: 30 }],
    ['Turn the reminder off for that', { reminderOffsetMin: 0 }],
    ['회의 이틀 뒤로 미뤄', { shiftMin: 2_880 }],
    ['10분 줄여줘', { extensionMin: -10 }],
    ['제목을 팀 싱크로 바꿔줘', { title: '팀 싱크' }],
    ['회식 장소 홍대로 바꿔줘', { location: '홍대' }],
    ['그건 안 급해', { priority: 'low' }],
  ])('reads the change in "%s"', (text, change) => {
    expect(parseIntents(text)).toMatchObject([{ kind: 'update', ...change }]);
  });

  it('takes the target from a remark before the change', () => {
    expect(parseIntents("The vet called, it's now at 2 on Wednesday")).toMatchObject([
      { kind: 'update', target: { keywords: ['vet'] } },
    ]);
  });
});
