import type { Locator } from '@playwright/test';

/** Drags `row` sideways by `distancePx` and keeps the pointer down. */
export async function dragRow(row: Locator, distancePx: number): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distancePx, box.y + box.height / 2, { steps: 12 });
}

export async function swipeRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
  await dragRow(row, direction === 'left' ? -150 : 150);
  await row.page().mouse.up();
}
