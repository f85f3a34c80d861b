import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  DAILY_IMAGE_LIMIT,
  DAILY_MEETING_RUN_LIMIT,
  DAILY_REFUSED_PROMPT_LIMIT,
  DAILY_SUPPORT_REQUEST_LIMIT,
  DAILY_UPLOAD_LIMIT,
  FREE_DAILY_MESSAGE_LIMIT,
} from '@core/limits';
import { parseRecord } from '@core/records/collections';
import type { Instant } from '@core/records/fields';
import type { UsageCounter, UsageDay } from '@core/records/usage-day';
import { isPremium, type UserProfile } from '@core/records/user-profile';
import { toLocalDate } from '@core/scheduling/local-time';

import type { UserRepository } from './repository';
import { isWriteConflict } from './write-conflict';

const DAILY_LIMITS: Record<UsageCounter, number> = {
  chatCount: FREE_DAILY_MESSAGE_LIMIT,
  imageCount: DAILY_IMAGE_LIMIT,
  refusedPromptCount: DAILY_REFUSED_PROMPT_LIMIT,
  uploadCount: DAILY_UPLOAD_LIMIT,
  meetingRunCount: DAILY_MEETING_RUN_LIMIT,
  supportRequestCount: DAILY_SUPPORT_REQUEST_LIMIT,
};

// An attempt fails only when another succeeds, so this is also the number of simultaneous calls served.
const MAX_RESERVATION_ATTEMPT_COUNT = 100;

export interface QuotaReservation {
  counter: UsageCounter;
  /** The day's counters, including this reservation. */
  usageDay: UsageDay;
}

function getDailyLimit(profile: UserProfile, counter: UsageCounter, now: Instant): number {
  return counter === 'chatCount' && isPremium(profile, now) ? Infinity : DAILY_LIMITS[counter];
}

/**
 * Adds one to `counter` for the user's local date, or throws `resource-exhausted` at its limit.
 * A date has one counter in every time zone, so changing zones can only borrow from an adjacent day.
 */
export async function reserveQuota(
  repository: UserRepository,
  profile: UserProfile,
  counter: UsageCounter,
  now: Instant,
): Promise<QuotaReservation> {
  const limit = getDailyLimit(profile, counter, now);
  const date = toLocalDate(now, profile.timeZone);
  const ref = repository.getRef('usageDays', date);

  // Compare-and-set: simultaneous transactions on one document time out waiting for its lock.
  for (let attempt = 0; attempt < MAX_RESERVATION_ATTEMPT_COUNT; attempt += 1) {
    const snapshot = await ref.get();
    const storedUsageDay = parseRecord(
      'usageDays',
      snapshot.data() ?? { id: date, date, userId: profile.userId },
    );
    if (storedUsageDay[counter] >= limit) {
      throw new HttpsError(
        'resource-exhausted',
        `${counter} reached its limit of ${limit} on ${date}`,
      );
    }

    const usageDay = { ...storedUsageDay, [counter]: storedUsageDay[counter] + 1 };
    const batch = repository.buildBatch();
    if (snapshot.exists) batch.update(ref, usageDay, { lastUpdateTime: snapshot.updateTime });
    else batch.create(ref, usageDay);
    try {
      await repository.commitBatch(batch);
      return { counter, usageDay };
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
    }
  }
  throw new HttpsError(
    'unavailable',
    `${counter} changed during ${MAX_RESERVATION_ATTEMPT_COUNT} reservation attempts`,
  );
}

/** Returns a reservation to the date that it was taken from. */
export function releaseQuota(
  repository: UserRepository,
  { counter, usageDay }: QuotaReservation,
): Promise<void> {
  const ref = repository.getRef('usageDays', usageDay.id);
  return repository.commitBatch(
    repository.buildBatch().update(ref, counter, FieldValue.increment(-1)),
  );
}
