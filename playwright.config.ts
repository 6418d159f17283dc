import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/chromium';

// Workers inherit it. With a folder for each run, two runs can share a checkout.
process.env.BROWSER_TEST_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test',
  outputDir: `test-results/${process.env.BROWSER_TEST_RUN}`,
  globalSetup: './test/support/buildOnce.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    launchOptions: chromiumOptions(),
    viewport: {width: 1280, height: 800},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
