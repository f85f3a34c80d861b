import type { Mood } from '../../records/diary-entry';
import type { Language } from '../../records/fields';
import type { Priority } from '../../records/task';
import type { IntentOf, RecordType, TaskFilter } from '../intent';

import type { PatternTable, Rewrites } from './patterns';

/** Words that structure speech and carry no request. */
export interface SpeechVocabulary {
  /** Hesitation sounds, with the comma that follows them. Global. */
  filler: RegExp;
  /** Wake words, conjunctions and politeness at either end of a clause. */
  padding: RegExp;
  /** Announces that the next words replace the previous ones. */
  correction: RegExp;
  /** The first one that matches puts a clause's words in their usual order. */
  reorderings: Rewrites;
  /** A space at which a new clause may start. */
  clauseBoundary: RegExp;
  /** The end and the start of two fragments that no word or mark separates. */
  runOnEnd: RegExp;
  runOnStart: RegExp;
  /** Tells a request in a story from the story's own verbs: "I had to call and cancel". */
  directRequest: RegExp;
  /** Several times for one plan: "on Monday and on Friday". */
  timeList: RegExp;
  /** Whether a command follows its objects. */
  isVerbFinal: boolean;
  /** Shows that a fragment relies on the previous one: "add it to my calendar". */
  backReference: RegExp;
}

/** Commands that add a record. */
export interface AdditionSignals {
  diaryCommand: RegExp;
  taskCommand: RegExp;
  imageCommand: RegExp;
  /** Always asks for a reminder. */
  remindCommand: RegExp;
  /** Asks for a reminder unless it subscribes to a foreign topic: "alert me to breaking news". */
  notifyCommand: RegExp;
  /** Asks for a reminder only with an exact time or a chore: "tell me at 5 to leave". */
  tellCommand: RegExp;
  /** Adds a record, whatever its object. */
  addCommand: RegExp;
  /** Adds a record only when its object is a record or a plan: "make", "set". */
  makeCommand: RegExp;
  /** Puts an addition in the calendar, whatever it names. */
  calendarCommand: RegExp;
}

/** Commands that change a stored record. */
export interface EditSignals {
  deleteCommand: RegExp;
  /** A verb of deletion in any position. It counts only beside a record noun. */
  deleteWord: RegExp;
  completeCommand: RegExp;
  updateCommand: RegExp;
  /** Ends in a time, with no verb that says what to do with it. */
  timeChoice: RegExp;
}

export interface QuestionSignals {
  question: RegExp;
  /** A question unless it has an exact time: "my schedule tomorrow". */
  impliedQuestion: RegExp;
  lookupCommand: RegExp;
  /** Makes a question one about the user's records, although it names a foreign topic. */
  ownRecord: RegExp;
  /** Makes a question one about the user's records, although it names no record. */
  agendaPhrase: RegExp;
}

export interface StatementSignals {
  /** Names one of Doran's records or lists. */
  recordNoun: RegExp;
  /** Names something that people put in a calendar. */
  planNoun: RegExp;
  /** States an arrangement: "I'm having", "is on". */
  planStatement: RegExp;
  /** Doubts or denies a plan. */
  tentative: RegExp;
  obligation: RegExp;
  /** Reads like an item on a to-do list: "buy milk". */
  chore: RegExp;
  /** Reports a chore as done: "I paid the gas bill". */
  choreReport: RegExp;
  pastTense: RegExp;
  /** Shows that the speaker is describing their own life. */
  personalStory: RegExp;
  /** Makes a statement a story, although it names a foreign topic or is in the present tense. */
  narration: RegExp;
  /** Shows that the speaker is asking something of the assistant. */
  addressee: RegExp;
  /** Has a predicate, so it is a sentence and not the name of a plan. */
  fullSentence: RegExp;
  /** Has the grammar of a statement, unlike a search phrase, a question or an order. */
  declarative: RegExp;
  /** Has the grammar of an order, whatever its verb: "mop the floor". */
  imperative: RegExp;
}

/** What other assistants do and Doran does not. */
export interface ForeignSignals {
  /** "Weather", "playlist", "email". */
  foreignTopic: RegExp;
  /** "Turn on", "play". */
  foreignCommand: RegExp;
  /** Asks for advice or about the world: "how do I", "near me". */
  generalQuestion: RegExp;
}

