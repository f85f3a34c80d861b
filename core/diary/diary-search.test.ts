import assert from 'node:assert';

import { buildSearchTokens } from '../records/search-tokens';
import { buildDiaryEntry } from '../testing/builders';

import {
  buildSearchExcerpt,
  matchesSearchTerms,
  parseDiarySearch,
  type SearchTerm,
} from './diary-search';

function parseTerms(keywords: string): SearchTerm[] {
  const search = parseDiarySearch(keywords);
  assert(search);
  return search.terms;
}

function matchesText(keywords: string, text: string): boolean {
  return matchesSearchTerms(
    buildDiaryEntry({ searchTokens: buildSearchTokens(text) }),
    parseTerms(keywords),
  );
}

describe('matchesSearchTerms', () => {
  it.each([
    ['RIVER', 'I walked by the river.'],
    ['walking', 'I walked by the river.'],
    ['river walk', 'I walked by the river.'],
    ['Jisoo', 'It was Jisoo’s birthday.'],
    ['한강', '한강에서 달렸다.'],
    ['한강에서', '한강을 따라 달렸다.'],
    ['지수랑', '지수와 저녁을 먹었다.'],
    ['동생이랑', '동생에게 전화했다.'],
    ['부산으로', '부산에 다녀왔다.'],
    ['엄마의', '엄마가 반찬을 보내셨다.'],
    ['약을', '약이 너무 썼다.'],
    ['비가', '비를 맞았다.'],
    ['산책했어', '저녁에 산책을 했다.'],
    ['고양이', '고양이가 따라왔다.'],
    ['KTX를', 'KTX로 내려갔다.'],
    ['한강ㅇ', '한강을 따라 달렸다.'],
  ])('finds "%s" in "%s"', (keywords, text) => {
    expect(matchesText(keywords, text)).toBe(true);
  });

  it.each([
    ['river dinner', 'I walked by the river.'],
    ['art', 'The party started late.'],
    ['사과', '사람이 많았다.'],
    ['가을', '가방을 샀다.'],
    ['회의', '회사에 갔다.'],
    ['요가', '요리를 했다.'],
  ])('does not find "%s" in "%s"', (keywords, text) => {
    expect(matchesText(keywords, text)).toBe(false);
  });
});

describe('parseDiarySearch', () => {
  it.each(['', '  ', '?!', '🙂', 'ㅎ'])('finds no word in "%s"', (keywords) => {
    expect(parseDiarySearch(keywords)).toBeNull();
  });

  it('queries by the longest keyword', () => {
    expect(parseDiarySearch('by the river')?.queryToken).toBe('river');
  });
});

describe('buildSearchExcerpt', () => {
  it.each([
    ['walking river', 'I walked by the River.', ['walked', 'River']],
    ['한강에서', '아침에 한강을 달렸다.', ['한강을']],
  ])('marks the whole words that match "%s"', (keywords, text, expected) => {
    const segments = buildSearchExcerpt(text, parseTerms(keywords));

    expect(segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text)).toEqual(
      expected,
    );
  });

  it.each([
    [
      'keeps the start before an early match',
      'We all went out for noodles.',
      'We all went out for noodles.',
    ],
    [
      'starts three words before a late match',
      `${'A long day. '.repeat(10)}We went out for noodles.`,
      '…went out for noodles.',
    ],
  ])('%s', (_name, text, expected) => {
    const segments = buildSearchExcerpt(text, parseTerms('noodles'));

    expect(segments.map((segment) => segment.text).join('')).toBe(expected);
  });
});
