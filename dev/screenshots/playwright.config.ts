import {defineConfig} from '@playwright/test';
import {basePlaywrightConfig} from '../automation/playwrightConfig';

export default defineConfig({
  ...basePlaywrightConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  timeout: 300_000,
  use: {...basePlaywrightConfig.use, deviceScaleFactor: 2},
});
