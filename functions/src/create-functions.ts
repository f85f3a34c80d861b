import { type AccountDependencies, createAccountFunctions } from './account/account-functions';
import { createChatFunctions } from './chat/chat-functions';
import type { ChatDependencies } from './chat/handle-chat';
import type { MediaDependencies } from './media/media-dependencies';
import { createMediaFunctions } from './media/media-functions';
import type { MeetingDependencies } from './meetings/meeting-dependencies';
import { createMeetingFunctions } from './meetings/meeting-functions';
import type { ReminderDependencies } from './reminders/reminder-dependencies';
import { createReminderFunctions } from './reminders/reminder-functions';

export type Dependencies = AccountDependencies &
  ChatDependencies &
  MediaDependencies &
  MeetingDependencies &
  ReminderDependencies;

/**
 * Returns every Cloud Function by name. `createDependencies` runs on the first invocation, because
 * settings and secrets are not readable while the Firebase CLI discovers the functions.
 */
export function createFunctions(createDependencies: () => Dependencies): object {
  let dependencies: Dependencies | undefined;
  const getDependencies = (): Dependencies => (dependencies ??= createDependencies());

  return {
    ...createAccountFunctions(getDependencies),
    ...createChatFunctions(getDependencies),
    ...createMediaFunctions(getDependencies),
    ...createMeetingFunctions(getDependencies),
    ...createReminderFunctions(getDependencies),
  };
}
