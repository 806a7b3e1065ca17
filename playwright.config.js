const { defineConfig } = require('@playwright/test');
const { availableParallelism } = require('node:os');
const { findChromium } = require('./e2e/support/findChromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/setupGlobal.js',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 1360, height: 860 },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
