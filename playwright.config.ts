import {defineConfig} from '@playwright/test';
import {basePlaywrightConfig} from './dev/automation/playwrightConfig';

export default defineConfig({
  ...basePlaywrightConfig,
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
});
