import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { CallableName, ResponseOf } from '@core/api/callables';
import { type CollectionName, parseRecord, type RecordOf } from '@core/records/collections';
import type { LocalDate } from '@core/records/fields';
import { buildCreateMutation } from '@core/records/mutation';
import type { UsageCounter } from '@core/records/usage-day';
import type { UserProfile } from '@core/records/user-profile';
import { buildProfile } from '@core/testing/builders';

import { UserRepository } from '../../functions/src/common/repository';
import { emulatorDependencies } from '../admin-app';
import { AUTH_PORT, getFunctionsUrl, LOOPBACK_HOST } from '../emulator-config';

export const TEST_PASSWORD = 'doran-demo';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${AUTH_PORT}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
const MAX_LISTED_RECORD_COUNT = 1_000;

export interface TestUser {
  userId: string;
  email: string;
  idToken: string;
  repository: UserRepository;
}

function postJson(
  url: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export async function signInTestUser(email: string): Promise<TestUser> {
  const response = await postJson(SIGN_IN_URL, {
    email,
    password: TEST_PASSWORD,
    returnSecureToken: true,
  });
  const { localId, idToken } = z
    .object({ localId: z.string(), idToken: z.string() })
    .parse(await response.json());
  return {
    userId: localId,
    email,
    idToken,
    repository: new UserRepository(emulatorDependencies.firestore, localId),
  };
}

/** Creates an account on the emulators that has finished Onboarding. */
export async function createTestUser(
  profile: Partial<UserProfile> = {},
  email: string = `${randomUUID()}@doran.test`,
): Promise<TestUser> {
  await emulatorDependencies.auth.createUser({ email, password: TEST_PASSWORD });
  const user = await signInTestUser(email);
  await seedRecords(user, 'users', [buildProfile({ ...profile, userId: user.userId })]);
  return user;
}

/** Writes `records` as `user`'s own, with their search tokens, bypassing the rules. */
export async function seedRecords<C extends CollectionName>(
  user: TestUser,
  collection: C,
  records: RecordOf<C>[],
): Promise<void> {
  await user.repository.commitMutations(
    records.map((record) =>
      buildCreateMutation<CollectionName>(collection, { ...record, userId: user.userId }),
    ),
  );
}

export function seedUsage(
  user: TestUser,
  date: LocalDate,
  counts: Partial<Record<UsageCounter, number>>,
): Promise<void> {
  return seedRecords(user, 'usageDays', [
    parseRecord('usageDays', { ...counts, id: date, date, userId: user.userId }),
  ]);
}

export function listRecords<C extends CollectionName>(
  user: TestUser,
  collection: C,
): Promise<RecordOf<C>[]> {
  return user.repository.queryRecords({
    collection,
    filters: [],
    orderBy: [],
    limit: MAX_LISTED_RECORD_COUNT,
  });
}

/** Calls a callable on the emulator. A failure rejects with a message such as `INVALID_ARGUMENT: …`. */
export async function callFunction<N extends CallableName>(
  user: TestUser | null,
  name: N,
  data: unknown,
): Promise<ResponseOf<N>> {
  const headers: Record<string, string> = user ? { Authorization: `Bearer ${user.idToken}` } : {};
  const response = await postJson(`${getFunctionsUrl()}/${name}`, { data }, headers);
  const { result, error } = await response.json();
  if (error) throw new Error(`${error.status}: ${error.message}`);
  return result;
}
