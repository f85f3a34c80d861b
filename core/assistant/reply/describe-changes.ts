import { hasChangedField } from '../planner/build-change';
import type { Change, Undo } from '../planner/outcome';

import { quoteText, type ReplyFormatter } from './reply-formatter';

const TIME_FIELDS = ['start', 'fireAt', 'dueDate', 'date'];
const TITLE_FIELDS = ['title', 'text'];

function describeUpdate(change: Change, formatter: ReplyFormatter): string {
  const { subject } = change;
  const phrases = formatter.phrases.changes;
  const title = formatter.formatTitle(subject);
  if (TIME_FIELDS.some((field) => hasChangedField(change, field)))
    return phrases.moved(title, formatter.formatWhen(subject));
  if (TITLE_FIELDS.some((field) => hasChangedField(change, field))) return phrases.renamed(title);
  if (subject.type === 'task') return phrases.reprioritized(title, subject.record.priority);
  if (subject.type !== 'event') return phrases.updated(title);

  const event = subject.record;
  if (event.location && hasChangedField(change, 'location'))
    return phrases.relocated(title, event.location);
  const isResized = !event.allDay && hasChangedField(change, 'end');
  return isResized ? phrases.resized(title, formatter.formatSlot(event)) : phrases.updated(title);
}

function describeChange(change: Change, formatter: ReplyFormatter): string {
  const { action, subject } = change;
  const phrases = formatter.phrases.changes;
  const title = formatter.formatTitle(subject);
  if (action === 'created')
    return phrases.created[subject.type](title, formatter.formatWhen(subject));
  return action === 'updated' ? describeUpdate(change, formatter) : phrases[action](title);
}

function listEventWarnings(change: Change, formatter: ReplyFormatter): string[] {
  const { action, subject, conflicts, isReminderAdjusted } = change;
  if (subject.type !== 'event') return [];
  const { grammar, changes: phrases } = formatter.phrases;
  const title = formatter.formatTitle(subject);
  const offsetMin = subject.record.reminderOffsetMin;

  const warnings: string[] = [];
  if (conflicts.length > 0) {
    warnings.push(
      phrases.overlap(title, grammar.formatList(conflicts.map((event) => quoteText(event.title)))),
    );
  }
  if (
    isReminderAdjusted ||
    (action === 'updated' && hasChangedField(change, 'reminderOffsetMin'))
  ) {
    const noReminderWarning = isReminderAdjusted
      ? phrases.reminderOmitted(title)
      : phrases.reminderRemoved;
    warnings.push(offsetMin ? phrases.reminderAdjusted(title, offsetMin) : noReminderWarning);
  }
  return warnings;
}

/** One confirmation for all of `changes`, whose cards hold the details, then their warnings. */
export function describeChanges(changes: Change[], formatter: ReplyFormatter): string[] {
  const [firstChange] = changes;
  if (!firstChange) return [];
  const phrases = formatter.phrases.changes;
  const sharedAction = changes.every(({ action }) => action === firstChange.action)
    ? firstChange.action
    : 'updated';
  return [
    changes.length === 1
      ? describeChange(firstChange, formatter)
      : phrases.several[sharedAction](changes.length),
    ...changes.flatMap((change) => listEventWarnings(change, formatter)),
    ...(changes.some(({ isRepeating }) => isRepeating) ? [phrases.notRepeating] : []),
  ];
}

export function describeUndo({ cards }: Undo, formatter: ReplyFormatter): string {
  const { undone, diaryEntry } = formatter.phrases.changes;
  const [card] = cards;
  if (!card || cards.length > 1) return undone.several(cards.length);
  const title = card.type === 'diary' ? diaryEntry : quoteText(card.title);
  return card.action === 'created' ? undone.created(title) : undone.changed(title);
}
