import type { Message } from '../../records/message';
import type { PendingClarification } from '../planner/conversation';
import type { Outcome, Question } from '../planner/outcome';
import type { PlanContext } from '../planner/plan-context';
import { toRecordRef } from '../planner/typed-record';

import { buildCards } from './build-cards';
import { describeAnswer } from './describe-answer';
import { describeChanges, describeUndo } from './describe-changes';
import { describeQuestion, listOptions } from './describe-question';
import type { Names, Phrases } from './phrases';
import { ReplyFormatter } from './reply-formatter';

export interface Persona {
  userCallName: string;
  assistantName: string;
  /** The name on the last reply, or null before the first. */
  previousAssistantName: string | null;
}

export type Reply = Pick<Message, 'text' | 'actionRefs' | 'clarification'>;

function describeOutcome(
  outcome: Outcome,
  context: PlanContext,
  formatter: ReplyFormatter,
): string[] {
  if (outcome.kind === 'image') return [formatter.phrases.changes.drawing];
  if (outcome.kind === 'undo') return [describeUndo(outcome, formatter)];
  if (outcome.kind === 'rejection') return formatter.phrases.rejections[outcome.reason];
  return outcome.kind === 'answer' ? describeAnswer(outcome, context, formatter) : [];
}

/** What was done, refused and found, addressed to the user. */
function listStatements(
  outcomes: Outcome[],
  names: Names,
  context: PlanContext,
  formatter: ReplyFormatter,
): string[] {
  const changes = outcomes.filter((outcome) => outcome.kind === 'change');
  const statements = new Set([
    ...describeChanges(changes, formatter),
    ...outcomes.flatMap((outcome) => describeOutcome(outcome, context, formatter)),
  ]);
  return [...statements].map((sentence, index) =>
    index === 0 ? formatter.phrases.grammar.addressUser(sentence, names.user) : sentence,
  );
}

function listIntroduction(
  { assistantName, previousAssistantName }: Persona,
  { persona }: Phrases,
): string[] {
  if (previousAssistantName === assistantName) return [];
  return [
    previousAssistantName === null
      ? persona.introduce(assistantName)
      : persona.announceRename(assistantName),
  ];
}

function buildText(
  outcomes: Outcome[],
  persona: Persona,
  context: PlanContext,
  formatter: ReplyFormatter,
): string {
  const { phrases } = formatter;
  const names = {
    user: phrases.grammar.formatUserName(persona.userCallName),
    assistant: persona.assistantName,
  };
  const question = outcomes.find((outcome) => outcome.kind === 'question');
  const sentences = [
    ...listStatements(outcomes, names, context, formatter),
    ...outcomes.filter((outcome) => outcome.kind === 'modelText').map(({ text }) => text),
    ...(question ? describeQuestion(question, formatter) : []),
  ];
  if (sentences.length > 0) return [...listIntroduction(persona, phrases), ...sentences].join(' ');

  // Small talk gets a reply only on its own, and that reply already has both names.
  const topic = outcomes.find((outcome) => outcome.kind === 'smallTalk')?.topic ?? 'help';
  return phrases.persona.smallTalk[topic](names);
}

function buildClarification(
  [question, ...queuedQuestions]: Question[],
  context: PlanContext,
  formatter: ReplyFormatter,
): Reply['clarification'] {
  if (!question) return null;
  const options = listOptions(question, formatter);
  const state: PendingClarification = {
    field: question.field,
    intent: question.intent,
    options,
    recordRefs: question.records.map(toRecordRef),
    queuedIntents: queuedQuestions.map(({ intent }) => intent),
    queuedRefs: queuedQuestions.flatMap(({ records }) => records.map(toRecordRef)),
    sentAt: context.sentAt,
    contextDate: context.contextDate,
  };
  return {
    options: [...options.map(({ label }) => label), formatter.phrases.questions.labels.cancel],
    state: JSON.stringify(state),
  };
}

/** Words and cards for `outcomes`. Of several questions it asks the first and queues the rest. */
export function buildReply(outcomes: Outcome[], persona: Persona, context: PlanContext): Reply {
  const formatter = new ReplyFormatter(context.language, context.timeZone, context.now);
  const questions = outcomes.filter((outcome) => outcome.kind === 'question');
  return {
    text: buildText(outcomes, persona, context, formatter),
    actionRefs: buildCards(
      outcomes.filter((outcome) => outcome.kind !== 'question' || outcome === questions[0]),
    ),
    clarification: buildClarification(questions, context, formatter),
  };
}
