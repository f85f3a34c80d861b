import type { TextFile } from '@/services/sharing/sharing';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
} from '@core/records/mutation';
import { buildDiaryEntry, buildProfile, buildTask } from '@core/testing/builders';

import { enqueueMutations } from '../queue/queue-thunks';
import { createTestStore, type TestStore } from '../testing/test-store';

import { type ExportFormat, exportUserData } from './export-thunks';

const PROFILE = buildProfile({ pushToken: 'device-token' });
const shareFile = jest.fn<Promise<void>, [TextFile]>();
let testStore: TestStore;

beforeEach(async () => {
  shareFile.mockReset();
  testStore = await createTestStore({ sharing: { shareFile, shareText: jest.fn() } });
});
afterEach(() => testStore.close());

async function exportContent(format: ExportFormat): Promise<string> {
  await testStore.store.dispatch(exportUserData(format, PROFILE));
  return shareFile.mock.lastCall?.[0].content ?? '';
}

it('exports the profile and every collection', async () => {
  const archive = JSON.parse(await exportContent('json'));

  expect(Object.keys(archive)).toEqual([
    'formatVersion',
    'exportedAt',
    'profile',
    'messages',
    'diaryEntries',
    'events',
    'reminders',
    'tasks',
    'generatedImages',
    'meetings',
    'transcriptSegments',
    'usageDays',
    'supportRequests',
  ]);
});

it('reads every page of a collection that is not cached', async () => {
  testStore.gateway.applyMutations(
    Array.from({ length: 450 }, (_, index) =>
      buildCreateMutation('tasks', buildTask({ id: `task-${index}` })),
    ),
  );

  const archive = JSON.parse(await exportContent('json'));

  expect(archive.tasks).toHaveLength(450);
});

it.each([
  [
    'create',
    buildCreateMutation('tasks', buildTask({ id: 'task-2', title: 'New' })),
    [{ title: 'Finish the report' }, { title: 'New' }],
  ],
  [
    'update',
    buildUpdateMutation('tasks', buildTask(), { title: 'Renamed' }),
    [{ title: 'Renamed' }],
  ],
  ['delete', buildDeleteMutation('tasks', 'task-1'), []],
])('applies a pending %s', async (_kind, mutation, expected) => {
  testStore.gateway.applyMutations([buildCreateMutation('tasks', buildTask())]);
  jest.spyOn(testStore.gateway, 'commitBatch').mockResolvedValue({ status: 'unavailable' });
  await testStore.store.dispatch(enqueueMutations([mutation]));

  const archive = JSON.parse(await exportContent('json'));

  expect(archive.tasks).toMatchObject(expected);
});

it.each(['searchTokens', 'device-token'])('leaves %s out of the JSON', async (text) => {
  testStore.gateway.applyMutations([buildCreateMutation('tasks', buildTask())]);

  expect(await exportContent('json')).not.toContain(text);
});

it('shares the diary as a dated Markdown file', async () => {
  const entry = buildDiaryEntry({ mood: 4, rawText: '', photoKeys: ['users/user-1/photos/a.jpg'] });
  testStore.gateway.applyMutations([buildCreateMutation('diaryEntries', entry)]);

  await exportContent('markdown');

  expect(shareFile).toHaveBeenCalledWith({
    name: 'doran-diary-2027-03-10.md',
    mimeType: 'text/markdown',
    content:
      '# Mina’s diary\n\n## Wednesday, Mar 10, 2027\n\nMood: Good · 1 photo\n\nI walked by the river.\n',
  });
});

it('reports that it is offline', async () => {
  testStore.setOnline(false);

  expect(await testStore.store.dispatch(exportUserData('json', PROFILE))).toBe('offline');
});

it('shares nothing when a page cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(testStore.gateway, 'fetchQuery').mockRejectedValueOnce(new Error('unavailable'));

  const result = await testStore.store.dispatch(exportUserData('json', PROFILE));

  expect(result).toBe('failed');
  expect(shareFile).not.toHaveBeenCalled();
});
