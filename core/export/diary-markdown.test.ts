import { buildDiaryEntry } from '../testing/builders';

import { type DiaryMarkdownLabels, escapeMarkdown, formatDiaryMarkdown } from './diary-markdown';

const LABELS: DiaryMarkdownLabels = {
  title: 'Diary',
  originalTitle: 'Original',
  formatHeading: ({ date }) => date,
  formatDetails: () => '',
};

describe('escapeMarkdown', () => {
  it.each([
    ['# 1 fan', '\\# 1 fan'],
    ['*so* _good_', '\\*so\\* \\_good\\_'],
    ['- milk', '\\- milk'],
    ['1. wake up', '1\\. wake up'],
    ['===', '\\==='],
    ['> quoted', '\\> quoted'],
    ['![alt](photo.png)', '!\\[alt\\](photo.png)'],
    ['<b>&amp;', '\\<b\\>\\&amp;'],
    ['```', '\\`\\`\\`'],
    ['좋았다~~ 정말~~', '좋았다\\~\\~ 정말\\~\\~'],
    ['C:\\*', 'C:\\\\\\*'],
    ['    indented', '\u00A0\u00A0\u00A0\u00A0indented'],
    ['one\r\ntwo\n\nthree', 'one  \ntwo\n\nthree'],
  ])('escapes %j', (text, expected) => {
    expect(escapeMarkdown(text)).toBe(expected);
  });

  it('leaves ordinary punctuation as it is', () => {
    expect(escapeMarkdown('A well-earned 2.5 km (finally)!')).toBe(
      'A well-earned 2.5 km (finally)!',
    );
  });
});

describe('formatDiaryMarkdown', () => {
  it('lists the oldest entry first', () => {
    const entries = [
      buildDiaryEntry({ date: '2027-03-10', polishedText: 'Later.', rawText: '' }),
      buildDiaryEntry({ date: '2027-03-09', polishedText: 'Earlier.', rawText: '' }),
    ];

    expect(formatDiaryMarkdown(entries, LABELS)).toBe(
      '# Diary\n\n## 2027-03-09\n\nEarlier.\n\n## 2027-03-10\n\nLater.\n',
    );
  });

  it('quotes every line of the original, escaped', () => {
    const entries = [buildDiaryEntry({ rawText: 'um first\n\n# second' })];

    expect(formatDiaryMarkdown(entries, LABELS)).toContain(
      '> **Original**\n>\n> um first\n>\n> \\# second\n',
    );
  });
});
