import { test as baseTest, expect } from '@playwright/test';
import { launchApp, PHONE_CONTEXT_OPTIONS } from './phone';

export { expect };

export const test = baseTest.extend({
  /** `openPhone()` resolves to a page that runs the app on a phone with no data. */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provideFixture(async ({ configurePlatform, ...options } = {}) => {
      const context = await browser.newContext({
        ...PHONE_CONTEXT_OPTIONS,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await launchApp(page, configurePlatform);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
