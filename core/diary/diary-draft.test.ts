import { diaryValuesSchema, diffDiaryValues, getDiaryValues } from './diary-draft';

const EMPTY_VALUES = getDiaryValues(null, '2027-03-10');

describe('diaryValuesSchema', () => {
  it.each([
    { polishedText: 'A slow day.' },
    { mood: 3 },
    { photoKeys: ['users/user-1/photos/a.jpg'] },
  ])('accepts an entry with only %j', (values) => {
    expect(diaryValuesSchema.safeParse({ ...EMPTY_VALUES, ...values }).success).toBe(true);
  });

  it.each([
    ['only whitespace', ' \n '],
    ['20,001 characters', 'a'.repeat(20_001)],
  ])('rejects an entry with %s', (_name, polishedText) => {
    expect(diaryValuesSchema.safeParse({ ...EMPTY_VALUES, polishedText }).success).toBe(false);
  });
});

it('diffDiaryValues keeps only the edited fields', () => {
  expect(diffDiaryValues(EMPTY_VALUES, { ...EMPTY_VALUES, mood: 4, photoKeys: [] })).toEqual({
    mood: 4,
  });
});