/** The evidence that `classifyIntent` weighs. */
export type Signals = AdditionSignals &
  EditSignals &
  QuestionSignals &
  StatementSignals &
  ForeignSignals;

/** Words that give the fields of a new record. */
export interface FieldVocabulary {
  recordTypes: PatternTable<RecordType>;
  priorities: PatternTable<Priority>;
  /** Matches a clause with its time phrases restored. */
  deadline: RegExp;
  /** A relative date that counts from another time, and not from today: "two days before". */
  distancePhrase: RegExp;
  /** A word and a time phrase that may say what a record is about, not when: "the 5pm" call. */
  topicTime: RegExp;
  /** The day of the record last discussed: "that morning". */
  discussedDate: RegExp;
  alarm: RegExp;
  /** A request to be woken, and its title, from which the time resolver infers the morning. */
  wakeUp: { pattern: RegExp; title: string };
  noReminder: RegExp;
  /** A reminder request appended to an event: "and remind me an hour before". */
  eventReminder: RegExp;
  /** Group `location`. */
  location: RegExp;
}

/** Words that surround a title. */
export interface TitleVocabulary {
  /** Group `title`, whose words are all kept: "called Book club", "remind me to add salt". */
  quotedTitle: RegExp;
  /** Joins a time phrase to the title: "is", "due". */
  timeConnector: RegExp;
  /** Removed anywhere. */
  noise: RegExp;
  /** Removed from either end. */
  affix: RegExp;
  /** Also removed from an event's title, whereas a task keeps it: "book the". */
  eventAffix: RegExp;
  /** The first one that matches is applied last. */
  rewrites: Rewrites;
  imagePromptAffix: RegExp;
}

/** Words that refer to stored records, to change them or ask about them. */
export interface ReferenceVocabulary {
  /** Groups `value` and, unless it is the record last discussed, `target`. */
  renames: readonly RegExp[];
  relocations: readonly RegExp[];
  /** The sign of a move by an amount: "push it back an hour". */
  shiftDirections: PatternTable<1 | -1>;
  /** The sign of a change of length by an amount: "extend it by ten minutes". */
  resizeDirections: PatternTable<1 | -1>;
  /** A time phrase that asks for a change by itself. */
  newTime: RegExp;
  /** Shows that a time range is the new value, and not the old time followed by the new one. */
  newRange: RegExp;
  /** Shows that a lead is for an event's reminder, and does not move the event. */
  reminderChange: RegExp;
  /** Turns off the reminder of the event last discussed. */
  reminderRemoval: RegExp;
  bulk: RegExp;
  /** Means every record when no keyword narrows it: "clear my calendar". */
  collection: RegExp;
  next: RegExp;
  queryTopics: PatternTable<IntentOf<'query'>['topic']>;
  taskFilters: PatternTable<TaskFilter>;
  /** A clock time that bounds a question on one side: "after 5". */
  openRanges: PatternTable<'after' | 'before'>;
  /** A question about the record last discussed: "where is it". */
  discussedQuestion: RegExp;
  pastQuestion: RegExp;
}

export interface KeywordVocabulary {
  /** Words and phrases that identify no record. */
  stopWord: RegExp;
  /** The first one that matches reduces a word to its search form. */
  rewrites: Rewrites;
}

export interface DiaryVocabulary {
  /** A match is consumed, so negated phrases precede the words that they contain. */
  moods: PatternTable<Mood>;
  /** A time phrase that says when something happened, and not what it was for. */
  datingPhrase: RegExp;
  /** A time that the described day is compared with: "better than yesterday". */
  comparedTime: RegExp;
  /** All applied, in order: discourse fillers, stutters and spelling. */
  cleanups: Rewrites;
  /** Words to capitalise. Global. */
  properNoun?: RegExp;
  /** A space between two sentences of an unpunctuated transcript. */
  sentenceBoundary: RegExp;
  /** The start of a sentence that changes the subject. */
  paragraphOpener: RegExp;
}

/** Everything that the parser knows of one language. */
export interface Vocabulary {
  language: Language;
  speech: SpeechVocabulary;
  smallTalk: PatternTable<IntentOf<'smallTalk'>['topic']>;
  /** A whole utterance that takes back the last action. */
  undoCommand: RegExp;
  signals: Signals;
  fields: FieldVocabulary;
  titles: TitleVocabulary;
  references: ReferenceVocabulary;
  keywords: KeywordVocabulary;
  diary: DiaryVocabulary;
}
