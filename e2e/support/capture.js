import { PHONE_CONTEXT_OPTIONS } from './phone';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const TABLET_VIEWPORT = { width: 820, height: 1100 };
const LAYOUT_DELAY_MS = 350;

/** Writes the app's current screen in dark and light, at 320 and 390 wide. */
export const captureScreen = async (page, name) => {
  // The last combination is the default one, so the page is left as it was.
  for (const viewport of [
    SMALL_PHONE_VIEWPORT,
    PHONE_CONTEXT_OPTIONS.viewport,
  ]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/app/${name}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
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
