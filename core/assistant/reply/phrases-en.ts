import type { Phrases } from './phrases';

const FINAL_PUNCTUATION_PATTERN = /[.!?]$/;
const BARE_ADVERBIAL_PATTERN = /^(today|tomorrow|yesterday|from|last|this|next)\b/;

const NOUNS = {
  event: ['event', 'events'],
  reminder: ['reminder', 'reminders'],
  task: ['task', 'tasks'],
  diary: ['diary entry', 'diary entries'],
};
const MOOD_WORDS = { 1: 'very low', 2: 'a bit low', 3: 'okay', 4: 'good', 5: 'great' };
const ABILITIES =
  'I can add events, reminders and tasks, keep your diary, answer questions about them, and draw pictures.';

/** "tomorrow", but "on Friday". */
function toAdverbial(when: string): string {
  return BARE_ADVERBIAL_PATTERN.test(when) ? when : `on ${when}`;
}

function formatQuantity(count: number): string {
  return count === 2 ? 'Both' : `All ${count}`;
}

const grammar: Phrases['grammar'] = {
  formatUserName: (callName) => callName,
  addressUser: (sentence, userName) =>
    sentence.replace(FINAL_PUNCTUATION_PATTERN, (mark) => `, ${userName}${mark}`),
  formatClock: (hour, minute) => {
    const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
    return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
  },
  formatMoment: (day, clock) => `${day} at ${clock}`,
  formatSpan: (start, end) => `from ${start} to ${end}`,
  formatItem: (title, when) => `${title} (${when})`,
  formatCount: (type, count) => `${count} ${NOUNS[type][count === 1 ? 0 : 1]}`,
  formatList: (items) =>
    [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and '),
  periodNames: {
    week: ['last week', 'this week', 'next week'],
    month: ['last month', 'this month', 'next month'],
  },
};

export const ENGLISH_PHRASES: Phrases = {
  grammar,
  persona: {
    introduce: (assistantName) => `Hi, I’m ${assistantName}.`,
    announceRename: (assistantName) => `I’m ${assistantName} now, and I like the name.`,
    smallTalk: {
      greeting: ({ user, assistant }) => `Hi ${user}, it’s ${assistant}. What’s on your mind?`,
      thanks: ({ user, assistant }) => `Any time, ${user}. That’s what ${assistant} is here for.`,
      name: ({ user, assistant }) =>
        `I’m ${assistant}, your assistant. It’s good to talk with you, ${user}.`,
      help: ({ user, assistant }) =>
        `I’m ${assistant}. ${ABILITIES} Try “Dentist Thursday at 2pm”, ${user}, or just tell me about your day.`,
      acknowledgement: ({ user, assistant }) =>
        `All right, ${user}. ${assistant} is here if you need anything else.`,
      farewell: ({ user, assistant }) => `Talk soon, ${user}. ${assistant} will be right here.`,
    },
  },
  changes: {
    created: {
      event: (title, when) => `${title} is set for ${when}.`,
      reminder: (_title, when) => `I’ll remind you ${toAdverbial(when)}.`,
      task: (title, when) =>
        when ? `I added ${title}, due ${when}.` : `I added ${title} to your tasks.`,
      diary: (_title, when) => `I saved that in your diary for ${when}.`,
    },
    moved: (title, when) => `I moved ${title} to ${when}.`,
    resized: (title, span) => `${title} now runs ${span}.`,
    relocated: (title, location) => `${title} is now at ${location}.`,
    renamed: (title) => `I renamed it to ${title}.`,
    reprioritized: (title, priority) => `${title} is now ${priority} priority.`,
    updated: (title) => `I updated ${title}.`,
    completed: (title) => `${title} is done. Nice work.`,
    deleted: (title) => `I deleted ${title}.`,
    several: {
      created: (count) => `${formatQuantity(count)} are set.`,
      updated: (count) => `${formatQuantity(count)} changes are saved.`,
      completed: (count) => `${formatQuantity(count)} are done. Nice work.`,
      deleted: (count) => `${formatQuantity(count)} are deleted.`,
    },
    undone: {
      created: (title) => `Okay, I removed ${title}.`,
      changed: (title) => `I put ${title} back as it was.`,
      several: (count) => `${formatQuantity(count)} are undone.`,
    },
    diaryEntry: 'that diary entry',
    drawing: 'I’ll draw that now.',
    overlap: (title, conflictTitles) => `${title} overlaps with ${conflictTitles}.`,
    reminderAdjusted: (title, offsetMin) => `I’ll remind you ${offsetMin} minutes before ${title}.`,
    reminderOmitted: (title) => `It’s too late for a reminder before ${title}.`,
    reminderRemoved: 'Its reminder is off.',
    notRepeating: 'I saved only the first one; it does not repeat.',
  },
  rejections: {
    timePassed: ['That time has passed.', 'Tell me a later one and I’ll set it.'],
    invalidTime: ['I can’t find that date or time on the calendar.', 'Could you say it again?'],
    noMatch: ['I couldn’t find that one.', 'Try its name or its day.'],
    noChange: ['There was nothing to change.'],
    nothingToUndo: ['There’s nothing I can undo.'],
    editedSinceAction: [
      'That was edited afterwards.',
      'To discard the edit too, tap Undo on its card.',
    ],
    imageLimit: ['That’s all of today’s images.', 'I can draw again tomorrow.'],
    tooManyActions: [
      'That’s too many requests for one message.',
      'Could you send a few at a time?',
    ],
    cancelled: ['Okay, I’ll leave it.'],
    expired: ['It’s been a while since I asked.', 'Could you tell me the whole request again?'],
    unrecognized: ['I’m not sure what to do with that.', ABILITIES],
  },
  questions: {
    title: {
      createEvent: 'What should I call the event?',
      createReminder: 'What should I remind you about?',
      createTask: 'What’s the task?',
      image: 'What should I draw?',
    },
    missingDate: (title) => `When should I set ${title || 'it'} for?`,
    missingTime: (title) => `What time should I set ${title || 'it'} for?`,
    newTime: (title) => `When should I move ${title} to?`,
    alternatives: (title, labels) => `Should I set ${title || 'it'} for ${labels.join(' or ')}?`,
    whichRecord: 'Which one do you mean?',
    confirm: {
      update: (subject) => `Should I change ${subject}?`,
      complete: (subject) => `Should I mark ${subject} as done?`,
      delete: (subject) => `Should I delete ${subject}?`,
    },
    finalDeletion: 'This can’t be undone.',
    labels: { yes: 'Yes', delete: 'Delete', cancel: 'Cancel', allDay: 'All day' },
  },
  answers: {
    noMatch: (keywords, period) => {
      const qualifiers = [keywords && `about ${keywords}`, period && toAdverbial(period)].filter(
        Boolean,
      );
      return `I found nothing ${qualifiers.join(' ') || 'like that'}.`;
    },
    nothingPlanned: (period) => `I found nothing planned ${toAdverbial(period)}.`,
    nothingUpcoming: 'You have nothing coming up.',
    noOpenTasks: (filter) => `You have no ${filter} tasks.`,
    partialMatch: (keywords) => `I found no exact match for ${keywords}.`,
    agenda: (counts, period, tense) =>
      `You ${tense === 'past' ? 'had' : 'have'} ${counts} ${toAdverbial(period)}.`,
    openTasks: (count, filter) => `You have ${count} ${filter} ${count === 1 ? 'task' : 'tasks'}.`,
    found: { future: 'Here’s what’s coming up.', past: 'Here are the most recent ones.' },
    summary: (items, hasMore) => (hasMore ? `They include ${items}.` : `That’s ${items}.`),
    next: (title, when) => `Next up is ${title} ${toAdverbial(when)}.`,
    scheduled: (title, when, tense) =>
      `${title} ${tense === 'past' ? 'was' : 'is'} ${toAdverbial(when)}.`,
    location: (location) => `The place is ${location}.`,
    openTask: (title, day) => (day ? `${title} is due ${day}.` : `${title} is on your task list.`),
    doneTask: (title, day) => `You finished ${title} ${toAdverbial(day)}.`,
    diaryMention: (keywords, day) =>
      keywords
        ? `Your diary mentions ${keywords} ${toAdverbial(day)}.`
        : `Here’s your diary for ${day}.`,
    free: (when) => `You’re free ${toAdverbial(when)}.`,
    freeSlots: (slots, day) => `You’re free ${slots} ${toAdverbial(day)}.`,
    busy: (titles) => `You have ${titles} then.`,
    freeDays: (days, hasMore) =>
      hasMore ? `Your first free days are ${days}.` : `You have no events on ${days}.`,
    noFreeDay: (period) => `You have plans every day ${period}.`,
    mood: ({ level, average, entryCount, period }) => [
      `Your mood was ${MOOD_WORDS[level]} ${toAdverbial(period)}.`,
      `It averaged ${average} out of 5 over ${grammar.formatCount('diary', entryCount)}.`,
    ],
    moodExtremes: 'Here are the highest and the lowest.',
    noMood: (period) => `I found no mood in your diary ${toAdverbial(period)}.`,
  },
};
