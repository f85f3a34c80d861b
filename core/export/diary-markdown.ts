import { buildDiaryTimelineQuery } from '../queries/diary';
import type { DiaryEntry } from '../records/diary-entry';
import { evaluateQuery } from '../records/evaluate-query';

const LINE_BREAK_PATTERN = /\r\n?|\n/;
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&~|#$]/g;
const BLOCK_MARKER_PATTERN = /^[-+=]/;
const ORDERED_LIST_MARKER_PATTERN = /^(\d+)([.)])/;
const INDENT_PATTERN = /^[ \t]+/;
const SINGLE_LINE_BREAK_PATTERN = /(?<=[^\n])\n(?=[^\n])/g;
const NO_BREAK_SPACE = '\u00A0';

/** The document's own text, in the user's language. */
export interface DiaryMarkdownLabels {
  title: string;
  originalTitle: string;
  formatHeading(entry: DiaryEntry): string;
  /** The mood and the photo count; empty when the entry has neither. */
  formatDetails(entry: DiaryEntry): string;
}

function escapeLine(line: string): string {
  return line
    .trimEnd()
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(BLOCK_MARKER_PATTERN, '\\$&')
    .replace(ORDERED_LIST_MARKER_PATTERN, '$1\\$2')
    .replace(INDENT_PATTERN, (indent) => NO_BREAK_SPACE.repeat(indent.length));
}

/** Returns Markdown that renders as `text`, with its line breaks and indentation. */
export function escapeMarkdown(text: string): string {
  return text
    .split(LINE_BREAK_PATTERN)
    .map(escapeLine)
    .join('\n')
    .replace(SINGLE_LINE_BREAK_PATTERN, '  \n');
}

function formatOriginal({ rawText, polishedText }: DiaryEntry, title: string): string {
  if (rawText === '' || rawText === polishedText) return '';
  const lines = [`**${title}**`, '', ...escapeMarkdown(rawText).split('\n')];
  return lines.map((line) => (line === '' ? '>' : `> ${line}`)).join('\n');
}

/** Formats the diary as one document, oldest entry first. */
export function formatDiaryMarkdown(entries: DiaryEntry[], labels: DiaryMarkdownLabels): string {
  const sortedEntries = evaluateQuery(entries, buildDiaryTimelineQuery(entries.length)).reverse();
  const entryBlocks = sortedEntries.flatMap((entry) => [
    `## ${labels.formatHeading(entry)}`,
    labels.formatDetails(entry),
    escapeMarkdown(entry.polishedText),
    formatOriginal(entry, labels.originalTitle),
  ]);
  const blocks = [`# ${escapeMarkdown(labels.title)}`, ...entryBlocks];
  return `${blocks.filter((block) => block !== '').join('\n\n')}\n`;
}
