import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { buildAlert, getAlertWindowStart } from '@core/alerts/alert';
import type { Instant } from '@core/records/fields';
import type { UserProfile } from '@core/records/user-profile';

import { readRecord, UserRepository } from '../common/repository';
import { isWriteConflict } from '../common/write-conflict';

import { claimReminder, releaseExpiredClaims } from './reminder-claims';
import type { ReminderDependencies } from './reminder-dependencies';

const PAGE_SIZE = 500;
const SEND_CONCURRENCY = 50;

interface ReminderRun extends ReminderDependencies {
  windowStart: Instant;
  profiles: Map<string, Promise<UserProfile | null>>;
}

async function* listDueReminders({
  firestore,
  getNow,
}: ReminderRun): AsyncGenerator<QueryDocumentSnapshot> {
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

function loadProfile(
  { profiles }: ReminderRun,
  repository: UserRepository,
): Promise<UserProfile | null> {
  const profile =
    profiles.get(repository.userId) ?? repository.getRecord('users', repository.userId);
  profiles.set(repository.userId, profile);
  return profile;
}

async function markSent({ ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  await ref.update({ status: 'sent' }, { lastUpdateTime: updateTime });
}

/** Each write has a precondition, so a reminder that its owner changed meanwhile is left as it is. */
async function sendReminder(run: ReminderRun, snapshot: QueryDocumentSnapshot): Promise<void> {
  const { pushService } = run;
  const reminder = readRecord('reminders', snapshot);
  // Left `scheduled`, a malformed reminder or one with a dead token would delay every later run.
  if (!pushService || !reminder || reminder.fireAt < run.windowStart) return markSent(snapshot);
  const repository = new UserRepository(run.firestore, reminder.userId);
  const profile = await loadProfile(run, repository);
  if (!profile?.pushToken) return markSent(snapshot);

  const event = reminder.sourceEventId
    ? await repository.getRecord('events', reminder.sourceEventId)
    : null;
  const { title, body, ...data } = buildAlert(reminder, event, profile);
  const claim = await claimReminder(run, snapshot);
  try {
    await pushService.send(profile.pushToken, title, body, data).catch(() => {
      // The vendor's error can quote the token or the text.
      throw new Error('pushService rejected the message');
    });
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
  const run: ReminderRun = {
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
