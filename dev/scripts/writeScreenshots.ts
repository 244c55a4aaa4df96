import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {parseArgs} from 'node:util';

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {only: {type: 'string'}, quick: {type: 'boolean'}},
});

if (positionals.length !== 1) {
  console.error(
    'Usage: npm run screenshots -- <outputDirectory> [--only <regex>] [--quick]',
  );
  process.exit(2);
}

// npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
const outputDirectory = path.resolve(
  process.env.INIT_CWD ?? '.',
  positionals[0],
);

const {status} = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${path.join(__dirname, '../screenshots/playwright.config.ts')}`,
    `--grep=${options.only ?? '.'}`,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: outputDirectory,
      SCREENSHOT_VARIANTS: options.quick ? 'quick' : 'all',
    },
  },
);

console.log(`Screenshots: ${outputDirectory}`);
console.log(`Contact sheets: ${path.join(outputDirectory, 'contact-sheets')}`);
process.exit(status ?? 1);
