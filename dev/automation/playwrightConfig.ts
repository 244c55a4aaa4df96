import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {getLaunchOptions} from './chromium';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const PHONE_VIEWPORT = {width: 390, height: 844};

// Workers inherit the variable, so the processes of one run share a directory and two runs do not.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

/** Shared by the end-to-end tests and the screenshot scenes. */
export const basePlaywrightConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  // A preview that is already running is probably in use for other work too.
  workers: process.env.PREVIEW_URL ? 1 : 2,
  timeout: 60_000,
  expect: {timeout: 10_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: path.join(
    PROJECT_ROOT,
    'test-results',
    process.env.PLAYWRIGHT_RUN_ID,
  ),
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    // A test's page lives for seconds, in which optimizing SQLite's WebAssembly costs more than it saves.
    launchOptions: getLaunchOptions(['--js-flags=--liftoff-only']),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    viewport: PHONE_VIEWPORT,
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run --silent dev -- --port 0 --no-watch',
        cwd: PROJECT_ROOT,
        timeout: 600_000,
        // Playwright stores the named group in PREVIEW_URL.
        wait: {stdout: /Ready: (?<preview_url>\S+)/},
      },
};
