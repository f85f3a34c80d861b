import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { buildAlert, getAlertWindowStart } from '@core/alerts/alert';
import { parseRecord } from '@core/records/collections';
import type { Instant } from '@core/records/fields';
import type { UserProfile } from '@core/records/user-profile';

import { UserRepository } from '../common/repository';
import { isWriteConflict } from '../common/write-conflict';

import { claimReminder, releaseExpiredClaims } from './reminder-claims';
import type { ReminderDependencies } from './reminder-dependencies';

const PAGE_SIZE = 500;
const SEND_CONCURRENCY = 50;

interface Run extends ReminderDependencies {
  windowStart: Instant;
  profiles: Map<string, Promise<UserProfile | null>>;
}

async function* listDueReminders({
  firestore,
  getNow,
}: Run): AsyncGenerator<QueryDocumentSnapshot> {
  const query = firestore
    .collectionGroup('reminders')
    .where('status', '==', 'scheduled')
    .where('fireAt', '<=', getNow())
    .orderBy('fireAt')
    .limit(PAGE_SIZE);
  let page = await query.get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).get();
    yield* page.docs;
  }
}

function loadProfile({ profiles }: Run, repository: UserRepository): Promise<UserProfile | null> {
  const profile =
    profiles.get(repository.userId) ?? repository.getRecord('users', repository.userId);
  profiles.set(repository.userId, profile);
  return profile;
}

/** Each write has a precondition, so a reminder that its owner changed meanwhile is left as it is. */
async function sendReminder(run: Run, snapshot: QueryDocumentSnapshot): Promise<void> {
  const reminder = parseRecord('reminders', snapshot.data());
  const repository = new UserRepository(run.firestore, reminder.userId);
  // Pushes outside the window stop, so that a dead token is not retried forever.
  const pushService = reminder.fireAt >= run.windowStart ? run.pushService : null;
  const profile = pushService && (await loadProfile(run, repository));
  if (!pushService || !profile?.pushToken) {
    await snapshot.ref.update({ status: 'sent' }, { lastUpdateTime: snapshot.updateTime });
    return;
  }

  const event = reminder.sourceEventId
    ? await repository.getRecord('events', reminder.sourceEventId)
    : null;
  const { title, body, ...data } = buildAlert(reminder, event, profile);
  const claim = await claimReminder(run, snapshot);
  try {
    await pushService.send(profile.pushToken, title, body, data);
    await run.firestore
      .batch()
      .update(snapshot.ref, { status: 'sent' }, { lastUpdateTime: claim.reminderUpdateTime })
      .delete(claim.ref)
      .commit();
  } catch (error) {
    await claim.ref.delete();
    throw error;
  }
}

/** Sends every due reminder once and marks it `sent`. One whose send fails stays `scheduled`. */
export async function sendDueReminders(dependencies: ReminderDependencies): Promise<void> {
  await releaseExpiredClaims(dependencies);
  const run: Run = {
    ...dependencies,
    windowStart: getAlertWindowStart(dependencies.getNow()),
    profiles: new Map(),
  };

  async function sendOrReport(snapshot: QueryDocumentSnapshot): Promise<void> {
    try {
      await sendReminder(run, snapshot);
    } catch (error) {
      if (!isWriteConflict(error)) logger.error(`Sending ${snapshot.ref.path} failed`, error);
    }
  }
  await pMap(listDueReminders(run), sendOrReport, { concurrency: SEND_CONCURRENCY });
}
