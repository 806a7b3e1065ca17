import { expect } from '@playwright/test';
import {
  findContrastAndLabelViolations,
  findSmallTouchTargets,
} from './appAccessibility';
import { runWithLargeText } from './largeText';
import { PHONE_CONTEXT_OPTIONS } from './phone';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  PHONE_CONTEXT_OPTIONS.viewport,
];
const TABLET_VIEWPORT = { width: 820, height: 1100 };
const LAYOUT_DELAY_MS = 350;

const writeAppScreenshots = async (page, name, variant) => {
  for (const viewport of PHONE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/app/${name}.${variant}.${viewport.width}.png`,
    });
  }
};

/**
 * Writes the app's current screen in dark, in light and with large text, each at 320 and 390 wide.
 * Low contrast, an unlabelled control or a small touch target fails the test.
 */
export const captureScreen = async (page, name) => {
  // A set-up step that creates a work order leaves this toast over the header.
  await expect(page.getByText(/listed under Open/)).not.toBeInViewport();
  // The last combination is the default one, so the page is left as it was.
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await writeAppScreenshots(page, name, colorScheme);
    expect.soft(await findContrastAndLabelViolations(page), name).toEqual([]);
  }
  expect.soft(await findSmallTouchTargets(page), name).toEqual([]);
  await runWithLargeText(page, () =>
    writeAppScreenshots(page, name, 'large-text'),
  );
};

/** Writes the whole console page at tablet and desktop width. */
export const captureConsolePage = async (page, name) => {
  for (const viewport of [TABLET_VIEWPORT, page.viewportSize()]) {
    await page.setViewportSize(viewport);
    // A full-page screenshot draws sticky elements at the scroll position.
    await page.evaluate(() => window.scrollTo(0, 0));
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/console/${name}.${viewport.width}.png`,
      fullPage: true,
    });
  }
};
