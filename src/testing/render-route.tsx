import { renderRouter } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';

import { ServicesContext } from '@/hooks/use-services';
import '@/i18n/i18n';
import type { Services } from '@/services/services';
import { InMemoryRecordGateway } from '@/store/testing/in-memory-record-gateway';
import type { ActionRef } from '@core/records/message';
import { buildCreateMutation, type Mutation } from '@core/records/mutation';
import {
  buildDiaryEntry,
  buildEvent,
  buildMessage,
  buildProfile,
  buildReminder,
  buildTask,
  TEST_NOW,
} from '@core/testing/builders';
import { buildMeeting } from '@core/testing/meeting-builders';

import { createTestServices } from './test-services';

export const ROUTE_DIRECTORY = 'src/app';

function buildRecordMutations(userId: string): Mutation[] {
  const actionRef: ActionRef = {
    type: 'event',
    id: 'event-1',
    action: 'created',
    title: 'Dentist',
    changes: [],
    conflicts: [],
  };
  const image = {
    id: 'image-1',
    userId,
    prompt: 'Quiet hills',
    imageKey: 'hills.png',
    createdAt: TEST_NOW,
  };
  const meeting = buildMeeting({
    title: 'Launch planning',
    status: 'ready',
    summary: 'The launch moves to April.',
  });
  return [
    buildCreateMutation('users', buildProfile({ id: userId, userId })),
    buildCreateMutation('diaryEntries', buildDiaryEntry({ mood: 4 })),
    buildCreateMutation('events', buildEvent()),
    buildCreateMutation('generatedImages', image),
    buildCreateMutation('meetings', meeting),
    buildCreateMutation('messages', buildMessage({ role: 'assistant', actionRefs: [actionRef] })),
    buildCreateMutation('reminders', buildReminder()),
    buildCreateMutation('tasks', buildTask()),
  ];
}

interface RenderOptions {
  isSignedIn?: boolean;
  hasProfile?: boolean;
  overrides?: Partial<Services>;
}

/** Renders the whole app for a new user who has one record of each kind. */
export function renderRoute(
  initialUrl: string,
  { isSignedIn = true, hasProfile = true, overrides }: RenderOptions = {},
): { gateway: InMemoryRecordGateway } {
  const userId = randomUUID();
  const gateway = new InMemoryRecordGateway();
  if (hasProfile) gateway.applyMutations(buildRecordMutations(userId));
  const session = isSignedIn ? { userId, email: 'mina@example.com' } : null;
  const services = { ...createTestServices(session, gateway), ...overrides };
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { gateway };
}
