import type { LanguageModel } from '../model/language-model';

import type { MeetingNotes } from './meeting-summarizer';
import { createModelMeetingSummarizer } from './model-meeting-summarizer';

const NOTES: MeetingNotes = {
  title: 'Launch',
  summary: 'The launch moves.',
  keyPoints: ['The beta went well.'],
  decisions: ['Move the launch.'],
  todos: ['Test payments'],
};
/** About three hours of Korean speech. */
const LONG_TRANSCRIPT = Array.from(
  { length: 2_000 },
  (_, index) => `${index}번째 안건은 결제 화면을 두 기종에서 모두 확인하는 일이에요.`,
);

function createSummarizer(buildReply: (input: object) => Partial<MeetingNotes> = () => ({})) {
  const inputs: object[] = [];
  const model: LanguageModel = {
    async generateJson({ input, schema }) {
      inputs.push(input);
      return { ok: true, value: schema.parse({ ...NOTES, ...buildReply(input) }) };
    },
  };
  return { inputs, summarizer: createModelMeetingSummarizer(model) };
}

it('sends a short transcript and its language in one request', async () => {
  const { summarizer, inputs } = createSummarizer();

  await summarizer.summarizeTranscript(['Hello.', 'Let us begin.'], 'ko');

  expect(inputs).toEqual([{ language: 'ko', transcript: ['Hello.', 'Let us begin.'] }]);
});

it("returns the model's notes", async () => {
  expect(await createSummarizer().summarizer.summarizeTranscript(['Hello.'], 'en')).toEqual(NOTES);
});

it('removes empty and repeated items', async () => {
  const { summarizer } = createSummarizer(() => ({
    todos: ['Test payments', ' ', ' Test payments '],
  }));

  expect((await summarizer.summarizeTranscript(['Hello.'], 'en')).todos).toEqual(['Test payments']);
});

it('shortens a title to the length limit', async () => {
  const { summarizer } = createSummarizer(() => ({ title: 'a'.repeat(300) }));

  expect((await summarizer.summarizeTranscript(['Hello.'], 'en')).title).toHaveLength(200);
});

it('fails with the code summary when the model does', async () => {
  const summarizer = createModelMeetingSummarizer({
    generateJson: async () => ({ ok: false, reason: 'timeout' }),
  });

  await expect(summarizer.summarizeTranscript(['Hello.'], 'en')).rejects.toMatchObject({
    code: 'summary',
  });
});

describe('a three-hour transcript', () => {
  it('reaches the model whole and in order', async () => {
    const { summarizer, inputs } = createSummarizer();

    await summarizer.summarizeTranscript(LONG_TRANSCRIPT, 'ko');

    expect(inputs.flatMap((input) => ('transcript' in input ? input.transcript : []))).toEqual(
      LONG_TRANSCRIPT,
    );
  });

  it('is sent in requests that fit a small context', async () => {
    const { summarizer, inputs } = createSummarizer(() => ({ summary: '요약'.repeat(200) }));

    await summarizer.summarizeTranscript(LONG_TRANSCRIPT, 'ko');

    expect(
      Math.max(...inputs.map((input) => Buffer.byteLength(JSON.stringify(input)))),
    ).toBeLessThan(6_200);
  });

  it('gets the merged summary', async () => {
    const { summarizer } = createSummarizer((input) => ({
      summary: 'parts' in input ? 'Merged.' : 'Partial.',
    }));

    expect((await summarizer.summarizeTranscript(LONG_TRANSCRIPT, 'ko')).summary).toBe('Merged.');
  });

  it('keeps the to-dos of every part', async () => {
    let partCount = 0;
    const { summarizer } = createSummarizer((input) => ({
      todos: 'transcript' in input ? [`To-do ${++partCount}`] : [],
    }));

    const { todos } = await summarizer.summarizeTranscript(LONG_TRANSCRIPT, 'ko');

    expect(todos).toHaveLength(partCount);
  });

  it("gets notes within Firestore's document limit however much the model writes", async () => {
    const items = Array.from({ length: 150 }, (_, index) => `${index}${'가'.repeat(3_000)}`);
    const { summarizer } = createSummarizer(() => ({ decisions: items, todos: items }));

    const notes = await summarizer.summarizeTranscript(LONG_TRANSCRIPT, 'ko');

    expect(Buffer.byteLength(JSON.stringify(notes))).toBeLessThan(500_000);
  });
});
