import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Sets the date or time of the editor's button whose name starts with `label`. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
  confirmLabel = 'Done',
): Promise<void> {
  await getButton(page, new RegExp(`^${label}`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(label).fill(value);
  await getButton(sheet, confirmLabel).click();
}
