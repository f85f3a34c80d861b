import { addMilliseconds } from 'date-fns';

import type { ChatRequest } from '@core/api/chat';
import { buildRecentMessagesQuery } from '@core/queries/messages';
import { type CollectionName, parseRecord, type RecordOf } from '@core/records/collections';
import { evaluateQuery } from '@core/records/evaluate-query';
import type { Message } from '@core/records/message';
import { applyMutation, buildCreateMutation, type Mutation } from '@core/records/mutation';
import type { UserProfile } from '@core/records/user-profile';
import { toLocalDate } from '@core/scheduling/local-time';
import { buildMessage, buildProfile, TEST_NOW } from '@core/testing/builders';

import { RECENT_MESSAGE_COUNT } from '../../functions/src/chat/load-context';
import type { RecordReader } from '../../functions/src/chat/load-records';
import { processMessage } from '../../functions/src/chat/process-message';
import type { LanguageModel } from '../../functions/src/model/language-model';

const EXCHANGE_DURATION_MS = 2;

/** The chat pipeline over records held in memory, for tests that need no emulator. */
export class InMemoryChat {
  now = TEST_NOW;
  profile: UserProfile;
  imageCount = 0;
  private messageCount = 0;
  private readonly documents = new Map<string, unknown>();
  private readonly reader: RecordReader = {
    getRecord: async (collection, id) => this.getRecord(collection, id),
    queryRecords: async (query) => evaluateQuery(this.listRecords(query.collection), query),
  };

  constructor(
    profile: Partial<UserProfile> = {},
    private readonly languageModel: LanguageModel | null = null,
  ) {
    this.profile = buildProfile(profile);
  }

  getRecord = <C extends CollectionName>(collection: C, id: string): RecordOf<C> | null => {
    const document = this.documents.get(`${collection}/${id}`);
    return document ? parseRecord(collection, document) : null;
  };

  listRecords<C extends CollectionName>(collection: C): RecordOf<C>[] {
    return [...this.documents]
      .filter(([path, document]) => document && path.startsWith(`${collection}/`))
      .map(([, document]) => parseRecord(collection, document));
  }

  commitMutations(mutations: Mutation[]): void {
    for (const mutation of mutations) {
      const { collection, id } = mutation;
      this.documents.set(
        `${collection}/${id}`,
        applyMutation(this.getRecord(collection, id), mutation),
      );
    }
  }

  seedRecords<C extends CollectionName>(collection: C, records: RecordOf<C>[]): void {
    this.commitMutations(
      records.map((record) => buildCreateMutation<CollectionName>(collection, record)),
    );
  }

  /** Returns the assistant's reply. */
  async sendMessage(text: string, overrides: Partial<ChatRequest> = {}): Promise<Message> {
    const { profile, now, imageCount } = this;
    const date = toLocalDate(now, profile.timeZone);
    this.messageCount += 1;
    const { userMessage, reply, mutations } = await processMessage(
      this.reader,
      this.languageModel,
      {
        request: { messageId: `sent-${this.messageCount}`, text, sentAt: now, ...overrides },
        recentMessages: await this.reader.queryRecords(
          buildRecentMessagesQuery(RECENT_MESSAGE_COUNT),
        ),
        usageDay: parseRecord('usageDays', { id: date, date, userId: profile.userId, imageCount }),
        profile,
        now,
      },
    );
    this.commitMutations(mutations);
    this.seedRecords('messages', [userMessage, reply]);
    this.now = addMilliseconds(now, EXCHANGE_DURATION_MS).toISOString();
    return reply;
  }
}

/** A chat in which the assistant has already introduced itself. */
export function createOngoingChat(
  profile: Partial<UserProfile> = {},
  languageModel: LanguageModel | null = null,
): InMemoryChat {
  const chat = new InMemoryChat(profile, languageModel);
  const { assistantName } = chat.profile;
  chat.seedRecords('messages', [
    buildMessage({
      role: 'assistant',
      text: 'Hello.',
      assistantName,
      createdAt: '2027-01-01T00:00:00.000Z',
    }),
  ]);
  return chat;
}

export function createKoreanChat(): InMemoryChat {
  return createOngoingChat({ language: 'ko', assistantName: '보미', userCallName: '민아' });
}
