import type { Locator, Page } from '@playwright/test';

import { createTestUser, listRecords } from '../dev/testing/test-user';

import { getButton, openApp } from './support/app';
import { typeMessage } from './support/chat';
import { expect, test } from './support/fixtures';

/** The list recycles its rows, so DOM order does not tell which card is the newest. */
function getUndoButton(page: Page, replyText: string): Locator {
  const undoButton = getButton(page, /^Undo/);
  return page.locator('div', { hasText: replyText, has: undoButton }).last().locator(undoButton);
}

for (const { followUp, confirmation } of [
  { followUp: 'make it 4pm', confirmation: 'I moved “Dentist”' },
  { followUp: 'cancel that', confirmation: 'I deleted “Dentist”' },
]) {
  test(`Undo after "${followUp}" restores the event and its reminder`, async ({ page }) => {
    const user = await createTestUser();
    await openApp(page, user);
    await typeMessage(page, 'Dentist Thursday next week at 2pm');
    await page.getByText('“Dentist” is set').waitFor();
    const events = await listRecords(user, 'events');
    const [{ fireAt }] = await listRecords(user, 'reminders');
    await typeMessage(page, followUp);
    await page.getByText(confirmation).waitFor();

    await getUndoButton(page, confirmation).click();

    await expect.poll(() => listRecords(user, 'events')).toEqual(events);
    expect(await listRecords(user, 'reminders')).toMatchObject([{ fireAt, status: 'scheduled' }]);
  });
}

test('deleting a diary entry by speech removes its words from the chat', async ({ page }) => {
  await openApp(page, await createTestUser());
  await typeMessage(page, 'Today I walked along the river and felt calm');
  await page.getByText('I saved that in your diary').waitFor();
  await typeMessage(page, 'delete that');

  await getButton(page, 'Delete').click();

  await expect(page.getByText('I deleted that diary entry')).toBeVisible();
  await expect(page.getByText('along the river')).toHaveCount(0);
});
