import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n/i18n';
import { type Language, LANGUAGES } from '@core/records/fields';

import { test } from './fixtures';

const OUTPUT_DIRECTORY = '.local/screenshots';
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

// The other axe rules concern web documents (landmarks, the page's language), not a phone's screens.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'nested-interactive',
  'role-img-alt',
  'select-name',
];

interface ScreenshotContext {
  page: Page;
  language: Language;
  t: TFunction;
  /** Saves the screen and checks its labels and contrast. `isMain` also saves it at 320×568. */
  captureScreen: (name: string, options?: { isMain: boolean }) => Promise<void>;
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1_000 })),
      ),
  );
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    animations: 'disabled',
    style: '#sample-notice { display: none }',
  });
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESSIBILITY_RULES)
    .exclude('[aria-hidden="true"]')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Defines one test for each language that walks through screens and captures them. */
export function defineScreenshots(
  title: string,
  captureScreens: (context: ScreenshotContext) => Promise<void>,
): void {
  for (const language of LANGUAGES) {
    test(`${title} (${language})`, async ({ page }) => {
      async function captureScreen(name: string, options?: { isMain: boolean }): Promise<void> {
        expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
        await saveScreenshot(page, `${language}/${name}`);
        if (!options?.isMain) return;
        await page.setViewportSize(SMALL_VIEWPORT);
        await saveScreenshot(page, `${language}-small/${name}`);
        await page.setViewportSize(DEFAULT_VIEWPORT);
      }

      await captureScreens({ page, language, t: i18n.getFixedT(language), captureScreen });
    });
  }
}
