import { buildKeywordTokens, buildSearchTokens } from './search-tokens';

it.each([
  ['run', 'Went running by the river', true],
  ['MOM', 'Mom’s birthday', true],
  ['café', 'At the cafe\u0301', true],
  ['river walk', 'Went running by the river', false],
  ['약', '약을 먹었다', true],
  ['치과', '치과에서 검진', true],
  ['검진', '건강검진을 받았다', true],
  ['KTX', 'KTX를 탔다', true],
  ['약', '예약을 했다', false],
])('the keywords "%s" match "%s": %s', (keywords, text, expected) => {
  const storedTokens = buildSearchTokens(text);

  expect(buildKeywordTokens(keywords).every((token) => storedTokens.includes(token))).toBe(
    expected,
  );
});

it('finds no token in punctuation', () => {
  expect(buildKeywordTokens('?! …')).toEqual([]);
});

it('stores at most 4,000 tokens', () => {
  const text = Array.from({ length: 5_000 }, (_, index) => index).join(' ');

  expect(buildSearchTokens(text)).toHaveLength(4_000);
});
